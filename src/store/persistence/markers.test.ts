import { waitFor } from '@testing-library/react-native';

import { buildEntry, buildUser } from '../../../test/builders';
import { startTestStore, TEST_TOKENS } from '../../../test/startTestStore';
import { stubApi } from '../../../test/stubApi';
import { buildVersion } from '../../../test/stubJournal';
import { generatedApi } from '../../services/api/generated';
import { saveDraft } from '../journal/entryThunks';

const MARKER = 'zebrafinch';

test('no draft, entry, comment, message, address or token is readable in storage', async () => {
  stubApi({
    'GET /entries/:id': buildEntry({ items: [MARKER] }),
    'GET /entries/:id/comments': { results: [{ text: MARKER }] },
    'GET /chats/:id/messages': { results: [{ text: MARKER }] },
  });
  const { services, store } = await startTestStore({
    user: buildUser({ email: `${MARKER}@example.com` }),
  });
  const { getEntry, listComments, listMessages } = generatedApi.endpoints;

  await store.dispatch(saveDraft('2027-01-09', buildVersion({ items: [MARKER] })));
  await store.dispatch(getEntry.initiate({ id: 'entry-1' }));
  await store.dispatch(listComments.initiate({ id: 'entry-1' }));
  await store.dispatch(listMessages.initiate({ id: 'chat-1' }));

  const { items } = services.storage;
  await waitFor(() =>
    expect([...items.keys()].join()).toMatch(/getEntry.*listComments.*listMessages\/0/),
  );
  for (const [key, value] of items) {
    const storedText = key + value + Buffer.from(value, 'base64').toString('latin1');
    expect(storedText).not.toContain(MARKER);
    expect(storedText).not.toContain(TEST_TOKENS.refreshToken);
  }
});
