import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { listRequests, stubApi } from '../../../test/stubApi';
import { buildMember, stubCommunity } from '../../../test/stubCommunity';
import type { Member, Role } from '../../services/api/generated';
import { MembersScreen } from './MembersScreen';

jest.useFakeTimers();

const UPDATE_ROUTE = 'PATCH /communities/:id/members/:userId';
const REMOVE_ROUTE = 'DELETE /communities/:id/members/:userId';

function renderMembers(viewerRole: Role, members: Member[]) {
  const { id } = stubCommunity(viewerRole);
  stubApi({
    'GET /communities/:id/members': { results: members },
    [UPDATE_ROUTE]: ({ body }) => ({ ...members[0], ...body }),
    [REMOVE_ROUTE]: null,
  });
  return renderScreen('Members', MembersScreen, { params: { communityId: id } });
}

test('a Member gets no list', async () => {
  await renderMembers('member', [buildMember('Omar')]);

  expect(await screen.findByText('For Leaders and Co-Leaders')).toBeOnTheScreen();
  expect(listRequests('GET /communities/:id/members')).toEqual([]);
});

test('a Co-Leader has options for Members only', async () => {
  await renderMembers('coleader', [
    buildMember('Priya', { role: 'leader' }),
    buildMember('Grace', { role: 'coleader' }),
    buildMember('Omar'),
  ]);

  const buttons = await screen.findAllByRole('button', { name: /^Options for/ });

  expect(buttons).toHaveLength(1);
  expect(buttons[0]).toHaveAccessibleName('Options for Omar');
});

test('a Co-Leader cannot change roles', async () => {
  await renderMembers('coleader', [buildMember('Omar')]);

  await pressButton('Options for Omar');

  await screen.findByRole('button', { name: 'Remove from community' });
  expect(screen.queryByRole('button', { name: 'Make Co-Leader' })).toBeNull();
});

test('the Leader demotes a Co-Leader', async () => {
  await renderMembers('leader', [buildMember('Grace', { role: 'coleader' })]);

  await pressButton('Options for Grace');
  await pressButton('Make Member');

  await screen.findByText('Grace is now a Member');
  expect(listRequests(UPDATE_ROUTE)).toMatchObject([{ body: { role: 'member' } }]);
});

test('a member is removed after a confirmation that their posts become private', async () => {
  const member = buildMember('Omar');
  await renderMembers('coleader', [member]);
  await pressButton('Options for Omar');
  await pressButton('Remove from community');
  await screen.findByText(/Their posts here become private/);

  await pressButton('Remove');

  await screen.findByText('Omar was removed');
  expect(listRequests(REMOVE_ROUTE)).toMatchObject([{ params: { userId: member.userId } }]);
});

test('a Co-Leader declines a join request', async () => {
  const requester = buildMember('Omar', { status: 'pending' });
  await renderMembers('coleader', [requester]);

  await pressButton('Decline Omar');
  await pressButton('Decline');

  await screen.findByText('Request declined');
  expect(listRequests(REMOVE_ROUTE)).toMatchObject([{ params: { userId: requester.userId } }]);
});

test('the Leader transfers leadership after a confirmation', async () => {
  await renderMembers('leader', [buildMember('Grace')]);
  await pressButton('Options for Grace');
  await pressButton('Transfer leadership');

  await pressButton('Make Leader');

  await screen.findByText('Grace is now the Leader');
  expect(listRequests(UPDATE_ROUTE)).toMatchObject([{ body: { role: 'leader' } }]);
});

test('the only member is told how others can join', async () => {
  await renderMembers('leader', [buildMember('Priya', { role: 'leader' })]);

  expect(await screen.findByText(/search for “Morning Walkers”/)).toBeOnTheScreen();
});
