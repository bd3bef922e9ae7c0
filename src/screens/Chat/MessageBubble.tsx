import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ThanksCard } from '../../components/chat/ThanksCard';
import { MediaThumbnail } from '../../components/journal/MediaThumbnail';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { isSent, type ChatMessage } from './buildMessageRows';

const MIN_PHOTO_ASPECT_RATIO = 3 / 4;
const MAX_PHOTO_ASPECT_RATIO = 2;
const PHOTO_ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  onOpenMenu(): void;
}

export function MessageBubble({ message, isOwn, onOpenMenu }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { text = '', media, isThanks } = message;
  const senderName = isSent(message) && !isOwn ? message.sender.displayName : 'You';

  if (media) {
    const aspectRatio = Math.min(
      Math.max(media.width / media.height, MIN_PHOTO_ASPECT_RATIO),
      MAX_PHOTO_ASPECT_RATIO,
    );
    return (
      <Touchable
        aria-label={`${senderName} sent a photo`}
        accessibilityActions={PHOTO_ACCESSIBILITY_ACTIONS}
        style={[styles.target, styles.photoTarget]}
        onAccessibilityAction={onOpenMenu}
        onPress={() => navigation.navigate('MediaViewer', { media: [media], initialIndex: 0 })}
        onLongPress={onOpenMenu}
      >
        <MediaThumbnail media={media} style={[styles.photo, { aspectRatio }]} />
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={`${senderName}${isThanks ? ' sent thanks' : ''}: ${text}`}
      accessibilityHint="Opens the message options"
      style={styles.target}
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
    >
      {isThanks ? (
        <ThanksCard text={text} isOwn={isOwn} />
      ) : (
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <AppText color={isOwn ? 'onPrimary' : 'text'}>{text}</AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, minTouchSize, radius }) => ({
  target: { maxWidth: '78%' },
  photoTarget: { width: 230 },
  photo: { borderRadius: radius.listGroup },
  bubble: {
    minWidth: minTouchSize,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  ownBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
