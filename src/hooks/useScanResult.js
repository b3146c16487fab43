import { StackActions } from '@react-navigation/native';
import { useState } from 'react';

import { useFeedback } from './useFeedback';
import { useLeaveGuard } from './useLeaveGuard';
import { useNoteDraft } from './useNoteDraft';
import { useTask } from './useTask';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';

/** Holds the editable result of a scan, its actions, and the guard against losing it. */
export function useScanResult({ isScanning, canInsertIntoBlock }) {
  const { noteService, adapters } = useServices();
  const { translateMessage } = useLocalizer();
  const { requestConfirmation, confirmDiscard, showMessage } = useFeedback();
  const { runTask } = useTask();
  const [result, setResult] = useState(null);

  const text = result?.editedText ?? '';
  const hasText = text.trim() !== '';
  // `exportedText` is the text that was last copied or saved.
  const hasUnsavedText = hasText && text !== result.exportedText;
  const updateResult = (changes) => setResult((current) => current && { ...current, ...changes });

  useNoteDraft({
    noteId: result?.noteId,
    body: hasUnsavedText ? text : '',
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
    runTask(async () => {
      await adapters.clipboard.copyText(text);
      updateResult({ exportedText: text });
      showMessage(translateMessage('scan.copied'));
    });

  const saveAsNote = () =>
    runTask(async () => {
      await noteService.saveNote({ id: result.noteId, body: text, source: 'scan' });
      updateResult({ exportedText: text });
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
    insertIntoBlock: () =>
      leaveScreen(StackActions.popTo('BlockEditor', { insertedText: text }, { merge: true })),
  };
}
