import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { Card, CardHeader } from '../../components/Card';
import { useDraftPresentation } from '../../components/journal/useDraftPresentation';
import { ListRow } from '../../components/lists/ListRow';
import { Pill } from '../../components/Pill';
import type { Draft } from '../../services/sync/draft';
import { useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../store/journal/draftsSlice';
import { selectUnsentDates } from '../../store/journal/selectUnsentDates';
import { createStyles } from '../../theme/createStyles';
import { formatDayTitle, type LocalDate } from '../../utils/dates';

/** Lists the other dates that have a draft or unsaved changes. */
export function UnfinishedEntriesCard({ today }: { today: LocalDate }): ReactElement | null {
  const styles = useStyles();
  const dates = useAppSelector(selectUnsentDates, shallowEqual).filter(date => date !== today);
  if (dates.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <CardHeader icon="cellphone" title="Only on this phone" />
      {dates.map(date => (
        <UnfinishedEntryRow key={date} date={date} title={formatDayTitle(date, today)} />
      ))}
    </Card>
  );
}

function UnfinishedEntryRow({ date, title }: { date: LocalDate; title: string }): ReactElement {
  const navigation = useNavigation();
  const draft = useAppSelector(state => selectDraft(state, date));
  const openEditor = (): void => navigation.navigate('EntryEditor', { date });
  if (draft) {
    return <DraftRow draft={draft} title={title} onOpen={openEditor} />;
  }
  return (
    <ListRow
      title={title}
      subtitle="Not saved yet"
      aria-label={`Continue ${title}`}
      trailing={<Pill label="Continue" />}
      onPress={openEditor}
    />
  );
}

interface DraftRowProps {
  draft: Draft;
  title: string;
  onOpen(): void;
}

function DraftRow({ draft, title, onOpen }: DraftRowProps): ReactElement {
  const { message, action } = useDraftPresentation(draft);
  const label = action?.label ?? 'Draft';
  return (
    <ListRow
      title={title}
      subtitle={message}
      aria-label={`${label}: ${title}`}
      trailing={<Pill label={label} tone="warning" />}
      onPress={action?.onPress ?? onOpen}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
}));
