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

function SendFailure({ message }: { message: OutgoingMessage }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View role="alert" style={styles.failure}>
      <AppText variant="metadata" color="error" align="right" style={styles.reason}>
        Not sent. {getErrorMessage(message.failure)}
      </AppText>
      <TextButton label="Retry" onPress={() => dispatch(resendRequested(message))} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '90%' },
  reason: { flexShrink: 1 },
}));
