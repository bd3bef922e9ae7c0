import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { MediaPager, type MediaPagerHandle } from '../../components/media/MediaPager';
import { PageDots } from '../../components/media/PageDots';
import { StackHeader } from '../../components/StackHeader';
import type { RouteParamList, ScreenProps } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { formatMediaLabel } from '../../utils/mediaLabels';
import { DragToClose } from './DragToClose';
import { FullSizeMedia } from './FullSizeMedia';
import { usePlayableMedia } from './usePlayableMedia';
import { VideoPoster } from './VideoPoster';

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactElement {
  const media = usePlayableMedia(route.params.media);
  return (
    <ThemeProvider preference="dark">
      <MediaViewer media={media} initialIndex={route.params.initialIndex} />
    </ThemeProvider>
  );
}

function MediaViewer({ media, initialIndex }: RouteParamList['MediaViewer']): ReactElement {
  const styles = useStyles();
  const pagerRef = useRef<MediaPagerHandle>(null);
  // The tapped video plays at once; a video reached by paging waits for a tap.
  const [page, setPage] = useState({ index: initialIndex, isPlaying: true, isZoomed: false });

  function handleIndexChange(index: number): void {
    if (index !== page.index) {
      setPage({ index, isPlaying: false, isZoomed: false });
    }
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StackHeader title={formatMediaLabel(media, page.index)} backVariant="close" />
      <DragToClose isEnabled={!page.isZoomed}>
        <MediaPager
          ref={pagerRef}
          media={media}
          currentIndex={page.index}
          isScrollEnabled={!page.isZoomed}
          onIndexChange={handleIndexChange}
          renderPage={(item, index) =>
            item.kind === 'photo' || (index === page.index && page.isPlaying) ? (
              <FullSizeMedia
                media={item}
                label={formatMediaLabel(media, index)}
                isZoomed={index === page.index && page.isZoomed}
                onZoomChange={isZoomed => setPage(current => ({ ...current, isZoomed }))}
              />
            ) : (
              <VideoPoster media={item} onPlay={() => setPage({ ...page, isPlaying: true })} />
            )
          }
        />
      </DragToClose>
      <View style={styles.footer}>
        {media.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label="Previous"
              disabled={page.index === 0}
              onPress={() => pagerRef.current?.scrollToIndex(page.index - 1)}
            />
            <PageDots pageCount={media.length} currentIndex={page.index} />
            <IconButton
              icon="chevron-right"
              label="Next"
              disabled={page.index === media.length - 1}
              onPress={() => pagerRef.current?.scrollToIndex(page.index + 1)}
            />
          </>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  // As high as the header even when empty, which centers the media on the screen.
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: 60,
    paddingHorizontal: spacing.lg,
  },
}));
