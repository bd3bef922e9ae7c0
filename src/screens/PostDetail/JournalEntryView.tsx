import type { ReactElement } from 'react';

import { OwnEntryCard } from '../../components/journal/OwnEntryCard';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { Entry } from '../../services/api/generated';
import { toEntryVersion, type Draft } from '../../services/sync/draft';

interface JournalEntryViewProps {
  entry: Entry;
  draft?: Draft;
  title: string;
  onRefresh(): unknown;
}

/** The user's own entry as Today and Calendar show it, without a comment thread. */
export function JournalEntryView({
  entry,
  draft,
  title,
  onRefresh,
}: JournalEntryViewProps): ReactElement {
  const savedVersion = draft ?? toEntryVersion(entry);
  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <OwnEntryCard
        ownEntry={{ date: entry.date, entry, draft, savedVersion }}
        content={savedVersion.content}
        title={title}
      />
    </ScreenScrollView>
  );
}
