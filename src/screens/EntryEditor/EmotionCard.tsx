import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmotionPicker } from '../../components/journal/EmotionPicker';
import type { Emotion } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { EMOTION_LABELS } from '../../utils/emotions';
import type { EntryForm } from './useEntryForm';

interface EmotionCardProps extends Pick<EntryForm, 'updateContent'> {
  emotion?: Emotion;
}

export const EmotionCard = memo(function EmotionCard({
  emotion,
  updateContent,
}: EmotionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="tonal" style={styles.card}>
      <View style={styles.header}>
        <AppText weight="bold">Mood</AppText>
        <AppText weight={emotion ? 'bold' : 'medium'} color={emotion ? 'primaryText' : 'textMuted'}>
          {emotion ? EMOTION_LABELS[emotion] : 'Optional'}
        </AppText>
      </View>
      <EmotionPicker
        value={emotion}
        onChange={newEmotion => updateContent(() => ({ emotion: newEmotion }))}
      />
    </Card>
  );
});

const useStyles = createStyles(({ radius, spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
  header: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.xs },
}));
