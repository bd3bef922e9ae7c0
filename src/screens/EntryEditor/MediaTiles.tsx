import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { MediaThumbnail } from '../../components/journal/MediaThumbnail';
import { Spinner } from '../../components/states/Spinner';
import { Touchable } from '../../components/Touchable';
import type { EntryMedia } from '../../services/sync/draft';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { formatMediaLabel } from '../../utils/mediaLabels';

const CAPTION_PROPS = {
  variant: 'caption',
  weight: 'bold',
  color: 'primaryText',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

interface AttachmentTileProps {
  media: EntryMedia[];
  index: number;
  isRefused: boolean;
  onRemove(): void;
}

export function AttachmentTile({
  media,
  index,
  isRefused,
  onRemove,
}: AttachmentTileProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const label = formatMediaLabel(media, index);
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`View ${label.toLowerCase()}`}
        onPress={() => navigation.navigate('MediaViewer', { media, initialIndex: index })}
      >
        <MediaThumbnail
          media={media[index]}
          playIconSize={26}
          style={[styles.tile, isRefused && styles.refused]}
        />
      </Touchable>
      <Touchable
        aria-label={`Remove ${label.toLowerCase()}`}
        style={styles.removeTarget}
        onPress={onRemove}
      >
        <View style={styles.removeCircle}>
          <Icon name="close" size={16} color="onScrim" />
        </View>
      </Touchable>
    </View>
  );
}

interface SourceTileProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

export function SourceTile({ label, icon, onPress }: SourceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Touchable aria-label={label} style={[styles.tile, styles.source]} onPress={onPress}>
        <Icon name={icon} color="primaryText" />
        <AppText {...CAPTION_PROPS}>{label}</AppText>
      </Touchable>
    </View>
  );
}

export function PendingTile(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <View style={[styles.tile, styles.pending]}>
        <Spinner />
        <AppText {...CAPTION_PROPS}>Adding…</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, minTouchSize, radius, spacing }) => ({
  cell: { width: '25%', padding: spacing.xs },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    aspectRatio: 1,
    borderRadius: radius.image,
  },
  source: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
  refused: { borderWidth: 3, borderColor: colors.error },
  pending: { backgroundColor: colors.primaryContainer },
  // It extends upward, so that a tap on the middle of a small tile still opens the viewer.
  removeTarget: {
    position: 'absolute',
    top: -spacing.xl,
    right: -spacing.xs,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    width: minTouchSize,
    height: minTouchSize,
    paddingRight: spacing.xs,
  },
  removeCircle: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
