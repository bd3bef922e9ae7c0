import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/lists/ListRow';
import { useReminderTimeLabel } from '../../hooks/useReminderTimeLabel';
import { useAppSelector } from '../../store/hooks';
import { selectReminderStatus } from '../../store/reminder/reminderSlice';

export function ReminderRow(): ReactElement {
  const navigation = useNavigation();
  const timeLabel = useReminderTimeLabel();
  return (
    <ListRow
      icon="bell-ring-outline"
      title="Daily reminder"
      value={useAppSelector(selectReminderStatus) === 'on' ? timeLabel : 'Off'}
      onPress={() => navigation.navigate('Reminder')}
    />
  );
}
