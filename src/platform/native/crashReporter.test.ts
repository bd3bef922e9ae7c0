import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

const mockSend = jest.fn(async (_envelope: unknown) => ({}));

// The real SDK, with its transport replaced and without the symbolicator that calls Metro.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSend, flush: async () => true });
  const integrations = (defaults: { name: string }[]) =>
    defaults.filter(({ name }) => name !== 'DebugSymbolicator');
  return {
    ...sdk,
    init: jest.fn(options => sdk.init({ ...options, transport, integrations })),
  };
});

const DSN = 'https://key@sentry.invalid/1';

async function getSentPayload() {
  await Sentry.flush();
  return JSON.stringify(mockSend.mock.calls);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => Sentry.close());

test('does not start Sentry without a DSN', async () => {
  createCrashReporter('').reportError(new Error('failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
  await expect(getSentPayload()).resolves.toBe('[]');
});

test("sends an error's type and stack", async () => {
  createCrashReporter(DSN).reportError(new RangeError('failed'));

  const payload = await getSentPayload();
  expect(payload).toContain('"type":"RangeError"');
  expect(payload).toContain('"lineno":');
});

test('sends no user text, address or token from anywhere in an event', async () => {
  const reporter = createCrashReporter(DSN);
  Sentry.setUser({ email: 'marker@example.com' });
  Sentry.setTag('token', 'marker');
  Sentry.setExtra('items', ['marker']);
  Sentry.setContext('device', { name: "marker's iPhone" });
  Sentry.addBreadcrumb({ message: 'marker', data: { url: '/me/entries?query=marker' } });

  reporter.reportError(
    new Error('marker\nmarker@https://example.com/marker', { cause: new Error('marker') }),
  );
  reporter.reportError({ headers: { Authorization: 'Bearer marker' } });
  reporter.reportError('marker');

  const payload = await getSentPayload();
  expect(mockSend).toHaveBeenCalledTimes(3);
  expect(payload).not.toContain('marker');
});

test('records no breadcrumb that a native crash report could include', () => {
  createCrashReporter(DSN);

  Sentry.addBreadcrumb({ message: 'marker' });

  expect(Sentry.getIsolationScope().getScopeData().breadcrumbs).toEqual([]);
});
