import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** `close` suits a screen that slides up, such as the editor. */
  backVariant?: 'back' | 'close';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
}

const BACK_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

const TITLE_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

export function StackHeader({
  title,
  subtitle,
  actions,
  backVariant = 'back',
  onBack,
}: StackHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  // Both sides get the width of the actions, which centers the title on the screen.
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View style={styles.header}>
      <View style={{ minWidth: actionsWidth }}>
        <IconButton
          {...BACK_BUTTONS[backVariant]}
          onPress={() => (onBack ?? navigation.goBack)()}
        />
      </View>
      <View style={styles.titles}>
        {!!title && (
          <AppText
            role="heading"
            variant="cardTitle"
            adjustsFontSizeToFit
            minimumFontScale={0.75}
            {...TITLE_PROPS}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText variant="metadata" color="textSubtle" {...TITLE_PROPS}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View
        style={styles.actions}
        onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ minTouchSize, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 6,
    paddingBottom: 10,
    paddingHorizontal: spacing.lg,
  },
  titles: { flex: 1 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: minTouchSize,
  },
}));
