import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';

export function CommunitiesScreen(): ReactElement {
  const navigation = useNavigation();
  const openSearch = (): void => navigation.navigate('Search', { scope: 'communities' });
  return (
    <Screen>
      <TabHeader
        title="Communities"
        actions={
          <>
            <IconButton icon="magnify" label="Search" onPress={openSearch} />
            <Button
              label="Create"
              icon="plus"
              size="small"
              onPress={() => navigation.navigate('CreateCommunity')}
            />
          </>
        }
      />
      <ScreenScrollView>
        <EmptyState
          icon="account-group-outline"
          title="Give thanks together"
          message="Join a community, or start one for your church, team or friends."
          action={{ label: 'Find a community', icon: 'magnify', onPress: openSearch }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
