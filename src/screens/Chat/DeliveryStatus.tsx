import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { TextButton } from '../../components/TextButton';
import { getErrorMessage } from '../../services/api/errorMessages';
import { isRefused, type OutgoingMessage } from '../../services/realtime/outgoingMessage';
import { resendRequested } from '../../store/chat/messageQueueSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSocketConnected } from '../../store/realtime/socketSlice';
import { createStyles } from '../../theme/createStyles';
import { isSent, type MessageRowData } from './buildMessageRows';
import { useDiscardMessage } from './useDiscardMessage';

/** The line under the user's own message. Only a failure shows under an older message. */
export function DeliveryStatus({
  message,
  isNewest,
}: Pick<MessageRowData, 'message' | 'isNewest'>): ReactElement | null {
  const isConnected = useAppSelector(selectIsSocketConnected);
  // A reconnect retries a transient failure by itself.
  if (!isSent(message) && message.failure && (isConnected || isRefused(message))) {
    return <SendFailure message={message} />;
  }
  if (!isNewest) {
    return null;
  }
  return isSent(message) ? (
    <IconLabel icon="check" label="Sent" />
  ) : (
    <IconLabel icon="clock-outline" label={isConnected ? 'Sending…' : 'Waiting to send'} />
  );
}

function describeFailure({ failure }: OutgoingMessage): string {
  // The composer has checked the length, which the general message for this field is about.
  return failure?.field === 'text'
    ? "It has characters that we can't send."
    : getErrorMessage(failure);
}

function SendFailure({ message }: { message: OutgoingMessage }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const discardMessage = useDiscardMessage(message);
  return (
    <View role="alert" style={styles.failure}>
      <AppText variant="metadata" color="error" align="right">
        Not sent. {describeFailure(message)}
      </AppText>
      <View style={styles.buttons}>
        <TextButton
          label="Discard"
          aria-label="Discard message"
          color="textMuted"
          onPress={discardMessage}
        />
        <TextButton label="Retry" onPress={() => dispatch(resendRequested(message))} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  failure: { alignItems: 'flex-end', maxWidth: 264 },
  // The touch targets overlap the gaps around their row.
  buttons: { flexDirection: 'row', gap: spacing.lg, marginVertical: -spacing.xs },
}));
