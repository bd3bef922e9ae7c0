import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { NotificationPermissionBanner } from '../../components/states/NotificationPermissionBanner';
import { useReminderTimeLabel } from '../../hooks/useReminderTimeLabel';
import { useServices } from '../../platform/ServicesProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  reminderTimeChanged,
  reminderToggled,
  selectReminderStatus,
  selectReminderTime,
} from '../../store/reminder/reminderSlice';
import { enableReminder } from '../../store/reminder/reminderThunks';
import { useTheme } from '../../theme/useTheme';
import { ReminderPreview } from './ReminderPreview';

export function ReminderScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { TimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const isOn = useAppSelector(selectReminderStatus) === 'on';
  const time = useAppSelector(selectReminderTime);
  const timeLabel = useReminderTimeLabel();

  const timePicker = (
    <TimePicker
      value={time}
      onChange={newTime => dispatch(reminderTimeChanged(newTime))}
      accessibilityLabel={`Reminder time, ${timeLabel}`}
      colorScheme={isDark ? 'dark' : 'light'}
      accentColor={colors.primaryText}
    >
      <Pill label={timeLabel} />
    </TimePicker>
  );

  return (
    <Screen>
      <StackHeader title="Daily reminder" />
      <ScreenScrollView>
        {isOn && <NotificationPermissionBanner consequence="Your reminder can't appear yet." />}
        <ReminderPreview timeLabel={isOn ? timeLabel : 'Off'} />
        <ListGroup>
          <SwitchRow
            icon="bell-ring-outline"
            title="Remind me to write"
            value={isOn}
            onChange={isEnabled =>
              isEnabled ? dispatch(enableReminder()) : dispatch(reminderToggled(false))
            }
          />
          {isOn && <ListRow icon="clock-outline" title="Time" trailing={timePicker} />}
        </ListGroup>
        <AppText variant="metadata" color="textSubtle" align="center">
          We stay quiet on days you've already written.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
