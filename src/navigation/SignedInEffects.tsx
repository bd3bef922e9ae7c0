import { useSocketConnection } from '../hooks/useSocketConnection';
import { useNotificationTaps } from './useNotificationTaps';
import { usePushMessages } from './usePushMessages';

/** Mounted while a user is signed in, after the navigator. Each background hook is one line here. */
export function SignedInEffects(): null {
  useSocketConnection();
  usePushMessages();
  useNotificationTaps();
  return null;
}
