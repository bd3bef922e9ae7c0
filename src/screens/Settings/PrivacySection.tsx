import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { AppLockRow } from './AppLockRow';
import { PrivateAccountRow } from './PrivateAccountRow';

export function PrivacySection(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ListGroup title="Privacy">
      <PrivateAccountRow />
      <AppLockRow />
      <ListRow
        icon="account-cancel-outline"
        title="Blocked users"
        onPress={() => navigate('BlockedUsers')}
      />
    </ListGroup>
  );
}
