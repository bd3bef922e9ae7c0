import type { ReactElement } from 'react';

import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { useCurrentUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import type { SearchScope } from '../../navigation/routes';
import { useServices } from '../../platform/ServicesProvider';

/** What the screen shows before anything is typed. */
export function SearchIntro({ scope }: { scope: SearchScope }): ReactElement {
  const showToast = useToast();
  const { clipboard } = useServices();
  const { handle } = useCurrentUser();

  function copyInvitation(): void {
    clipboard.copyText(`I write three good things a day on Threefold. Find me there as @${handle}`);
    showToast('Copied. Paste it in a message to a friend.');
  }

  return (
    <ScreenScrollView>
      {scope === 'users' ? (
        <EmptyState
          icon="account-search-outline"
          title="Find your people"
          message={`Search by name or handle. Friends can find you as @${handle}.`}
          action={{
            label: 'Copy an invitation',
            icon: 'content-copy',
            variant: 'tonal',
            onPress: copyInvitation,
          }}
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
