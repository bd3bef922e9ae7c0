import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { UserSummary } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { UserIdentity } from './UserIdentity';

interface UserRowProps {
  user: UserSummary & { isPrivate?: boolean };
  /** Controls or a label at the end of the row, outside its touch target. */
  trailing?: ReactNode;
  /** Defaults to opening the user's profile. */
  onPress?: () => void;
}

/** A row for a ListGroup, or for a PagedList with the `group` variant. */
export function UserRow({ user, trailing, onPress }: UserRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const openProfile = (): void => navigation.navigate('UserProfile', { userId: user.id });
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${user.displayName}, @${user.handle}${user.isPrivate ? ', private' : ''}`}
        style={styles.user}
        onPress={onPress ?? openProfile}
      >
        <Avatar user={user} size={44} />
        <UserIdentity user={user}>
          {user.isPrivate && <Icon name="lock-outline" size={13} color="textSubtle" />}
        </UserIdentity>
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  user: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
}));
