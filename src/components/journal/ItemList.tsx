import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { ItemNumber } from './ItemNumber';

interface ItemListProps {
  items: readonly string[];
  /** Truncates each item. */
  numberOfLines?: number;
  /** Replaces an item's text with inline nodes, for example highlighted matches. */
  renderText?: (item: string) => ReactNode;
}

/** An entry's numbered items. */
export function ItemList({ items, numberOfLines, renderText }: ItemListProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={index} style={styles.row}>
          <ItemNumber number={index + 1} />
          <AppText variant="entry" numberOfLines={numberOfLines} style={styles.text}>
            {renderText?.(item) ?? item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  text: { flex: 1 },
}));
