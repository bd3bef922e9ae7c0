import { useNavigation } from '@react-navigation/native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../services/api/errorMessages';
import { getDraftStatus, type Draft } from '../../services/sync/draft';
import { useAppDispatch } from '../../store/hooks';
import { retryRequested } from '../../store/journal/draftsSlice';
import type { IconName } from '../Icon';

export interface DraftPresentation {
  icon: IconName;
  message: string;
  /** Present if the draft needs the user's attention. */
  action?: { label: string; onPress(): void };
}

export function useDraftPresentation(draft: Draft): DraftPresentation {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { date, failure } = draft;

  switch (getDraftStatus(draft, isOffline)) {
    case 'waiting':
      return { icon: 'cloud-upload-outline', message: 'Uploads when online' };
    case 'uploading':
      return { icon: 'cloud-upload-outline', message: 'Uploading…' };
    case 'failed':
      return {
        icon: 'cloud-alert-outline',
        message: "The upload didn't finish. Your entry is safe on this phone.",
        action: { label: 'Retry', onPress: () => dispatch(retryRequested()) },
      };
    case 'refused':
      return {
        icon: 'alert-circle-outline',
        message: getErrorMessage(failure),
        action: { label: 'Fix', onPress: () => navigation.navigate('EntryEditor', { date }) },
      };
    case 'conflict':
      return {
        icon: 'call-split',
        message: getErrorMessage(failure),
        action: { label: 'Review', onPress: () => navigation.navigate('EntryConflict', { date }) },
      };
  }
}
