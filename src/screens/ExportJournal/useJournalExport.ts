import { useEffect, useRef, useState } from 'react';

import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { useServices } from '../../platform/ServicesProvider';
import type { ApiError } from '../../services/api/apiError';
import { downloadArchive } from '../../store/exportThunks';
import { useAppDispatch } from '../../store/hooks';

type ExportState =
  | { status: 'idle' }
  | { status: 'downloading'; receivedBytes: number }
  | { status: 'ready'; uri: string }
  | { status: 'failed'; error: ApiError };

export interface JournalExport {
  state: ExportState;
  startExport: () => Promise<void>;
  cancelExport: () => void;
  shareArchive: (uri: string) => Promise<void>;
}

export function useJournalExport(): JournalExport {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const today = useToday();
  const { files, shareSheet } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const abortController = useRef<AbortController | null>(null);

  // The archive is not encrypted. It stays until the screen closes, because on Android the
  // receiving app reads it after the share sheet has returned.
  useEffect(
    () => () => {
      abortController.current?.abort();
      files.deleteDownload();
    },
    [files],
  );

  async function shareArchive(uri: string): Promise<void> {
    await shareSheet
      .shareFile({ uri, mimeType: 'application/zip' })
      .catch(() => showToast("We couldn't share the file. Please try again.", 'error'));
  }

  async function startExport(): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setState({ status: 'downloading', receivedBytes: 0 });
    const result = await dispatch(
      downloadArchive({
        fileName: `threefold-journal-${today}.zip`,
        signal,
        onProgress: receivedBytes => setState({ status: 'downloading', receivedBytes }),
      }),
    );
    if (signal.aborted) {
      setState({ status: 'idle' });
    } else if (result.error) {
      setState({ status: 'failed', error: result.error });
    } else {
      setState({ status: 'ready', uri: result.data });
      await shareArchive(result.data);
    }
  }

  return { state, startExport, shareArchive, cancelExport: () => abortController.current?.abort() };
}
