import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';

export function ItemNumber({ number }: { number: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <AppText
        variant="metadata"
        weight="bold"
        color="primaryText"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {number}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
