import { NETWORK_ERROR } from './apiError';
import { parseResponse } from './httpResponse';

test.each([
  { status: 502, body: '' },
  { status: 403, body: '<html>Blocked</html>' },
  { status: 200, body: '<html>Sign in to Wi-Fi</html>' },
])("a proxy's $status counts as an unreachable server", response => {
  expect(parseResponse(response)).toEqual({ error: NETWORK_ERROR });
});
