import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconLabel } from '../../components/IconLabel';
import { createStyles } from '../../theme/createStyles';

interface PromptCardProps {
  prompt: string;
  /** Adds an edit button. */
  onEdit?: () => void;
}

export function PromptCard({ prompt, onEdit }: PromptCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="tonal" style={styles.card}>
      <View style={styles.texts}>
        <IconLabel icon="pin" label="Pinned prompt" color="primaryText" />
        <AppText variant="cardTitle">{prompt}</AppText>
      </View>
      {onEdit && (
        <IconButton
          icon="pencil-outline"
          label="Edit prompt"
          color="primaryText"
          onPress={onEdit}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.card },
  texts: { flex: 1, gap: spacing.xs },
}));
