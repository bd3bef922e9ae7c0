import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { UserSummary } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';

interface UserIdentityProps {
  user: UserSummary;
  /** Follows the handle, which is truncated to make room for it. */
  children?: ReactNode;
}

/** A name above a handle. It fills the rest of a row after the avatar. */
export function UserIdentity({ user, children }: UserIdentityProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.names}>
      {/* A right-to-left name also stays beside its avatar. */}
      <AppText weight="bold" align="left" numberOfLines={hasLargeText ? 2 : 1}>
        {user.displayName}
      </AppText>
      <View style={[styles.details, hasLargeText && styles.wrapped]}>
        <AppText variant="metadata" color="textSubtle" numberOfLines={1} style={styles.handle}>
          @{user.handle}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  names: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  wrapped: { flexWrap: 'wrap' },
  handle: { flexShrink: 1 },
}));
