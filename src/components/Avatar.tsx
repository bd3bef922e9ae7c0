import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../services/api/generated';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { MediaImage } from './media/MediaImage';

interface AvatarProps {
  user: Pick<UserSummary, 'id' | 'displayName' | 'avatarUrl'>;
  size?: number;
}

function sumCharacterCodes(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

/** Decorative. The initial stays behind the picture, and so shows while it loads or if it fails. */
export function Avatar({ user, size = 40 }: AvatarProps): ReactElement {
  const { avatarColors } = useTheme();
  const { background, text } = avatarColors[sumCharacterCodes(user.id) % avatarColors.length];
  const [initial = ''] = Array.from(user.displayName.trim().toUpperCase());
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: background },
      ]}
    >
      <AppText
        weight="extraBold"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial}
      </AppText>
      {user.avatarUrl !== undefined && (
        <MediaImage
          isThumbnail
          url={user.avatarUrl}
          hasPlaceholder={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
