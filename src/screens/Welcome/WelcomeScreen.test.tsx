import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render';
import { buildProblem, stubApi } from '../../../test/stubApi';
import { generatedApi } from '../../services/api/generated';
import { deletionRequested } from '../../store/sessionSlice';
import { signOut } from '../../store/sessionThunks';
import { WelcomeScreen } from './WelcomeScreen';

const NOTICE = /You were signed out/;
const { getMe } = generatedApi.endpoints;

async function renderWithRevokedTokens() {
  const { store } = await renderScreen('Welcome', WelcomeScreen);
  const refusal = buildProblem(401, 'unauthenticated');
  stubApi({ 'GET /me': refusal, 'POST /auth/refresh': refusal, 'POST /auth/sign-out': refusal });
  return store;
}

test('a forced sign-out is explained', async () => {
  const store = await renderWithRevokedTokens();

  await act(() => store.dispatch(getMe.initiate()));

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('a voluntary sign-out has no notice, although its request is refused', async () => {
  const store = await renderWithRevokedTokens();

  await act(() => store.dispatch(signOut()));

  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('the sign-out that follows a deletion promises no drafts', async () => {
  const store = await renderWithRevokedTokens();
  act(() => store.dispatch(deletionRequested()));

  await act(() => store.dispatch(getMe.initiate()));

  expect(screen.queryByText(NOTICE)).toBeNull();
});
