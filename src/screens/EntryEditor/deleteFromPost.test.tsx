import { act, screen, waitFor } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { stubJournal } from '../../../test/stubJournal';
import { navigationRef } from '../../navigation/navigationRef';

test('deleting an entry closes the post from which it was opened', async () => {
  const entry = buildEntry();
  stubJournal([entry]);
  await renderApp();
  await screen.findByText('Start writing');
  await act(async () => navigationRef.navigate('PostDetail', { entryId: entry.id }));
  await act(async () => navigationRef.navigate('EntryEditor', { date: entry.date }));

  await pressButton('Delete entry');
  await pressButton('Delete');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Today'));
});
