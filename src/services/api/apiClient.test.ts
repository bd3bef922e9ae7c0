import { waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../test/createDeferred';
import { FakeKeystore } from '../../../test/fakes/FakeKeystore';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { ApiClient } from './apiClient';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

async function createClientWithExpiredToken() {
  const keystore = new FakeKeystore();
  const onSessionExpired = jest.fn();
  const client = new ApiClient({ apiUrl: 'https://threefold.invalid', keystore, onSessionExpired });
  await client.startSession({ accessToken: 'access-1', refreshToken: 'refresh-1' });
  stubApi({
    'GET /feed': ({ accessToken }) =>
      accessToken === 'access-1' ? buildProblem(401, 'unauthenticated') : { results: [] },
    'POST /auth/refresh': NEW_TOKENS,
  });
  return {
    client,
    keystore,
    onSessionExpired,
    getFeed: () => client.sendRequest({ url: '/feed' }),
  };
}

test('five simultaneous 401s cause one refresh', async () => {
  const { getFeed } = await createClientWithExpiredToken();

  const results = await Promise.all(Array.from({ length: 5 }, getFeed));

  expect(results).toEqual(Array(5).fill({ data: { results: [] } }));
  expect(listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('rotated tokens are stored in the keystore', async () => {
  const { getFeed, keystore } = await createClientWithExpiredToken();

  await getFeed();

  expect(await keystore.getSecret('tokens')).toBe(JSON.stringify(NEW_TOKENS));
});

test('a refused refresh token expires the session', async () => {
  const { getFeed, onSessionExpired } = await createClientWithExpiredToken();
  stubApi({ 'POST /auth/refresh': buildProblem(401, 'unauthenticated') });

  await getFeed();

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test.each([
  ['network_error', () => Promise.reject(new Error('the connection was cut'))],
  ['unavailable', buildProblem(503, 'unavailable')],
  ['rate_limited', buildProblem(429, 'rate_limited')],
])('%s during a refresh keeps the session', async (expectedCode, response) => {
  const { getFeed, onSessionExpired } = await createClientWithExpiredToken();
  stubApi({ 'POST /auth/refresh': response });

  const { error } = await getFeed();

  expect(error?.code).toBe(expectedCode);
  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a refresh that finishes after sign-out stores no tokens', async () => {
  const { client, getFeed, keystore } = await createClientWithExpiredToken();
  const refresh = createDeferred<object>();
  stubApi({ 'POST /auth/refresh': () => refresh.promise });
  const request = getFeed();
  await waitFor(() => expect(listRequests('POST /auth/refresh')).toHaveLength(1));

  await client.endSession();
  refresh.resolve(NEW_TOKENS);
  await request;

  expect(await keystore.getSecret('tokens')).toBeNull();
});

test("a request is not retried with another account's token", async () => {
  const { client, getFeed } = await createClientWithExpiredToken();
  const response = createDeferred<object>();
  stubApi({ 'GET /feed': () => response.promise });
  const request = getFeed();

  await client.startSession({ accessToken: 'other-access', refreshToken: 'other-refresh' });
  response.resolve(buildProblem(401, 'unauthenticated'));
  await request;

  expect(listRequests('GET /feed').map(({ accessToken }) => accessToken)).toEqual(['access-1']);
});
