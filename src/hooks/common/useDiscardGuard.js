import { useFeedback } from './useFeedback';
import { useLeaveGuard } from './useLeaveGuard';

/** Asks before a form with changes is left, then calls `onDiscard`. Returns `leaveScreen`. */
export function useDiscardGuard(hasChanges, onDiscard) {
  const { confirmDiscard } = useFeedback();

  return useLeaveGuard(hasChanges, async () => {
    const isConfirmed = await confirmDiscard('editor');
    if (isConfirmed) {
      await onDiscard?.();
    }
    return isConfirmed;
  });
}
