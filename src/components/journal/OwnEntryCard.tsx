import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { OwnEntry } from '../../hooks/useOwnEntry';
import type { Entry } from '../../services/api/generated';
import type { Draft, EntryContent } from '../../services/sync/draft';
import { useAppSelector } from '../../store/hooks';
import { selectHasAutosave } from '../../store/journal/autosavesSlice';
import { createStyles } from '../../theme/createStyles';
import { formatCompactNumber, formatCount } from '../../utils/formatCount';
import { isSocialEntry } from '../../utils/isSocialEntry';
import { AppText } from '../AppText';
import { Card, CardHeader } from '../Card';
import { SendThanksButton } from '../chat/SendThanksButton';
import { IconButton } from '../IconButton';
import { MediaCarousel } from '../media/MediaCarousel';
import { Pill, PillButton } from '../Pill';
import { Banner } from '../states/Banner';
import { EmotionChip } from './EmotionChip';
import { ItemList } from './ItemList';
import { useDraftPresentation } from './useDraftPresentation';
import { VisibilityLabel } from './VisibilityLabel';

interface OwnEntryCardProps {
  ownEntry: OwnEntry;
  content: EntryContent;
  title: string;
  leading?: ReactNode;
}

/** The user's saved entry for one date, read-only, with its sync state and Edit. */
export function OwnEntryCard({
  ownEntry,
  content,
  title,
  leading,
}: OwnEntryCardProps): ReactElement {
  const { date, draft, entry } = ownEntry;
  const styles = useStyles();
  const navigation = useNavigation();
  const hasAutosave = useAppSelector(state => selectHasAutosave(state, date));
  const openEditor = (): void => navigation.navigate('EntryEditor', { date });
  const editProps = { label: 'Edit', icon: 'pencil-outline', onPress: openEditor } as const;
  const editButton = useIsNarrowScreen() ? (
    <IconButton {...editProps} variant="tonal" color="primaryText" />
  ) : (
    <PillButton {...editProps} />
  );

  return (
    <Card>
      <CardHeader
        title={title}
        leading={leading}
        trailing={content.emotion && <EmotionChip emotion={content.emotion} />}
      />
      <ItemList items={content.items} />
      <MediaCarousel media={content.media} />
      {hasAutosave && (
        <Banner
          variant="inset"
          tone="info"
          icon="pencil-outline"
          message="You have unsaved changes."
          action={{ label: 'Continue', onPress: openEditor }}
        />
      )}
      {draft && <DraftFooter draft={draft}>{editButton}</DraftFooter>}
      {!draft && entry && <EntryFooter entry={entry}>{editButton}</EntryFooter>}
      <View style={styles.sharing}>
        <SendThanksButton items={content.items} />
        <PillButton
          label="Share"
          aria-label="Share as image"
          icon="export-variant"
          tone="neutral"
          onPress={() => navigation.navigate('ShareEntry', { date })}
        />
      </View>
    </Card>
  );
}

function DraftFooter({ draft, children }: { draft: Draft; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const presentation = useDraftPresentation(draft);
  return (
    <>
      {presentation.action && <Banner variant="inset" {...presentation} />}
      <View style={styles.footer}>
        <View style={styles.details}>
          <View style={styles.status}>
            <Pill label="Draft" icon="cloud-upload-outline" tone="warning" />
          </View>
          <View style={styles.statusTexts}>
            {!presentation.action && (
              <AppText variant="metadata" color="textSubtle">
                {presentation.message}
              </AppText>
            )}
            <VisibilityLabel audience={draft.content} />
          </View>
        </View>
        {children}
      </View>
    </>
  );
}

function EntryFooter({ entry, children }: { entry: Entry; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: entryId, likeCount, commentCount } = entry;
  const countProps = {
    tone: 'neutral',
    onPress: () => navigation.navigate('PostDetail', { entryId }),
  } as const;

  return (
    <View style={styles.footer}>
      <View style={styles.details}>
        {isSocialEntry(entry) && (
          <>
            <PillButton
              icon="heart-outline"
              label={formatCompactNumber(likeCount)}
              aria-label={formatCount(likeCount, 'like')}
              {...countProps}
            />
            <PillButton
              icon="chat-outline"
              label={formatCompactNumber(commentCount)}
              aria-label={formatCount(commentCount, 'comment')}
              {...countProps}
            />
          </>
        )}
        <VisibilityLabel audience={entry} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, minTouchSize, spacing }) => ({
  // Edit stays level with the first line when the details wrap.
  footer: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  sharing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  status: { justifyContent: 'center', minHeight: minTouchSize },
  // They move below the pill when the rest of the line is too short for them.
  statusTexts: { flexShrink: 1 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: minTouchSize,
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
}));
