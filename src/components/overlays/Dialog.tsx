import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import type { ConfirmOptions } from '../../hooks/useConfirm';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

interface DialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

/** Opened through `useConfirm`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.backdrop}>
        <Card style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <AppText role="heading" variant="sectionTitle" align="center">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="textMuted" align="center">
                {message}
              </AppText>
            )}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={cancelLabel}
              variant="secondary"
              size="small"
              style={styles.button}
              onPress={() => onAnswer(false)}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              size="small"
              style={styles.button}
              onPress={() => onAnswer(true)}
            />
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 300, maxHeight: '85%', gap: spacing.xl, padding: spacing.xl },
  texts: { gap: spacing.sm, paddingTop: spacing.xs },
  // Labels that do not fit side by side stack, with the confirm button on top.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
}));
