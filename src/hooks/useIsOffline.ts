import { selectIsOffline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';

/** True without a network, and also while the server is unreachable. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
