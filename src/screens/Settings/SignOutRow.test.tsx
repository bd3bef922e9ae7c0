import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/render';
import type { EntryVersion } from '../../services/sync/draft';
import { queueMessage } from '../../store/chat/chatThunks';
import { composerTextChanged } from '../../store/chat/composerTextsSlice';
import { autosaveUpdated } from '../../store/journal/autosavesSlice';
import { draftSaved } from '../../store/journal/draftsSlice';
import { SignOutRow } from './SignOutRow';

const VERSION: EntryVersion = { content: { items: ['Soup'], visibility: 'private', media: [] } };

test('confirming signs out', async () => {
  const { store } = await renderWithProviders(<SignOutRow />);
  fireEvent.press(screen.getByText('Sign out'));
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Sign out' });

  await fireEventAsync.press(confirmButton);

  await waitFor(() => expect(store.getState().session.status).toBe('signed-out'));
});

test('cancelling keeps the session', async () => {
  const { store } = await renderWithProviders(<SignOutRow />);
  fireEvent.press(screen.getByText('Sign out'));

  await fireEventAsync.press(screen.getByText('Cancel'));

  expect(store.getState().session.status).toBe('signed-in');
});

test('the warning counts each date with a draft or autosaved text once', async () => {
  const { store } = await renderWithProviders(<SignOutRow />);
  await act(async () => {
    store.dispatch(draftSaved({ ...VERSION, date: '2026-01-14', idempotencyKey: 'key-1' }));
    store.dispatch(autosaveUpdated({ date: '2026-01-14', version: VERSION }));
    store.dispatch(autosaveUpdated({ date: '2026-01-15', version: VERSION }));
  });

  fireEvent.press(screen.getByText('Sign out'));

  expect(
    screen.getByText('2 drafts are only on this phone. Signing out deletes them.'),
  ).toBeOnTheScreen();
});

test('the warning counts queued and half-written messages', async () => {
  const { store } = await renderWithProviders(<SignOutRow />);
  await act(async () => {
    store.dispatch(autosaveUpdated({ date: '2026-01-14', version: VERSION }));
    store.dispatch(queueMessage('chat-1', { text: 'On my way' }));
    store.dispatch(composerTextChanged({ threadId: 'chat-2', text: 'Thank you for' }));
  });

  fireEvent.press(screen.getByText('Sign out'));

  expect(
    screen.getByText(/^1 draft and 2 messages or comments are only on this phone/),
  ).toBeOnTheScreen();
});
