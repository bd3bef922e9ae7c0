import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useCurrentUser } from '../../hooks/useSession';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const { navigate } = useNavigation();
  const { email } = useCurrentUser();
  return (
    <ListGroup title="Account">
      <ListRow icon="email-outline" title="Email" subtitle={email} />
      <ListRow
        icon="tray-arrow-down"
        title="Export my journal"
        onPress={() => navigate('ExportJournal')}
      />
      <SignOutRow />
      <ListRow
        icon="trash-can-outline"
        title="Delete account"
        isDestructive
        trailing={null}
        onPress={() => navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
