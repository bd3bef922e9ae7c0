import { useSocketConnection } from '../hooks/useSocketConnection';

/** Mounted while a user is signed in, after the navigator. Each background hook is one line here. */
export function SignedInEffects(): null {
  useSocketConnection();
  return null;
}
