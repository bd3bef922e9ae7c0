import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { flattenPages } from '../../services/api/cursorPaging';
import { createStyles } from '../../theme/createStyles';
import { ListGroupItem } from './ListGroup';
import { PagedList, type PagedQuery } from './PagedList';
import { SectionLabel } from './SectionLabel';

interface SectionedListProps<Item> {
  query: PagedQuery<Item>;
  /** Consecutive items with the same title form a section. */
  getSectionTitle: (item: Item) => string;
  keyExtractor: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  ListHeaderComponent?: ReactElement;
  onRefresh?: () => unknown;
}

/** A PagedList that shows each section as a labelled ListGroup. */
export function SectionedList<Item>({
  query,
  getSectionTitle,
  renderRow,
  ...listProps
}: SectionedListProps<Item>): ReactElement {
  const styles = useStyles();
  const sectionTitles = flattenPages(query.currentData).map(getSectionTitle);

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const title = getSectionTitle(item);
    const isFirst = title !== sectionTitles[index - 1];
    return (
      <>
        {isFirst && <SectionLabel title={title} style={index > 0 && styles.laterLabel} />}
        <ListGroupItem isFirst={isFirst} isLast={title !== sectionTitles[index + 1]}>
          {renderRow(item)}
        </ListGroupItem>
      </>
    );
  }

  return <PagedList {...listProps} variant="plain" query={query} renderItem={renderItem} />;
}

const useStyles = createStyles(({ spacing }) => ({ laterLabel: { paddingTop: spacing.lg } }));
