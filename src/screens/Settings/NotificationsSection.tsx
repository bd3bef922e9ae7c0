import type { ReactElement } from 'react';

import { SwitchRow } from '../../components/forms/SwitchRow';
import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useGetNotificationPrefsQuery } from '../../services/api/generated';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingToggle } from '../../store/social/togglesSlice';
import { setNotificationPref, type NotificationPrefName } from '../../store/social/toggleThunks';

interface PrefDefinition {
  name: NotificationPrefName;
  title: string;
  icon: IconName;
}

const PREFS: PrefDefinition[] = [
  { name: 'follow', title: 'New followers', icon: 'account-plus-outline' },
  { name: 'like', title: 'Likes', icon: 'heart-outline' },
  { name: 'comment', title: 'Comments', icon: 'comment-outline' },
  { name: 'message', title: 'Messages', icon: 'chat-outline' },
  { name: 'community', title: 'Communities', icon: 'account-group-outline' },
  { name: 'news', title: 'News', icon: 'bullhorn-outline' },
];

export function NotificationsSection(): ReactElement {
  const { currentData: prefs, error, isFetching, refetch } = useGetNotificationPrefsQuery();
  return (
    <ListGroup title="Notifications">
      {error && !prefs && !isFetching ? (
        <ListRow
          icon="alert-circle-outline"
          title="We couldn't load these."
          trailing={<TextButton label="Retry" onPress={() => refetch()} />}
        />
      ) : (
        PREFS.map(pref => <PrefRow key={pref.name} {...pref} savedValue={prefs?.[pref.name]} />)
      )}
    </ListGroup>
  );
}

interface PrefRowProps extends PrefDefinition {
  /** Absent while the preferences load. */
  savedValue?: boolean;
}

function PrefRow({ name, savedValue, ...rowProps }: PrefRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const pendingValue = useAppSelector(state => selectPendingToggle(state, name));

  if (savedValue === undefined) {
    const placeholder = (
      <Skeleton>
        <SkeletonBlock width={48} height={28} borderRadius={14} />
      </Skeleton>
    );
    return <ListRow {...rowProps} trailing={placeholder} />;
  }
  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? savedValue}
      disabled={isOffline}
      onChange={isEnabled => dispatch(setNotificationPref(name, isEnabled)).catch(showError)}
    />
  );
}
