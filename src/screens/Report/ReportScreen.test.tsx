import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildUserSummary } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import type { RouteParamList } from '../../navigation/routes';
import { ReportScreen } from './ReportScreen';

const author = buildUserSummary({ displayName: 'Sam Lee' });

async function fillReport(
  details: string,
  params: RouteParamList['Report'] = { targetType: 'comment', targetId: 'comment-1', user: author },
) {
  stubApi({ 'POST /reports': null, 'PUT /users/:id/block': null });
  await renderScreen('Report', ReportScreen, { params });
  await userEvent.press(screen.getByRole('radio', { name: 'Spam or a scam' }));
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), details);
}

test('a report cannot be sent without a reason', async () => {
  await renderScreen('Report', ReportScreen, {
    params: { targetType: 'entry', targetId: 'entry-1' },
  });

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('sends the target, the reason and the trimmed details', async () => {
  await fillReport(' Selling pills\n');

  await pressButton('Send report');

  expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
  expect(listRequests('POST /reports')).toMatchObject([
    {
      body: {
        targetType: 'comment',
        targetId: 'comment-1',
        reason: 'spam',
        details: 'Selling pills',
      },
    },
  ]);
});

test('a failed report is sent again unchanged', async () => {
  await fillReport('Selling pills');
  stubApi({ 'POST /reports': buildProblem(503, 'unavailable') });
  await pressButton('Send report');
  await screen.findByText(/Threefold is busy/);
  stubApi({ 'POST /reports': null });

  await pressButton('Send report');

  await screen.findByText('Thanks for telling us');
  const [firstRequest, secondRequest] = listRequests('POST /reports');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('closing with typed details asks first', async () => {
  await fillReport('Selling pills');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the author can be blocked after the report', async () => {
  await fillReport('');
  await pressButton('Send report');

  await pressButton('Block');

  expect(await screen.findByText('Sam Lee is blocked')).toBeOnTheScreen();
  expect(listRequests('PUT /users/:id/block')).toMatchObject([{ params: { id: author.id } }]);
});

test('a community report offers no block', async () => {
  await fillReport('', { targetType: 'community', targetId: 'community-1' });

  await pressButton('Send report');

  await screen.findByText('Thanks for telling us');
  expect(screen.queryByRole('button', { name: 'Block' })).toBeNull();
});

test('a report of self-harm leads to the support page', async () => {
  const { onNavigate } = await renderScreen('Report', ReportScreen, {
    params: { targetType: 'entry', targetId: 'entry-1' },
  });
  await userEvent.press(screen.getByRole('radio', { name: 'Self-harm or suicide' }));

  await pressButton('Get help');

  expect(onNavigate).toHaveBeenCalledWith('Support', undefined);
});
