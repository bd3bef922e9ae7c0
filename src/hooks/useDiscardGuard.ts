import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true. Call `allowLeaving` after a
 * successful save, before navigating.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      const isDiscarded = await confirm({
        title: 'Discard your changes?',
        message: "They haven't been saved yet.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isDiscarded) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
