import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../lists/ListRow';
import { Switch } from './Switch';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={<Switch isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}
