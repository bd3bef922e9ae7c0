import type { ReactElement } from 'react';

import { Banner } from '../../components/states/Banner';
import { useIsOffline } from '../../hooks/useIsOffline';
import { hasErrorCode } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useGetCommunityQuery } from '../../services/api/generated';
import { getDraftStatus, type Draft } from '../../services/sync/draft';

export function RefusalBanner({ draft }: { draft: Draft }): ReactElement | null {
  const isOffline = useIsOffline();
  if (getDraftStatus(draft, isOffline) !== 'refused') {
    return null;
  }
  const cause = getErrorMessage(draft.failure);
  const message = hasErrorCode(draft.failure, 'not_a_member')
    ? `${cause} Choose who can see this entry, then save.`
    : cause;
  return <Banner variant="inset" icon="alert-circle-outline" message={message} />;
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
