import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { getMediaKey, type EntryMedia } from '../../services/sync/draft';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { formatDuration, formatMediaLabel } from '../../utils/mediaLabels';
import { AppText } from '../AppText';
import { MediaThumbnail } from '../journal/MediaThumbnail';
import { Touchable } from '../Touchable';
import { MediaPager } from './MediaPager';
import { PageDots } from './PageDots';

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 16 / 9;

interface MediaCarouselProps {
  media: EntryMedia[];
}

/** Pages through thumbnails, each of which opens the viewer. Renders nothing for empty `media`. */
export function MediaCarousel({ media }: MediaCarouselProps): ReactElement | null {
  // The key returns a recycled list cell to its first page.
  return media.length > 0 ? <Carousel key={media.map(getMediaKey).join()} media={media} /> : null;
}

function Carousel({ media }: MediaCarouselProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);
  const aspectRatio = clamp(media[0].width / media[0].height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  return (
    <View testID="media-carousel" style={[styles.frame, { aspectRatio }]}>
      <MediaPager
        media={media}
        currentIndex={currentIndex}
        onIndexChange={setCurrentIndex}
        renderPage={(item, index) => (
          <Touchable
            aria-label={formatMediaLabel(media, index)}
            accessibilityHint="Opens in full screen"
            style={styles.page}
            onPress={() => navigation.navigate('MediaViewer', { media, initialIndex: index })}
          >
            <MediaThumbnail media={item} playIconSize={56} style={styles.page} />
            {item.kind === 'video' && item.durationSec !== undefined && (
              <Badge label={formatDuration(item.durationSec)} style={styles.duration} />
            )}
          </Touchable>
        )}
      />
      {media.length > 1 && (
        <>
          <Badge label={`${currentIndex + 1}/${media.length}`} style={styles.counter} />
          <PageDots pageCount={media.length} currentIndex={currentIndex} style={styles.dots} />
        </>
      )}
    </View>
  );
}

function Badge({ label, style }: { label: string; style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="caption"
        weight="bold"
        color="onScrim"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  frame: { width: '100%', overflow: 'hidden', borderRadius: radius.image },
  page: { flex: 1, borderRadius: 0 },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  counter: { right: spacing.sm },
  duration: { left: spacing.sm },
  dots: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
}));
