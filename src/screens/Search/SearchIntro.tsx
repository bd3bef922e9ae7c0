import type { ReactElement } from 'react';

import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { useInvitationAction } from '../../hooks/useInvitationAction';
import { useCurrentUser } from '../../hooks/useSession';
import type { SearchScope } from '../../navigation/routes';

/** What the screen shows before anything is typed. */
export function SearchIntro({ scope }: { scope: SearchScope }): ReactElement {
  const { handle } = useCurrentUser();
  const invitationAction = useInvitationAction();
  return (
    <ScreenScrollView>
      {scope === 'users' ? (
        <EmptyState
          icon="account-search-outline"
          title="Find your people"
          message={`Search by name or handle. Friends can find you as @${handle}.`}
          action={invitationAction}
        />
      ) : (
        <EmptyState
          icon="account-group-outline"
          title="Find a community"
          message="Look for your church, your team or your club by its name."
        />
      )}
    </ScreenScrollView>
  );
}
