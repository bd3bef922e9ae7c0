import type { ReactElement } from 'react';

import { SectionedList } from '../../components/lists/SectionedList';
import { UserRow } from '../../components/social/UserRow';
import { NotAvailableState } from '../../components/states/NotAvailableState';
import { useListMemberPagesInfiniteQuery } from '../../services/api/communitiesApi';
import { flattenPages } from '../../services/api/cursorPaging';
import type { Community, Member, Role } from '../../services/api/generated';
import { InvitationHint } from './InvitationHint';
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
  const membersQuery = useListMemberPagesInfiniteQuery({ id: community.id });
  const isAlone = flattenPages(membersQuery.currentData).length === 1;

  function renderMember(member: Member): ReactElement {
    const Controls = member.status === 'pending' ? JoinRequestButtons : MemberMenu;
    return (
      <UserRow
        user={member.user}
        trailing={<Controls key={member.userId} community={community} member={member} />}
      />
    );
  }

  return (
    <SectionedList
      query={membersQuery}
      getSectionTitle={getSectionTitle}
      keyExtractor={member => member.userId}
      renderRow={renderMember}
      ListHeaderComponent={isAlone ? <InvitationHint community={community} /> : undefined}
      emptyState={<NotAvailableState />}
    />
  );
}
