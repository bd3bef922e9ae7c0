import { useConfirm } from './useConfirm';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';

/** Asks before the screen closes while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): LeaveGuard {
  const confirm = useConfirm();
  return useLeaveGuard(hasUnsavedChanges, async leave => {
    const isDiscarded = await confirm({
      title: 'Discard your changes?',
      message: "They haven't been saved yet.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isDiscarded) {
      onDiscard?.();
      leave();
    }
  });
}
