import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useCurrentUser } from '../../hooks/useSession';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const { email } = useCurrentUser();
  return (
    <ListGroup title="Account">
      <ListRow icon="email-outline" title="Email" subtitle={email} />
      <SignOutRow />
    </ListGroup>
  );
}
