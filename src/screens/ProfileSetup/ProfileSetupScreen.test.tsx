import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { renderScreen } from '../../../test/render';
import { buildProblem, listRequests, setServerReachable, stubApi } from '../../../test/stubApi';
import { generatedApi } from '../../services/api/generated';
import { ProfileSetupScreen } from './ProfileSetupScreen';

jest.useFakeTimers();

async function renderFilledForm({ displayName = 'Maya Chen', handle = 'maya' } = {}) {
  stubApi({
    'GET /me': buildProblem(403, 'profile_required'),
    'GET /handle-availability': ({ query }) => ({ isAvailable: query.handle !== 'rosa' }),
    'POST /me/profile': buildUser(),
  });
  const view = await renderScreen('ProfileSetup', ProfileSetupScreen);
  await fireEventAsync.changeText(screen.getByLabelText('Name'), displayName);
  await fireEventAsync.changeText(screen.getByLabelText('Handle'), handle);
  return view;
}

function pressControl(label: string) {
  return fireEventAsync.press(screen.getByLabelText(label));
}

async function acceptTermsAndSubmit() {
  await pressControl('I accept the terms of use');
  await pressControl('Start my journal');
}

test('a complete form signs the user in', async () => {
  const { store } = await renderFilledForm();

  await acceptTermsAndSubmit();

  await waitFor(() => expect(store.getState().session.status).toBe('signed-in'));
});

test('the request has the normalized names and the privacy choice', async () => {
  await renderFilledForm({ displayName: ' Maya Chen ', handle: ' @Maya ' });
  await pressControl('Private account');

  await acceptTermsAndSubmit();

  expect(listRequests('POST /me/profile')[0].body).toEqual({
    displayName: 'Maya Chen',
    handle: 'maya',
    isPrivate: true,
    termsAccepted: true,
  });
});

test('the terms must be accepted', async () => {
  await renderFilledForm();

  await pressControl('Start my journal');

  expect(screen.getByRole('alert')).toHaveTextContent('Accept the terms to continue.');
  expect(listRequests('POST /me/profile')).toEqual([]);
});

test.each([
  [{ displayName: '  ' }, 'Enter your name.'],
  [{ displayName: 'a'.repeat(51) }, "That's 1 over the limit of 50 characters."],
  [{ handle: 'ma' }, 'Use 3 to 20 characters.'],
  [{ handle: 'a'.repeat(21) }, 'Use 3 to 20 characters.'],
  [{ handle: 'maya chen' }, 'Use only the letters a to z, numbers and underscores.'],
])('%j is refused with "%s"', async (values, expectedMessage) => {
  await renderFilledForm(values);

  await acceptTermsAndSubmit();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(listRequests('POST /me/profile')).toEqual([]);
});

test('a taken handle is flagged while typing', async () => {
  await renderFilledForm({ handle: 'Rosa' });

  expect(await screen.findByRole('alert')).toHaveTextContent('@rosa is taken. Try another.');
});

test('changing a taken handle clears its error', async () => {
  await renderFilledForm({ handle: 'rosa' });
  await screen.findByRole('alert');
  await acceptTermsAndSubmit();

  await fireEventAsync.changeText(screen.getByLabelText('Handle'), 'rosa_d');

  expect(await screen.findByText('@rosa_d is available.')).toBeOnTheScreen();
});

test('a refusal by the server is shown and keeps the form', async () => {
  await renderFilledForm();
  stubApi({ 'POST /me/profile': buildProblem(409, 'handle_taken') });

  await acceptTermsAndSubmit();

  expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Chen');
});

test('a handle that is taken after its check is flagged once', async () => {
  await renderFilledForm();
  await screen.findByText('@maya is available.');
  stubApi({
    'POST /me/profile': buildProblem(409, 'handle_taken'),
    'GET /handle-availability': { isAvailable: false },
  });

  await acceptTermsAndSubmit();

  await waitFor(() => expect(listRequests('GET /handle-availability')).toHaveLength(2));
  expect(await screen.findAllByText(/is taken/)).toHaveLength(1);
});

test('an account that fails to load is not asked for a new profile', async () => {
  stubApi({ 'GET /me': buildProblem(500, 'internal_error') });
  const { store } = await renderScreen('ProfileSetup', ProfileSetupScreen);
  await screen.findByText(/couldn't load your account/);
  stubApi({ 'GET /me': buildUser() });

  await pressControl('Retry');

  await waitFor(() => expect(store.getState().session.status).toBe('signed-in'));
});

test('the form stays when a later load of the account fails', async () => {
  const { store } = await renderFilledForm();
  await screen.findByText('@maya is available.');
  setServerReachable(false);

  await act(() =>
    store.dispatch(generatedApi.endpoints.getMe.initiate(undefined, { forceRefetch: true })),
  );

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Chen');
});

test('the terms can be read before accepting them', async () => {
  const { onNavigate } = await renderFilledForm();

  await pressControl('Terms of use');

  expect(onNavigate).toHaveBeenCalledWith('Legal', { document: 'terms' });
});

test('leaving setup signs out', async () => {
  const { store } = await renderFilledForm();

  fireEvent.press(screen.getByLabelText('Back'));
  await pressControl('Leave');

  await waitFor(() => expect(store.getState().session.status).toBe('signed-out'));
});
