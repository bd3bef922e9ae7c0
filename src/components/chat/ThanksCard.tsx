import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { LogoMark } from '../LogoMark';

interface ThanksCardProps {
  text: string;
  isOwn: boolean;
  numberOfLines?: number;
}

/** One item of an entry, sent to the person it is about. */
export function ThanksCard({ text, isOwn, numberOfLines }: ThanksCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <LogoMark size={36} />
        <View style={styles.titles}>
          <AppText variant="cardTitle" weight="extraBold" color="primaryText">
            Thank you
          </AppText>
          <AppText variant="caption" color="textMuted">
            {isOwn ? 'From your journal' : 'From their journal'}
          </AppText>
        </View>
      </View>
      <View style={styles.note}>
        <AppText variant="entry" numberOfLines={numberOfLines}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    minWidth: 200,
    padding: 6,
    borderWidth: 1,
    borderColor: colors.calendarHeart,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, paddingTop: 6 },
  titles: { flexShrink: 1 },
  note: {
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
}));
