import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LogoMark } from '../../components/LogoMark';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Banner } from '../../components/states/Banner';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectHasSessionExpired } from '../../store/sessionSlice';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.logoCircle}>
            <LogoMark size={hasSessionExpired ? 88 : 132} />
          </View>
          <AppText
            role="heading"
            variant="display"
            color="primary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            Threefold
          </AppText>
          <AppText variant="entry" color="textMuted" align="center">
            {'Three good things, every day.\nKeep them, or share them\nwith people you love.'}
          </AppText>
        </View>
        {hasSessionExpired && (
          <Banner
            variant="inset"
            tone="info"
            icon="information-outline"
            message="You were signed out. Sign in again, and any drafts will be waiting."
          />
        )}
        <Button
          label="Continue with email"
          icon="email-outline"
          onPress={() => navigation.navigate('Email')}
        />
        <AppText variant="metadata" color="textSubtle" align="center">
          No password. We'll email you a code.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  content: { paddingHorizontal: spacing.xxxl },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10 },
  logoCircle: {
    marginBottom: spacing.lg,
    padding: 28,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
