import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render';
import { buildProblem, listRequests, setServerReachable, stubApi } from '../../../test/stubApi';
import { EmailScreen } from './EmailScreen';

async function submitEmail(text: string) {
  const view = await renderScreen('Email', EmailScreen, { user: null });
  await fireEventAsync.changeText(screen.getByLabelText('Email'), text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send code' }));
  return view;
}

test('a code is requested for the trimmed address', async () => {
  stubApi({ 'POST /auth/code': null });

  const { onNavigate } = await submitEmail(' maya@example.com ');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Code', { email: 'maya@example.com' }),
  );
  expect(listRequests('POST /auth/code')[0].body).toEqual({ email: 'maya@example.com' });
});

test.each(['', 'maya', 'maya@example', 'maya chen@example.com'])(
  '"%s" is refused without a request',
  async text => {
    await submitEmail(text);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(listRequests('POST /auth/code')).toEqual([]);
  },
);

test('a rate limit names the wait', async () => {
  stubApi({ 'POST /auth/code': buildProblem(429, 'rate_limited', { retryAfterSec: 1200 }) });

  await submitEmail('maya@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(/20 minutes/);
});

test('an unreachable server keeps the address', async () => {
  setServerReachable(false);

  await submitEmail('maya@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can't reach Threefold/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});
