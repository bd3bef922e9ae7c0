import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { SectionedList } from '../../components/lists/SectionedList';
import { Screen } from '../../components/Screen';
import { FollowRequestsRow } from '../../components/social/FollowRequestsRow';
import { StackHeader } from '../../components/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useToday } from '../../hooks/useToday';
import { useGetBadgesQuery } from '../../services/api/generated';
import {
  useListNotificationPagesInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../services/api/notificationsApi';
import { createStyles } from '../../theme/createStyles';
import { toLocalDate } from '../../utils/dates';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const showError = useErrorToast();
  const { data: badges, refetch: refetchBadges } = useGetBadgesQuery();
  const [markRead, { isLoading: isMarkingRead }] = useMarkNotificationsReadMutation();
  const notificationsQuery = useListNotificationPagesInfiniteQuery();

  return (
    <Screen>
      <StackHeader
        title="Notifications"
        actions={
          <IconButton
            icon="check-all"
            label="Mark all as read"
            disabled={!badges?.unreadNotificationCount || isMarkingRead}
            onPress={() => markRead({ markNotificationsReadRequest: {} }).unwrap().catch(showError)}
          />
        }
      />
      <OfflineBanner />
      <SectionedList
        query={notificationsQuery}
        getSectionTitle={({ createdAt }) =>
          toLocalDate(parseISO(createdAt)) >= today ? 'Today' : 'Earlier'
        }
        keyExtractor={notification => notification.id}
        renderRow={notification => <NotificationRow notification={notification} />}
        onRefresh={refetchBadges}
        ListHeaderComponent={<FollowRequestsRow style={styles.followRequests} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="All quiet for now"
            message="New followers, likes, comments and messages will show up here."
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ followRequests: { marginBottom: spacing.md } }));
