import type { ReactElement } from 'react';

import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../lists/ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing' | 'value'> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name="radiobox-marked" color="primaryText" />
  ) : (
    <Icon name="radiobox-blank" color="outline" />
  );
  return <ListRow {...rowProps} role="radio" aria-checked={isSelected} trailing={indicator} />;
}
