import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';
import { useCurrentUser } from '../../hooks/useSession';
import { createStyles } from '../../theme/createStyles';

export function ProfileScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Screen>
      <TabHeader
        title="Profile"
        actions={
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ScreenScrollView>
        <View style={styles.header}>
          <Avatar user={user} size={72} />
          <View style={styles.names}>
            <AppText variant="sectionTitle">{user.displayName}</AppText>
            <AppText variant="metadata" color="textSubtle">
              @{user.handle}
            </AppText>
            {user.bio !== '' && <AppText color="textMuted">{user.bio}</AppText>}
          </View>
          <PillButton
            label="Edit"
            aria-label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  names: { flex: 1 },
}));
