import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmotionPicker } from '../../components/journal/EmotionPicker';
import { LogoMark } from '../../components/LogoMark';
import type { Emotion } from '../../services/api/generated';
import { listWrittenItems } from '../../services/sync/draft';
import { useAppSelector } from '../../store/hooks';
import { selectAutosave } from '../../store/journal/autosavesSlice';
import { createStyles } from '../../theme/createStyles';
import type { LocalDate } from '../../utils/dates';

/** Today's empty state. Choosing a mood opens the editor with that mood. */
export function WritingPanel({ date }: { date: LocalDate }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const writtenCount = useAppSelector(state => {
    const autosave = selectAutosave(state, date);
    return autosave && listWrittenItems(autosave.content.items).length;
  });
  const hasAutosave = writtenCount !== undefined;

  function openEditor(emotion?: Emotion): void {
    navigation.navigate('EntryEditor', { date, emotion });
  }

  return (
    <Card variant="tonal" style={styles.panel}>
      <View style={styles.introduction}>
        <LogoMark size={92} filledCount={writtenCount ?? 0} />
        <AppText role="heading" variant="tabTitle" align="center">
          Write your three gratitudes
        </AppText>
        <AppText color="textMuted" align="center">
          {hasAutosave ? 'What you started is still here.' : 'Small things count. How do you feel?'}
        </AppText>
      </View>
      {!hasAutosave && <EmotionPicker onChange={openEditor} />}
      <Button
        label={hasAutosave ? 'Continue writing' : 'Start writing'}
        icon="pencil-outline"
        onPress={openEditor}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panel: { padding: spacing.md },
  introduction: { alignItems: 'center', gap: 6, paddingTop: spacing.lg, paddingBottom: 6 },
}));
