import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NotificationsButton } from '../../components/NotificationsButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';

export function FeedScreen(): ReactElement {
  const navigation = useNavigation();
  const openSearch = (): void => navigation.navigate('Search');
  return (
    <Screen>
      <TabHeader
        title="Feed"
        actions={
          <>
            <IconButton icon="magnify" label="Search" onPress={openSearch} />
            <NotificationsButton />
          </>
        }
      />
      <ScreenScrollView>
        <EmptyState
          icon="account-heart-outline"
          title="Good things are better shared"
          message="Follow a friend, and what they are grateful for will show up here."
          action={{ label: 'Find people', icon: 'magnify', onPress: openSearch }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
