import { useFeedback } from './useFeedback';
import { useLeaveGuard } from './useLeaveGuard';
import { useLocalizer } from '../contexts/LocalizerContext';

/** Asks before a form with changes is left, then calls `onDiscard`. Returns `leaveScreen`. */
export function useDiscardGuard(hasChanges, onDiscard) {
  const { requestConfirmation } = useFeedback();
  const { translateMessage } = useLocalizer();

  return useLeaveGuard(hasChanges, async () => {
    const isConfirmed = await requestConfirmation({
      title: translateMessage('editor.discardTitle'),
      message: translateMessage('editor.discardMessage'),
      confirmLabel: translateMessage('editor.discard'),
      cancelLabel: translateMessage('editor.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDiscard?.();
    }
    return isConfirmed;
  });
}
