import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '../../theme/createStyles';
import { Card } from '../Card';
import { ListGroup } from '../lists/ListGroup';

const PULSE_PERIOD_MS = 1200;
const ITEM_WIDTHS = ['80%', '62%', '71%'] as const;

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses a layout of SkeletonBlocks and presents it to screen readers as "Loading". */
export function Skeleton({ children, style }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_PERIOD_MS / 2 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = 12,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius }]} />;
}

function AvatarRowBlocks(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.avatarRow}>
      <SkeletonBlock width={44} height={44} borderRadius={22} />
      <View style={styles.lines}>
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="70%" height={12} />
      </View>
    </View>
  );
}

/** The shape of a group of rows, each with an avatar and two lines. */
export function RowsSkeleton({ count = 6 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.groupRow}>
            <AvatarRowBlocks />
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

/** The shape of entry cards. */
export function CardsSkeleton({ count = 3 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <AvatarRowBlocks />
          {ITEM_WIDTHS.map(width => (
            <View key={width} style={styles.itemRow}>
              <SkeletonBlock width={24} height={24} />
              <SkeletonBlock width={width} height={16} />
            </View>
          ))}
          <View style={styles.itemRow}>
            <SkeletonBlock width={60} height={36} borderRadius={18} />
            <SkeletonBlock width={60} height={36} borderRadius={18} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

/** The shape of cards with a heading and a paragraph. */
export function TextSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="50%" height={22} />
          <SkeletonBlock />
          <SkeletonBlock />
          <SkeletonBlock width="65%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  skeleton: { gap: spacing.md },
  block: { backgroundColor: colors.divider },
  avatarRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  itemRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
  groupRow: { paddingVertical: spacing.md },
}));
