import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';

import { useContentPadding } from '../../hooks/useContentPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useToast } from '../../hooks/useToast';
import { isMissingContentError } from '../../services/api/apiError';
import { flattenPages, type CursorPage } from '../../services/api/cursorPaging';
import { getErrorMessage } from '../../services/api/errorMessages';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorState } from '../states/ErrorState';
import { CardsSkeleton, RowsSkeleton } from '../states/Skeleton';
import { Spinner } from '../states/Spinner';
import { ListGroupItem } from './ListGroup';
import { ScrollToTopOnTabPress } from './ScrollToTopOnTabPress';

/** The part of an RTK infinite-query result that PagedList reads. */
export interface PagedQuery<Item> {
  currentData?: { pages: CursorPage<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => PromiseLike<{ error?: unknown }>;
}

/** `items` replaces the pages' results, for rows derived from them, such as section labels. */
type ItemSource<Item> =
  | { query: PagedQuery<Item>; items?: undefined }
  | { query: PagedQuery<unknown>; items: readonly Item[] };

type PagedListProps<Item> = ItemSource<Item> &
  Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'onRefresh'> & {
    ref?: Ref<FlashListRef<Item>>;
    renderItem: ListRenderItem<Item>;
    keyExtractor: (item: Item) => string;
    emptyState: ReactElement;
    /** `cards` spaces the items by 12, `group` joins them into a ListGroup, `plain` does neither. */
    variant?: 'cards' | 'group' | 'plain';
    skeleton?: ReactElement;
    /** Follows the last item of the last page. */
    endFooter?: ReactElement;
    /** Runs on pull to refresh, in addition to refetching `query`. */
    onRefresh?: () => unknown;
  };

// FlashList's default would keep refreshed and reordered rows scrolled out of view above the top.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A screen's virtualized list, with every loading and failure state of an infinite query. */
export function PagedList<Item>({
  ref,
  query,
  items,
  renderItem,
  emptyState,
  variant = 'cards',
  skeleton = variant === 'cards' ? <CardsSkeleton /> : <RowsSkeleton />,
  endFooter,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const styles = useStyles();
  const padding = useContentPadding();
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current!);
  const showToast = useToast();
  const { currentData, error, isFetching, hasNextPage } = query;
  const isMissing = isMissingContentError(error);
  const hasFailed = error !== undefined && !isFetching;

  const rows = useMemo(() => {
    if (isMissing) {
      return [];
    }
    return items ?? (flattenPages(currentData) as Item[]);
  }, [currentData, isMissing, items]);

  const refreshControl = useRefreshControl(async () => {
    const [result] = await Promise.all([query.refetch(), onRefresh?.()]);
    if (result.error && rows.length > 0) {
      showToast(getErrorMessage(result.error), 'error');
    }
  });

  const renderGroupItem = useCallback<ListRenderItem<Item>>(
    info => (
      <ListGroupItem isFirst={info.index === 0} isLast={info.index === rows.length - 1}>
        {renderItem(info)}
      </ListGroupItem>
    ),
    [renderItem, rows.length],
  );

  function renderPlaceholder(): ReactElement {
    if (isMissing || (hasFailed && !currentData)) {
      return <ErrorState error={error} onRetry={query.refetch} />;
    }
    return currentData ? emptyState : skeleton;
  }

  function renderFooter(): ReactElement | undefined {
    if (hasNextPage && !isMissing) {
      return <NextPageFooter query={query} />;
    }
    return rows.length > 0 ? endFooter : undefined;
  }

  function handleEndReached(): void {
    if (hasNextPage && !isFetching && !hasFailed) {
      query.fetchNextPage();
    }
  }

  return (
    <>
      <ScrollToTopOnTabPress scrollRef={listRef} />
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={variant === 'group' ? renderGroupItem : renderItem}
        ItemSeparatorComponent={variant === 'cards' ? CardSeparator : undefined}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderFooter()}
        contentContainerStyle={[padding, rows.length === 0 && styles.filled, contentContainerStyle]}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        refreshControl={refreshControl}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        {...listProps}
      />
    </>
  );
}

function CardSeparator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

function NextPageFooter({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const styles = useStyles();
  if (query.isFetching) {
    return (
      <View style={styles.footer}>
        <Spinner />
      </View>
    );
  }
  // Without an error, the button is seen only if the end was reached during a refetch.
  const hasFailed = query.error !== undefined;
  return (
    <View style={styles.footer}>
      {hasFailed && <AppText color="textMuted">We couldn't load more.</AppText>}
      <Button
        label={hasFailed ? 'Retry' : 'Show more'}
        variant="tonal"
        size="small"
        onPress={query.fetchNextPage}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  filled: { flexGrow: 1 },
  separator: { height: spacing.md },
  footer: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 76,
    paddingVertical: spacing.lg,
  },
}));
