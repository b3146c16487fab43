import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { validateNote } from '../../domain/notes';
import { useFeedback } from '../common/useFeedback';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useOperation } from '../common/useOperation';
import { sendRouteResult } from '../common/useRouteResult';
import { useNoteEditorDraft } from '../notes/useNoteEditorDraft';

/** Holds the editable result of a scan, its actions, and the guard against losing it. */
export function useScanResult({ isScanning, canInsertIntoBlock }) {
  const { noteService, adapters } = useServices();
  const navigation = useNavigation();
  const { translateMessage, getValidationMessage } = useLocalizer();
  const { requestConfirmation, confirmDiscard, showAlert, showMessage } = useFeedback();
  const { runOperation } = useOperation();
  const [result, setResult] = useState(null);

  const text = result?.editedText ?? '';
  const hasText = text.trim() !== '';
  // `exportedText` is the text that was last copied or saved. The clipboard does not last, so only
  // `savedText` needs no editor draft.
  const hasUnsavedText = hasText && text !== result.exportedText;
  const updateResult = (changes) => setResult((current) => current && { ...current, ...changes });

  useNoteEditorDraft({
    noteId: result?.noteId,
    body: hasText && text !== result.savedText ? text : '',
    source: 'scan',
    isDeletedOnCleanup: true,
  });

  const confirmStop = () =>
    requestConfirmation({
      title: translateMessage('scan.stopTitle'),
      message: translateMessage('scan.stopMessage'),
      confirmLabel: translateMessage('scan.stop'),
      cancelLabel: translateMessage('scan.keepScanning'),
      isDestructive: true,
    });

  const leaveScreen = useLeaveGuard(isScanning || hasUnsavedText, () =>
    isScanning ? confirmStop() : confirmDiscard('scan'),
  );

  const copyText = () =>
    runOperation(async () => {
      await adapters.clipboard.copyText(text);
      updateResult({ exportedText: text });
      showMessage(translateMessage('scan.copied'));
    });

  const saveAsNote = () =>
    runOperation(async () => {
      const validationError = validateNote({ title: '', body: text }).body;
      if (validationError) {
        await showAlert({ message: getValidationMessage(validationError) });
        return;
      }
      await noteService.saveNote({ id: result.noteId, body: text, source: 'scan' });
      updateResult({ exportedText: text, savedText: text });
      showMessage(translateMessage('scan.saved'));
      if (!canInsertIntoBlock) {
        leaveScreen();
      }
    });

  return {
    result,
    hasText,
    confirmDiscard: async () => !hasUnsavedText || confirmDiscard('scan'),
    showResult: (scanResult) =>
      setResult({ ...scanResult, editedText: scanResult.text, noteId: noteService.createNoteId() }),
    clearResult: () => setResult(null),
    setText: (editedText) => updateResult({ editedText }),
    copyText,
    saveAsNote,
    insertIntoBlock: () => sendRouteResult(navigation, { insertedText: text }) && leaveScreen(),
  };
}
