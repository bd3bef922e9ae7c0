import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CardHeader } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { EmotionChip } from '../../components/journal/EmotionChip';
import { ItemList } from '../../components/journal/ItemList';
import { MediaThumbnailRow } from '../../components/journal/MediaThumbnail';
import { VisibilityLabel } from '../../components/journal/VisibilityLabel';
import { PillButton } from '../../components/Pill';
import { Banner } from '../../components/states/Banner';
import type { EntryContent } from '../../services/sync/draft';
import { createStyles } from '../../theme/createStyles';

interface VersionCardProps {
  icon: IconName;
  title: string;
  content: EntryContent;
  /** How many of this version's photos and videos the other device has deleted. */
  deletedMediaCount?: number;
  action: ComponentProps<typeof PillButton>;
}

export function VersionCard({
  icon,
  title,
  content,
  deletedMediaCount = 0,
  action,
}: VersionCardProps): ReactElement {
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
      {deletedMediaCount > 0 && (
        <Banner
          variant="inset"
          icon="image-off-outline"
          message={
            deletedMediaCount === 1
              ? 'One photo or video was deleted on the other device.'
              : `${deletedMediaCount} photos or videos were deleted on the other device.`
          }
        />
      )}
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
