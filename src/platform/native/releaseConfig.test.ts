import { parseServerAddresses } from './releaseConfig';

test("connects the socket to the API's origin by default", () => {
  expect(parseServerAddresses({ API_URL: ' https://example.com/api/ ', SOCKET_URL: '' })).toEqual({
    apiUrl: 'https://example.com/api',
    socketUrl: 'https://example.com',
  });
});

test('takes a separate socket address', () => {
  const environment = { API_URL: 'https://example.com', SOCKET_URL: 'https://example.com:4001' };

  expect(parseServerAddresses(environment).socketUrl).toBe('https://example.com:4001');
});

test.each([
  [{}, 'API_URL'],
  [{ API_URL: 'http://example.com' }, 'API_URL'],
  [{ API_URL: 'https://example.com', SOCKET_URL: 'ws://example.com' }, 'SOCKET_URL'],
])('refuses the missing or cleartext address in %j', (environment, expectedName) => {
  expect(() => parseServerAddresses(environment)).toThrow(
    `${expectedName} in .env must be an https`,
  );
});
