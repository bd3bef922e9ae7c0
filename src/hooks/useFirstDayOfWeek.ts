import type { Weekday } from '../platform/locale';
import { useServices } from '../platform/ServicesProvider';
import { useAppSelector } from '../store/hooks';
import { selectFirstDayOfWeekOverride } from '../store/settingsSlice';

export function useFirstDayOfWeek(): Weekday {
  const { locale } = useServices();
  return useAppSelector(selectFirstDayOfWeekOverride) ?? locale.getFirstDayOfWeek();
}
