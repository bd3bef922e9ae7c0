import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useCurrentUser } from '../../hooks/useSession';
import { useListUserEntryPagesInfiniteQuery } from '../../services/api/usersApi';
import { createStyles } from '../../theme/createStyles';
import { Card } from '../Card';
import { PagedList } from '../lists/PagedList';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';
import { EntryTile } from './EntryTile';

interface EntryGridProps {
  userId: string;
  emptyState: EmptyStateProps;
  onRefresh(): unknown;
  /** The cards that scroll above the grid. */
  children: ReactNode;
}

/** A profile's entries in two columns, or in one with large text. */
export function EntryGrid({
  userId,
  emptyState,
  onRefresh,
  children,
}: EntryGridProps): ReactElement {
  const styles = useStyles();
  const isOwn = useCurrentUser().id === userId;
  const entriesQuery = useListUserEntryPagesInfiniteQuery(userId);
  const columnCount = useHasLargeText() ? 1 : 2;
  const columnStyles = columnCount === 2 ? [styles.startCell, styles.endCell] : [];
  return (
    <PagedList
      variant="plain"
      numColumns={columnCount}
      query={entriesQuery}
      keyExtractor={entry => entry.id}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, columnStyles[index % columnCount]]}>
          <EntryTile entry={item} showsVisibility={isOwn} />
        </View>
      )}
      onRefresh={onRefresh}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      skeleton={<GridSkeleton />}
      emptyState={
        <Card>
          <EmptyState {...emptyState} />
        </Card>
      }
    />
  );
}

function GridSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} style={styles.skeletonTile}>
          <SkeletonBlock width={22} height={22} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="85%" height={14} />
          <SkeletonBlock width="55%" height={14} />
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  cell: { flexGrow: 1, paddingBottom: spacing.md },
  startCell: { paddingEnd: spacing.md / 2 },
  endCell: { paddingStart: spacing.md / 2 },
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 0,
  },
  skeletonTile: {
    width: '48.3%',
    height: 160,
    padding: spacing.md,
    borderRadius: radius.listGroup,
  },
}));
