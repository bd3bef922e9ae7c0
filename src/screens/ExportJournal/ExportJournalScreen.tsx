import type { ReactElement } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { Banner } from '../../components/states/Banner';
import { EmptyState, type EmptyStateProps } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Spinner } from '../../components/states/Spinner';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ApiError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useAppSelector } from '../../store/hooks';
import { useJournalExport, type JournalExport } from './useJournalExport';

function describeFailure(error: ApiError): string {
  switch (error.code) {
    case 'network_error':
      return 'Check your connection and the free space on your phone. Your journal is safe.';
    case 'rate_limited':
      return "That's a lot of exports at once. Try again in an hour.";
    default:
      return getErrorMessage(error);
  }
}

function describeStatus({ state }: JournalExport): EmptyStateProps {
  switch (state.status) {
    case 'idle':
      return {
        icon: 'book-heart-outline',
        title: 'Your journal is yours',
        message: 'Get every entry, private ones too, in one ZIP file.',
      };
    case 'downloading':
      return {
        icon: 'tray-arrow-down',
        title: 'Packing your journal…',
        message: 'Keep Threefold open. Years of photos can take a few minutes.',
      };
    case 'ready':
      return {
        icon: 'check',
        title: 'Your export is ready',
        message: 'Save it now. We delete this copy when you leave the screen.',
      };
    case 'failed':
      return {
        icon: 'alert-circle-outline',
        title: "The export didn't finish",
        message: describeFailure(state.error),
      };
  }
}

function getAction({ state, startExport, cancelExport, shareArchive }: JournalExport): ButtonProps {
  switch (state.status) {
    case 'idle':
      return { label: 'Start export', icon: 'tray-arrow-down', onPress: startExport };
    case 'downloading':
      return { label: 'Cancel', variant: 'secondary', onPress: cancelExport };
    case 'ready':
      return {
        label: 'Save or share',
        icon: 'export-variant',
        onPress: () => shareArchive(state.uri),
      };
    case 'failed':
      return { label: 'Retry', icon: 'refresh', onPress: startExport };
  }
}

export function ExportJournalScreen(): ReactElement {
  const journalExport = useJournalExport();
  const { state } = journalExport;
  const isOffline = useIsOffline();
  return (
    <Screen>
      <StackHeader title="Export my journal" />
      <OfflineBanner message="Offline. Reconnect to export your journal." />
      <ScreenScrollView>
        <UnsentDraftsBanner />
        <Card aria-live="polite">
          <EmptyState {...describeStatus(journalExport)} />
        </Card>
        <ListGroup title="What's inside">
          <ListRow
            icon="file-document-outline"
            title="A page to read or print"
            subtitle="Opens in any browser"
          />
          <ListRow
            icon="image-multiple-outline"
            title="Your photos and videos"
            subtitle="As ordinary files"
          />
          <ListRow icon="code-json" title="Your entries as data" subtitle="JSON, for other apps" />
        </ListGroup>
        <Banner
          variant="inset"
          tone="info"
          icon="lock-open-variant-outline"
          message="Anyone who has the file can read it, so keep it somewhere safe."
        />
      </ScreenScrollView>
      <BottomBar>
        {state.status === 'downloading' && (
          <ListRow
            leading={<Spinner />}
            title="Downloading"
            value={`${(state.receivedBytes / 1e6).toFixed(1)} MB`}
          />
        )}
        <Button {...getAction(journalExport)} disabled={isOffline && state.status === 'idle'} />
      </BottomBar>
    </Screen>
  );
}

function UnsentDraftsBanner(): ReactElement | null {
  const hasDrafts = useAppSelector(({ drafts }) => Object.values(drafts).some(Boolean));
  return hasDrafts ? (
    <Banner
      variant="inset"
      icon="cloud-upload-outline"
      message="Drafts that haven't uploaded yet won't be in the export."
    />
  ) : null;
}
