import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { renderScreen } from '../../../test/render';
import { TEST_TOKENS } from '../../../test/startTestStore';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { CodeScreen } from './CodeScreen';

const EMAIL = 'maya@example.com';

jest.useFakeTimers();

function renderCodeScreen() {
  return renderScreen('Code', CodeScreen, { user: null, params: { email: EMAIL } });
}

function enterCode(text: string) {
  return fireEventAsync.changeText(screen.getByLabelText('6-digit code'), text);
}

async function resendAfterCountdown() {
  await act(() => jest.advanceTimersByTimeAsync(45_000));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send a new code' }));
}

test('a code pasted with spaces signs in without a further tap', async () => {
  stubApi({ 'POST /auth/verify': TEST_TOKENS, 'GET /me': buildUser() });
  const { store } = await renderCodeScreen();

  await enterCode('482 913');

  await waitFor(() => expect(store.getState().session.status).toBe('signed-in'));
  expect(listRequests('POST /auth/verify')[0].body).toEqual({ email: EMAIL, code: '482913' });
});

test('an incomplete code cannot be submitted', async () => {
  await renderCodeScreen();

  await enterCode('48291');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test.each([
  ['a wrong code', buildProblem(400, 'code_incorrect'), /doesn't match/],
  ['an expired code', buildProblem(400, 'code_expired'), /has expired/],
  ['a rate limit', buildProblem(429, 'rate_limited', { retryAfterSec: 7200 }), /2 hours/],
])('%s is explained', async (_cause, problem, expectedMessage) => {
  stubApi({ 'POST /auth/verify': problem });
  await renderCodeScreen();

  await enterCode('482913');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

describe('after a wrong code', () => {
  beforeEach(async () => {
    stubApi({ 'POST /auth/verify': buildProblem(400, 'code_incorrect') });
    await renderCodeScreen();
    await enterCode('482913');
    await screen.findByRole('alert');
  });

  test('the next digit starts a new code, and uses no attempt', async () => {
    await enterCode('4829137');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('7');
    expect(listRequests('POST /auth/verify')).toHaveLength(1);
  });

  test('Continue cannot spend another attempt on it', () => {
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

test('an expired code can be replaced before the countdown ends', async () => {
  stubApi({ 'POST /auth/verify': buildProblem(400, 'code_expired') });
  await renderCodeScreen();

  await enterCode('482913');

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('resending clears the digits and restarts the countdown', async () => {
  stubApi({ 'POST /auth/code': null });
  await renderCodeScreen();
  await enterCode('482');

  await resendAfterCountdown();

  expect(await screen.findByText('Send a new code in 0:45')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a refused resend names the wait', async () => {
  stubApi({ 'POST /auth/code': buildProblem(429, 'rate_limited', { retryAfterSec: 600 }) });
  await renderCodeScreen();

  await resendAfterCountdown();

  expect(await screen.findByRole('alert')).toHaveTextContent(/10 minutes/);
});

test('the countdown includes time spent in another app', async () => {
  await renderCodeScreen();

  jest.setSystemTime(Date.now() + 30_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('Send a new code in 0:14')).toBeOnTheScreen();
});
