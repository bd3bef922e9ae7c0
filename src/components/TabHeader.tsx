import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <AppText
            variant="metadata"
            color="textSubtle"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {overline}
          </AppText>
        )}
        <AppText
          role="heading"
          variant="tabTitle"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingTop: 6,
    paddingBottom: 10,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  titles: { flex: 1 },
}));
