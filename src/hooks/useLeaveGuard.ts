import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

export interface LeaveGuard {
  /** Call it after a successful save, before navigating. */
  allowLeaving(): void;
}

/**
 * While `isEnabled`, an attempt to close the screen calls `onAttempt` instead. Its `leave` argument
 * completes that attempt.
 */
export function useLeaveGuard(
  isEnabled: boolean,
  onAttempt: (leave: () => void) => void,
): LeaveGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isEnabled, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowed.current) {
      leave();
    } else {
      onAttempt(leave);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
