import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { DefaultVisibilityRow } from './DefaultVisibilityRow';
import { FirstDayOfWeekRow } from './FirstDayOfWeekRow';

export function JournalSection(): ReactElement {
  return (
    <ListGroup title="Journal">
      <FirstDayOfWeekRow />
      <DefaultVisibilityRow />
    </ListGroup>
  );
}
