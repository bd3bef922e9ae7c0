import type { ReactElement } from 'react';

import { Banner } from '../../components/states/Banner';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useGetCommunityQuery } from '../../services/api/generated';
import { getDraftStatus, type Draft } from '../../services/sync/draft';

export function RefusalBanner({ draft }: { draft: Draft }): ReactElement | null {
  const isOffline = useIsOffline();
  if (getDraftStatus(draft, isOffline) !== 'refused') {
    return null;
  }
  return (
    <Banner variant="inset" icon="alert-circle-outline" message={getErrorMessage(draft.failure)} />
  );
}

export function CommunityPromptBanner({
  communityId,
}: {
  communityId: string;
}): ReactElement | null {
  const { currentData: community } = useGetCommunityQuery({ id: communityId });
  if (community?.prompt === undefined) {
    return null;
  }
  return <Banner variant="inset" tone="info" icon="pin-outline" message={community.prompt} />;
}
