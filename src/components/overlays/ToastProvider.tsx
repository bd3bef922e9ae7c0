import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type ShowToast, type ToastTone } from '../../hooks/useToast';
import { createStyles } from '../../theme/createStyles';
import { darkTheme } from '../../theme/theme';
import { ThemeContext } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

const TOAST_DURATION_MS = 3000;

const TONE_ICONS = {
  success: { name: 'check-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
  info: { name: 'information', color: 'primaryText' },
} as const;

interface ToastProps {
  message: string;
  tone: ToastTone;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastProps>();

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {/* Dark in both themes, so that it stands out from the cards that it covers. */}
      <ThemeContext value={darkTheme}>{toast && <Toast {...toast} />}</ThemeContext>
    </ToastContext>
  );
}

function Toast({ message, tone }: ToastProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Animated.View entering={FadeInUp} exiting={FadeOutUp} style={[styles.container, { top }]}>
      <Card testID="toast" style={styles.toast}>
        <Icon {...TONE_ICONS[tone]} size={22} />
        <AppText weight="semiBold" style={styles.message}>
          {message}
        </AppText>
      </Card>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 2,
    paddingVertical: 15,
    borderWidth: 0,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1 },
}));
