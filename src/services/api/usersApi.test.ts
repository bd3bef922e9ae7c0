import { waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { startTestStore } from '../../../test/startTestStore';
import { listRequests, stubApi } from '../../../test/stubApi';
import { stubCommunity } from '../../../test/stubCommunity';
import { communitiesApi } from './communitiesApi';
import { usersApi } from './usersApi';

const { unblockUser, updateMe } = usersApi.endpoints;

test.each([
  ['a profile edit', updateMe.initiate({ updateMeRequest: { displayName: 'Maya Lin' } })],
  ['an unblock', unblockUser.initiate({ id: 'blocked-user' })],
])("%s refetches an open community's posts", async (_name, mutation) => {
  const community = stubCommunity('member');
  stubApi({ 'PATCH /me': buildUser(), 'DELETE /users/:id/block': null });
  const { store } = await startTestStore();
  await store.dispatch(communitiesApi.endpoints.listCommunityEntryPages.initiate(community.id));

  await store.dispatch(mutation);

  await waitFor(() => expect(listRequests('GET /communities/:id/feed')).toHaveLength(2));
});
