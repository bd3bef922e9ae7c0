import type { ReactElement } from 'react';

import { SwitchRow } from '../../components/forms/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { memoriesToggled, selectAreMemoriesEnabled } from '../../store/settingsSlice';

export function MemoriesRow(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <SwitchRow
      icon="history"
      title="Memories"
      subtitle="Show a past entry on Today."
      value={useAppSelector(selectAreMemoriesEnabled)}
      onChange={isEnabled => dispatch(memoriesToggled(isEnabled))}
    />
  );
}
