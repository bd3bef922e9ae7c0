import { fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { buildProblem, stubApi } from '../../../test/stubApi';
import { LegalScreen } from './LegalScreen';

const TERMS = {
  title: 'Terms of use',
  updatedOn: '2027-01-09',
  contactEmail: 'hello@example.com',
  sections: [{ heading: 'Community rules', paragraphs: ['Be kind.'] }],
};

function renderTerms() {
  return renderScreen('Legal', LegalScreen, { user: null, params: { document: 'terms' } });
}

test('the document shows its date and sections', async () => {
  stubApi({ 'GET /legal/terms': TERMS });

  await renderTerms();

  expect(await screen.findByText('Updated January 9, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Be kind.')).toBeOnTheScreen();
});

test('the contact row opens an email', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  stubApi({ 'GET /legal/terms': TERMS });
  await renderTerms();

  await pressButton('Write to us');

  expect(openUrl).toHaveBeenCalledWith('mailto:hello@example.com');
});

test('Retry loads the document after a failure', async () => {
  stubApi({ 'GET /legal/terms': buildProblem(500, 'internal_error') });
  await renderTerms();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  stubApi({ 'GET /legal/terms': TERMS });

  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('Be kind.')).toBeOnTheScreen();
});
