import type { ReactElement } from 'react';

import { ChoiceRow, type ChoiceOption } from '../../components/forms/ChoiceRow';
import type { Weekday } from '../../platform/locale';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { firstDayOfWeekChanged, selectFirstDayOfWeekOverride } from '../../store/settingsSlice';

const FIRST_DAY_OPTIONS: ChoiceOption<Weekday | null>[] = [
  { value: null, label: 'Automatic', description: "Follows your phone's region." },
  { value: 6, label: 'Saturday' },
  { value: 0, label: 'Sunday' },
  { value: 1, label: 'Monday' },
];

export function FirstDayOfWeekRow(): ReactElement {
  const dispatch = useAppDispatch();
  const override = useAppSelector(selectFirstDayOfWeekOverride);
  return (
    <ChoiceRow
      icon="calendar-week-begin-outline"
      title="Week starts on"
      options={FIRST_DAY_OPTIONS}
      value={override}
      onChange={value => dispatch(firstDayOfWeekChanged(value))}
    />
  );
}
