import { useEffect } from 'react';

import { useAppDispatch } from '../store/hooks';
import { receivePushes } from '../store/push/pushThunks';
import { isChatOpen } from './currentRoute';

/** Displays pushes as system notifications while the caller is mounted. */
export function usePushMessages(): void {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(receivePushes(isChatOpen)), [dispatch]);
}
