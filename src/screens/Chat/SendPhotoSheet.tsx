import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { CardHeader } from '../../components/Card';
import { MediaPreview } from '../../components/media/MediaPreview';
import { Sheet } from '../../components/overlays/Sheet';
import type { LocalMedia } from '../../platform/mediaPicker';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';

const MAX_PREVIEW_HEIGHT_FRACTION = 0.45;

interface SendPhotoSheetProps {
  photo: LocalMedia;
  chatName: string | undefined;
  onSend(): void;
  onCancel(): void;
}

/** The system's picker returns on the first tap, so a wrong photo would otherwise be sent unseen. */
export function SendPhotoSheet({
  photo,
  chatName,
  onSend,
  onCancel,
}: SendPhotoSheetProps): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const height = Math.min(
    windowHeight * MAX_PREVIEW_HEIGHT_FRACTION,
    ((windowWidth - 2 * spacing.xl) * photo.height) / photo.width,
  );
  const hasAnswered = useRef(false);

  // The buttons stay pressable while the sheet closes.
  function answerOnce(onAnswer: () => void): void {
    if (!hasAnswered.current) {
      hasAnswered.current = true;
      onAnswer();
    }
  }

  return (
    <Sheet isOpen onClose={() => answerOnce(onCancel)}>
      <CardHeader title={chatName === undefined ? 'Send this photo?' : `Send to ${chatName}?`} />
      <View style={[styles.preview, { height }]}>
        <MediaPreview media={photo} resizeMode="contain" accessibilityLabel="The photo to send" />
      </View>
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="secondary"
          style={styles.button}
          onPress={() => answerOnce(onCancel)}
        />
        <Button label="Send photo" style={styles.button} onPress={() => answerOnce(onSend)} />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  preview: {
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
