import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CardHeader } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { EmotionChip } from '../../components/journal/EmotionChip';
import { ItemList } from '../../components/journal/ItemList';
import { MediaThumbnailRow } from '../../components/journal/MediaThumbnail';
import { VisibilityLabel } from '../../components/journal/VisibilityLabel';
import { PillButton } from '../../components/Pill';
import type { EntryContent } from '../../services/sync/draft';
import { createStyles } from '../../theme/createStyles';

interface VersionCardProps {
  icon: IconName;
  title: string;
  content: EntryContent;
  action: ComponentProps<typeof PillButton>;
}

export function VersionCard({ icon, title, content, action }: VersionCardProps): ReactElement {
  const styles = useStyles();
  const { emotion, items, media } = content;
  return (
    <Card>
      <CardHeader
        icon={icon}
        title={title}
        trailing={emotion && <EmotionChip emotion={emotion} />}
      />
      <ItemList items={items} />
      <MediaThumbnailRow media={media} />
      <View style={styles.footer}>
        <VisibilityLabel audience={content} />
        <PillButton {...action} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
