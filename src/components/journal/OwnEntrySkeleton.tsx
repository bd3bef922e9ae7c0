import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../Card';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const ITEM_WIDTHS = ['80%', '60%', '70%'] as const;

/** The shape of `count` cards, each with one of the user's entries. */
export function OwnEntrySkeleton({ count = 1 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <CardBlocks key={index} />
      ))}
    </Skeleton>
  );
}

function CardBlocks(): ReactElement {
  const styles = useStyles();
  const { radius } = useTheme();
  return (
    <Card>
      <View style={styles.spreadRow}>
        <SkeletonBlock width="55%" height={22} />
        <SkeletonBlock width={72} height={30} borderRadius={radius.pill} />
      </View>
      {ITEM_WIDTHS.map(width => (
        <View key={width} style={styles.item}>
          <SkeletonBlock width={26} height={26} borderRadius={radius.pill} />
          <SkeletonBlock width={width} height={16} />
        </View>
      ))}
      <View style={styles.spreadRow}>
        <SkeletonBlock width={72} />
        <SkeletonBlock width={80} height={36} borderRadius={radius.pill} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  spreadRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  item: { flexDirection: 'row', alignItems: 'center', gap: 10 },
}));
