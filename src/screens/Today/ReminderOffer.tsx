import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectWrittenDates } from '../../store/journal/journalCache';
import { reminderToggled, selectReminderStatus } from '../../store/reminder/reminderSlice';
import { enableReminder } from '../../store/reminder/reminderThunks';
import { createStyles } from '../../theme/createStyles';

/** Shown from the first entry until the user answers it. */
export function ReminderOffer(): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasEntry = useAppSelector(state => selectWrittenDates(state).size > 0);
  const status = useAppSelector(selectReminderStatus);
  if (!hasEntry || status !== 'undecided') {
    return null;
  }

  function acceptOffer(): void {
    void dispatch(enableReminder());
    navigation.navigate('Reminder');
  }

  return (
    <Card>
      <CardHeader icon="bell-ring-outline" title="Make it a habit" />
      <AppText color="textMuted">One nudge a day, at a time you choose.</AppText>
      <View style={styles.buttons}>
        <Button
          label="Not now"
          variant="secondary"
          size="small"
          style={styles.button}
          onPress={() => dispatch(reminderToggled(false))}
        />
        <Button label="Remind me" size="small" style={styles.button} onPress={acceptOffer} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
}));
