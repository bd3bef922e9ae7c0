import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { EmotionFace } from '../../components/journal/EmotionFace';
import { ItemList } from '../../components/journal/ItemList';
import { LogoMark } from '../../components/LogoMark';
import type { Emotion } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { formatLocalDate, type LocalDate } from '../../utils/dates';

interface EntryImageProps {
  ref: Ref<View>;
  date: LocalDate;
  items: readonly string[];
  emotion?: Emotion;
}

/** The view that is captured. It is opaque and rectangular, as some apps fill transparency black. */
export function EntryImage({ ref, date, items, emotion }: EntryImageProps): ReactElement {
  const styles = useStyles();
  const { colors, emotionColors } = useTheme();
  const tint = { backgroundColor: emotion ? emotionColors[emotion] : colors.logoSecondary };
  return (
    <View ref={ref} collapsable={false} testID="entry-image" style={styles.image}>
      <View style={[styles.circle, styles.outerCircle, tint]} />
      <View style={[styles.circle, styles.innerCircle, tint]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="label" color="textMuted" allowFontScaling={false}>
            {formatLocalDate(date, 'MMMM d, yyyy')}
          </AppText>
          <AppText variant="headline" allowFontScaling={false}>
            Grateful for
          </AppText>
        </View>
        {emotion ? (
          <EmotionFace emotion={emotion} size={52} />
        ) : (
          <Icon name="heart" size={52} color="primaryText" />
        )}
      </View>
      <View style={styles.items}>
        <ItemList items={items} />
      </View>
      <View style={styles.brand}>
        <LogoMark size={26} />
        <AppText weight="extraBold" allowFontScaling={false}>
          Threefold
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  image: {
    justifyContent: 'space-between',
    gap: spacing.xl,
    minHeight: 340,
    padding: spacing.xxl,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  circle: { position: 'absolute', borderRadius: radius.pill, opacity: 0.2 },
  // Both are centered on the emotion's face.
  outerCircle: { top: -50, right: -50, width: 200, height: 200 },
  innerCircle: { top: -6, right: -6, width: 112, height: 112 },
  bottomCircle: {
    bottom: -110,
    left: -120,
    width: 230,
    height: 230,
    backgroundColor: colors.logoSecondary,
  },
  header: { flexDirection: 'row', gap: spacing.sm },
  titles: { flex: 1 },
  items: {
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
}));
