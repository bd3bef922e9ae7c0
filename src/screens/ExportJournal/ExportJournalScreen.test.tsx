import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { stubApi } from '../../../test/stubApi';
import type { DownloadRequest } from '../../platform/fileStore';
import { ExportJournalScreen } from './ExportJournalScreen';

async function renderExport() {
  const { services } = await renderScreen('ExportJournal', ExportJournalScreen);
  services.files.deleteDownload.mockClear();
  return services;
}

function downloadUntilAborted({ signal, onProgress }: DownloadRequest) {
  onProgress?.(12_400_000, null);
  return new Promise<never>((_resolve, reject) => signal?.addEventListener('abort', reject));
}

test('hands the downloaded archive to the share sheet', async () => {
  const { shareSheet } = await renderExport();

  await pressButton('Start export');

  expect(shareSheet.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/threefold-journal-\d{4}-\d\d-\d\d\.zip$/),
    mimeType: 'application/zip',
  });
});

test('shows how much has been downloaded', async () => {
  const { files } = await renderExport();
  files.download.mockImplementation(downloadUntilAborted);

  await pressButton('Start export');

  expect(screen.getByText('12.4 MB')).toBeOnTheScreen();
});

test('an expired token is refreshed once', async () => {
  const { files } = await renderExport();
  stubApi({ 'POST /auth/refresh': { accessToken: 'access-2', refreshToken: 'refresh-2' } });
  files.download.mockResolvedValueOnce({ status: 401, uri: 'file:///downloads/problem' });

  await pressButton('Start export');

  await screen.findByText('Your export is ready');
  expect(files.download.mock.lastCall?.[0].headers).toEqual({ Authorization: 'Bearer access-2' });
});

test('a refusal is explained and never shared', async () => {
  const { files, shareSheet } = await renderExport();
  files.download.mockResolvedValue({ status: 429, uri: 'file:///downloads/problem' });

  await pressButton('Start export');

  expect(await screen.findByText(/a lot of exports/)).toBeOnTheScreen();
  expect(shareSheet.shareFile).not.toHaveBeenCalled();
});

test('an interrupted download can be retried', async () => {
  const { files } = await renderExport();
  files.download.mockRejectedValueOnce(new Error('connection reset'));
  await pressButton('Start export');

  await pressButton('Retry');

  expect(await screen.findByText('Your export is ready')).toBeOnTheScreen();
});

test.each(['Cancel', 'Back'])('%s stops the download and deletes the partial file', async name => {
  const { files } = await renderExport();
  files.download.mockImplementation(downloadUntilAborted);
  await pressButton('Start export');

  await pressButton(name);

  expect(files.download.mock.lastCall?.[0].signal?.aborted).toBe(true);
  expect(files.deleteDownload).toHaveBeenCalled();
});

test('the archive is kept until the screen closes', async () => {
  const { files } = await renderExport();
  await pressButton('Start export');
  expect(files.deleteDownload).not.toHaveBeenCalled();

  await pressButton('Back');

  expect(files.deleteDownload).toHaveBeenCalledTimes(1);
});

test('an export cannot start offline', async () => {
  const { network } = await renderExport();

  await act(async () => network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Start export' })).toBeDisabled();
});
