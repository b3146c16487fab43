import { StackActions, useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { useAppStateListener } from './useAppStateListener';
import { useKeepAwake } from './useKeepAwake';
import { useLeaveGuard } from './useLeaveGuard';
import { useNoteDraft } from './useNoteDraft';
import { useTask } from './useTask';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { getTranscriptText } from '../services/dictation/transcript';

/** Records into the editor draft of a new note, so that the text outlives the process. */
export function useDictation() {
  const { dictationService, noteService, adapters } = useServices();
  const { speechLocale } = useLocalizer();
  const { runTask } = useTask();
  const [noteId] = useState(noteService.createNoteId);
  const [machine] = useState(() => dictationService.createMachine(speechLocale));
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

  useNoteDraft({ noteId, body: text, source: 'voice' });

  // Going back with text opens it in the editor, where it is saved or knowingly discarded.
  const leaveScreen = useLeaveGuard(hasText, () => {
    editText();
    return false;
  });

  function editText() {
    const initialContent = {
      title: '',
      body: getTranscriptText(machine.getState()),
      source: 'voice',
    };
    leaveScreen(StackActions.replace('NoteEditor', { noteId, initialContent }));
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
    openSettings: () => runTask(() => adapters.device.openSystemSettings()),
  };
}
