import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ItemList } from '../../components/journal/ItemList';
import { MediaThumbnailRow } from '../../components/journal/MediaThumbnail';
import { Touchable } from '../../components/Touchable';
import { useOwnEntry } from '../../hooks/useOwnEntry';
import { useAppSelector } from '../../store/hooks';
import { selectWrittenDates } from '../../store/journal/journalCache';
import { selectAreMemoriesEnabled } from '../../store/settingsSlice';
import { createStyles } from '../../theme/createStyles';
import { formatDayTitle, type LocalDate } from '../../utils/dates';
import { findMemory, type Memory } from './findMemory';

/** Renders nothing until a past entry is available, since Today is complete without one. */
export function MemoryCard({ today }: { today: LocalDate }): ReactElement | null {
  const isEnabled = useAppSelector(selectAreMemoriesEnabled);
  const memory = findMemory(useAppSelector(selectWrittenDates), today);
  return isEnabled && memory ? <MemoryEntry {...memory} today={today} /> : null;
}

function MemoryEntry({ title, date, today }: Memory & { today: LocalDate }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const content = useOwnEntry(date).currentData?.savedVersion?.content;
  if (content === undefined) {
    return null;
  }
  return (
    <Touchable
      accessibilityHint="Opens this entry"
      onPress={() => navigation.navigate('Calendar', { date })}
    >
      <Card>
        <View style={styles.header}>
          <IconCircle icon="history" size={40} />
          <View style={styles.titles}>
            <AppText variant="cardTitle">{title}</AppText>
            <AppText variant="metadata" color="textSubtle">
              {formatDayTitle(date, today)}
            </AppText>
          </View>
          <Icon name="chevron-right" size={20} color="textSubtle" />
        </View>
        <ItemList items={content.items} numberOfLines={3} />
        <MediaThumbnailRow media={content.media} />
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
}));
