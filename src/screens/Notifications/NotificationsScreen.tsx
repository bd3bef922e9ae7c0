import { useMemo, type ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { ListGroupItem } from '../../components/lists/ListGroup';
import { PagedList } from '../../components/lists/PagedList';
import { SectionLabel } from '../../components/lists/SectionLabel';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useToday } from '../../hooks/useToday';
import { flattenPages } from '../../services/api/cursorPaging';
import { useGetBadgesQuery } from '../../services/api/generated';
import {
  useListNotificationPagesInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../services/api/notificationsApi';
import { createStyles } from '../../theme/createStyles';
import { FollowRequestsRow } from './FollowRequestsRow';
import { groupNotifications, type SectionRow } from './groupNotifications';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const showError = useErrorToast();
  const { data: badges, refetch: refetchBadges } = useGetBadgesQuery();
  const [markRead, { isLoading: isMarkingRead }] = useMarkNotificationsReadMutation();
  const notificationsQuery = useListNotificationPagesInfiniteQuery();
  const { currentData } = notificationsQuery;
  const rows = useMemo(
    () => groupNotifications(flattenPages(currentData), today),
    [currentData, today],
  );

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
      <PagedList<SectionRow>
        variant="plain"
        query={notificationsQuery}
        items={rows}
        keyExtractor={row => row.notification.id}
        renderItem={({ item: { notification, sectionTitle, isFirst, isLast }, index }) => (
          <>
            {isFirst && <SectionLabel title={sectionTitle} style={index > 0 && styles.nextLabel} />}
            <ListGroupItem isFirst={isFirst} isLast={isLast}>
              <NotificationRow notification={notification} />
            </ListGroupItem>
          </>
        )}
        onRefresh={refetchBadges}
        ListHeaderComponent={<FollowRequestsRow requestCount={badges?.followRequestCount ?? 0} />}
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

const useStyles = createStyles(({ spacing }) => ({ nextLabel: { paddingTop: spacing.lg } }));
