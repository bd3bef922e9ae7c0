import { waitFor } from '@testing-library/react-native';

import { startTestStore } from '../../../test/startTestStore';
import { stubApi } from '../../../test/stubApi';
import { buildVersion } from '../../../test/stubJournal';
import { generatedApi } from '../../services/api/generated';
import { saveDraft } from '../journal/entryThunks';
import { permissionRead, selectNotificationPermission } from './pushSlice';

const DATE = '2026-01-15';

async function startDevice() {
  stubApi({ 'PUT /users/:id/follow': { status: 'accepted' } });
  const { store, services } = await startTestStore();
  return {
    store,
    requestPermission: jest.spyOn(services.notifications, 'requestPermission'),
    followUser: (id: string) => store.dispatch(generatedApi.endpoints.followUser.initiate({ id })),
  };
}

test('a private entry does not ask for the permission', async () => {
  const { store, requestPermission } = await startDevice();

  await store.dispatch(saveDraft(DATE, buildVersion({ visibility: 'private' })));

  expect(requestPermission).not.toHaveBeenCalled();
});

test('the first shared entry asks for the permission', async () => {
  const { store, requestPermission } = await startDevice();

  await store.dispatch(saveDraft(DATE, buildVersion({ visibility: 'followers' })));

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('after a refusal, the next follow does not ask again', async () => {
  const { store, requestPermission, followUser } = await startDevice();
  requestPermission.mockResolvedValue('denied');
  await followUser('user-1');
  await waitFor(() => expect(selectNotificationPermission(store.getState())).toBe('denied'));

  await followUser('user-2');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a refusal stays denied when Android reports it as undetermined', async () => {
  const { store } = await startDevice();
  store.dispatch(permissionRead('denied'));

  store.dispatch(permissionRead('undetermined'));

  expect(selectNotificationPermission(store.getState())).toBe('denied');
});
