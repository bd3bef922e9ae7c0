import { screen } from '@testing-library/react-native';

import { buildCommunity } from '../../../test/builders';
import { renderScreen } from '../../../test/render';
import { stubApi } from '../../../test/stubApi';
import type { Community } from '../../services/api/generated';
import { CommunitiesScreen } from './CommunitiesScreen';

jest.useFakeTimers();

test.each<[string, Partial<Community>]>([
  ['Co-Leader', { membership: { role: 'coleader', status: 'active' } }],
  ['Requested', { membership: { role: 'member', status: 'pending' } }],
  ['1 new message', { unreadCount: 1 }],
  ['99+ new messages', { unreadCount: 100 }],
  ['2 join requests', { joinRequestCount: 2 }],
])('a card shows "%s"', async (expectedText, fields) => {
  stubApi({ 'GET /communities': { results: [buildCommunity(fields)] } });

  await renderScreen('Communities', CommunitiesScreen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
