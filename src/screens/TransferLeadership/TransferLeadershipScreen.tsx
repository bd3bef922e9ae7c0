import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { useTransferLeadership } from '../../components/communities/useTransferLeadership';
import { PagedList } from '../../components/lists/PagedList';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { UserRow } from '../../components/social/UserRow';
import { StackHeader } from '../../components/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import type { ScreenProps } from '../../navigation/routes';
import { useListMemberPagesInfiniteQuery } from '../../services/api/communitiesApi';
import { flattenPages } from '../../services/api/cursorPaging';
import { createStyles } from '../../theme/createStyles';
import { ROLE_LABELS } from '../../utils/membership';

export function TransferLeadershipScreen({
  navigation,
  route,
}: ScreenProps<'TransferLeadership'>): ReactElement {
  const { communityId } = route.params;
  const styles = useStyles();
  const transferLeadership = useTransferLeadership(communityId, () =>
    navigation.popTo('CommunityHome', { communityId }),
  );
  const membersQuery = useListMemberPagesInfiniteQuery({ id: communityId, status: 'active' });
  const candidates = flattenPages(membersQuery.currentData).filter(({ role }) => role !== 'leader');

  const explanation = (
    <AppText color="textMuted" style={styles.explanation}>
      The Leader assigns roles, changes settings and can delete the community.
    </AppText>
  );
  return (
    <Screen>
      <StackHeader title="Choose a new Leader" />
      <OfflineBanner />
      <PagedList
        variant="group"
        query={membersQuery}
        items={candidates}
        keyExtractor={member => member.userId}
        renderItem={({ item }) => (
          <UserRow
            user={item.user}
            trailing={
              item.role === 'coleader' && <Pill size="small" label={ROLE_LABELS.coleader} />
            }
            onPress={() => transferLeadership(item)}
          />
        )}
        ListHeaderComponent={candidates.length > 0 ? explanation : null}
        emptyState={
          <EmptyState
            icon="crown-outline"
            title="It's just you so far"
            message="Once someone joins, you can make them the Leader."
            action={{ label: 'Go back', variant: 'tonal', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  explanation: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
}));
