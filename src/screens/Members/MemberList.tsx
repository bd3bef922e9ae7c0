import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { ListGroupItem } from '../../components/lists/ListGroup';
import { PagedList } from '../../components/lists/PagedList';
import { SectionLabel } from '../../components/lists/SectionLabel';
import { UserRow } from '../../components/social/UserRow';
import { NotAvailableState } from '../../components/states/NotAvailableState';
import { useListMemberPagesInfiniteQuery } from '../../services/api/communitiesApi';
import { flattenPages } from '../../services/api/cursorPaging';
import type { Community, Member, Role } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { JoinRequestButtons } from './JoinRequestButtons';
import { MemberMenu } from './MemberMenu';

const SECTION_TITLES: Record<Role, string> = {
  leader: 'Leader',
  coleader: 'Co-Leaders',
  member: 'Members',
};

function getSectionTitle({ role, status }: Member): string {
  return status === 'pending' ? 'Join requests' : SECTION_TITLES[role];
}

/** The server lists requests first and then members by role, so each section is contiguous. */
export function MemberList({ community }: { community: Community }): ReactElement {
  const styles = useStyles();
  const membersQuery = useListMemberPagesInfiniteQuery({ id: community.id });
  const sectionTitles = flattenPages(membersQuery.currentData).map(getSectionTitle);

  function renderMember({ item: member, index }: ListRenderItemInfo<Member>): ReactElement {
    const title = getSectionTitle(member);
    const isFirst = title !== sectionTitles[index - 1];
    const Controls = member.status === 'pending' ? JoinRequestButtons : MemberMenu;
    return (
      <>
        {isFirst && <SectionLabel title={title} style={index > 0 && styles.laterSection} />}
        <ListGroupItem isFirst={isFirst} isLast={title !== sectionTitles[index + 1]}>
          <UserRow
            user={member.user}
            trailing={<Controls key={member.userId} community={community} member={member} />}
          />
        </ListGroupItem>
      </>
    );
  }

  return (
    <PagedList
      variant="plain"
      query={membersQuery}
      keyExtractor={member => member.userId}
      renderItem={renderMember}
      emptyState={<NotAvailableState />}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ laterSection: { paddingTop: spacing.lg } }));
