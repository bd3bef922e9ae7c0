import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { IconLabel } from '../../components/IconLabel';
import { PillButton } from '../../components/Pill';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { User } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';

export function ProfileHeader({ user }: { user: User }): ReactElement {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const editProps = {
    label: 'Edit',
    'aria-label': 'Edit profile',
    onPress: () => navigate('EditProfile'),
  };
  return (
    <>
      <View style={styles.header}>
        <Avatar user={user} size={isNarrow ? 60 : 72} />
        <View style={styles.names}>
          <AppText variant="sectionTitle" align="left" numberOfLines={3}>
            {user.displayName}
          </AppText>
          <AppText variant="metadata" color="textSubtle" numberOfLines={1}>
            @{user.handle}
          </AppText>
          {user.isPrivate && <IconLabel icon="lock-outline" label="Private account" />}
        </View>
        {isNarrow ? (
          <IconButton {...editProps} icon="pencil-outline" variant="tonal" color="primaryText" />
        ) : (
          <PillButton {...editProps} />
        )}
      </View>
      {user.bio !== '' && (
        <AppText color="textMuted" style={styles.bio}>
          {user.bio}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  names: { flex: 1, gap: 2 },
  bio: { paddingHorizontal: spacing.xs },
}));
