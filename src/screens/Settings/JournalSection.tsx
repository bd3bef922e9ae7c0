import type { ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { DefaultVisibilityRow } from './DefaultVisibilityRow';
import { FirstDayOfWeekRow } from './FirstDayOfWeekRow';
import { MemoriesRow } from './MemoriesRow';
import { ReminderRow } from './ReminderRow';

export function JournalSection(): ReactElement {
  return (
    <ListGroup title="Journal">
      <ReminderRow />
      <FirstDayOfWeekRow />
      <DefaultVisibilityRow />
      <MemoriesRow />
    </ListGroup>
  );
}
