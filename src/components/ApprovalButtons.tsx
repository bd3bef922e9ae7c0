import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { useIsOffline } from '../hooks/useIsOffline';
import { createStyles } from '../theme/createStyles';
import { IconButton } from './IconButton';
import { PillButton } from './Pill';

interface ApprovalButtonsProps {
  requesterName: string;
  isPending: boolean;
  onApprove: () => void;
  onDecline: () => void;
}

/** Approve and Decline, for the end of a UserRow. */
export function ApprovalButtons({
  requesterName,
  isPending,
  onApprove,
  onDecline,
}: ApprovalButtonsProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const disabled = useIsOffline() || isPending;
  const approveLabel = `Approve ${requesterName}`;
  return (
    <View style={styles.buttons}>
      {isNarrow ? (
        <IconButton
          icon="check"
          label={approveLabel}
          variant="primary"
          color="onPrimary"
          disabled={disabled}
          onPress={onApprove}
        />
      ) : (
        <PillButton
          label="Approve"
          aria-label={approveLabel}
          tone="primary"
          disabled={disabled}
          onPress={onApprove}
        />
      )}
      <IconButton
        icon="close"
        label={`Decline ${requesterName}`}
        variant="plain"
        color="textSubtle"
        disabled={disabled}
        onPress={onDecline}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  buttons: { flexDirection: 'row', marginRight: -10 },
}));
