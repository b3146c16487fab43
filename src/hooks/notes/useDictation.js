import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { useNoteEditorDraft } from './useNoteEditorDraft';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { getTranscriptText } from '../../services/dictation/transcript';
import { useAppStateListener } from '../common/useAppStateListener';
import { useFeedback } from '../common/useFeedback';
import { useKeepAwake } from '../common/useKeepAwake';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useOperation } from '../common/useOperation';
import { sendRouteResult } from '../common/useRouteResult';

/**
 * Records into the editor draft of a new note, so that the text outlives the process. With
 * `isForBlock`, the finished text goes to the Block editor instead.
 */
export function useDictation({ isForBlock }) {
  const navigation = useNavigation();
  const { dictationService, noteService, adapters } = useServices();
  const { speechLocale, translateMessage } = useLocalizer();
  const { requestConfirmation } = useFeedback();
  const { runOperation } = useOperation();
  const [noteId] = useState(noteService.createNoteId);
  const [machine] = useState(() =>
    dictationService.createMachine({
      locale: speechLocale,
      requestConsent: () =>
        requestConfirmation({
          title: translateMessage('dictation.consent.title'),
          message: translateMessage('dictation.consent.message'),
          confirmLabel: translateMessage('dictation.consent.allow'),
          cancelLabel: translateMessage('dictation.consent.decline'),
        }),
    }),
  );
  const state = useSyncExternalStore(machine.addListener, machine.getState);
  const text = getTranscriptText(state);
  const hasText = text !== '';

  useKeepAwake(state.status !== 'idle');
  useFocusEffect(useCallback(() => machine.interruptListening, [machine]));
  useAppStateListener('background', () => {
    // Android's permission dialog also moves the app to the background, during `starting`.
    if (state.status !== 'starting') {
      machine.interruptListening();
    }
  });

  useNoteEditorDraft({ noteId, body: text, source: 'voice', isDeletedOnCleanup: isForBlock });

  // Going back with text opens it in the editor, where it is saved or knowingly discarded.
  const leaveScreen = useLeaveGuard(hasText, () => {
    editText();
    return false;
  });

  function editText() {
    const body = getTranscriptText(machine.getState());
    if (isForBlock) {
      sendRouteResult(navigation, { insertedText: body });
      leaveScreen();
    } else {
      const initialContent = { title: '', body, source: 'voice' };
      leaveScreen(StackActions.replace('NoteEditor', { noteId, initialContent }));
    }
  }

  const handleUserStop = useEffectEvent(editText);
  useEffect(() => {
    if (state.stopReason === 'user' && hasText) {
      handleUserStop();
    }
  }, [state.stopReason, hasText]);

  return {
    ...state,
    hasText,
    editText,
    startListening: machine.startListening,
    stopListening: machine.stopListening,
    openSettings: () => runOperation(() => adapters.device.openSystemSettings()),
  };
}
