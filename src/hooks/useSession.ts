import { useState } from 'react';

import type { User } from '../services/api/generated';
import { useAppSelector } from '../store/hooks';
import { selectCurrentUser, selectSessionStatus, type SessionStatus } from '../store/sessionSlice';

export function useSessionStatus(): SessionStatus {
  return useAppSelector(selectSessionStatus);
}

/** For signed-in screens. One that is still mounted during sign-out keeps its user. */
export function useCurrentUser(): User {
  const currentUser = useAppSelector(selectCurrentUser);
  const [initialUser] = useState(currentUser);
  const user = currentUser ?? initialUser;
  if (user === null) {
    throw new Error('useCurrentUser was called while no user is signed in');
  }
  return user;
}
