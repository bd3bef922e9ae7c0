import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { DefaultVisibilityRow } from './DefaultVisibilityRow';
import { FirstDayOfWeekRow } from './FirstDayOfWeekRow';
import { MemoriesRow } from './MemoriesRow';

export function JournalSection(): ReactElement {
  return (
    <ListGroup title="Journal">
      <FirstDayOfWeekRow />
      <DefaultVisibilityRow />
      <MemoriesRow />
    </ListGroup>
  );
}
