import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { getMediaKey, type EntryMedia } from '../../services/sync/draft';

export interface MediaPagerHandle {
  scrollToIndex(index: number): void;
}

interface MediaPagerProps {
  ref?: Ref<MediaPagerHandle>;
  media: readonly EntryMedia[];
  currentIndex: number;
  isScrollEnabled?: boolean;
  onIndexChange(index: number): void;
  renderPage(item: EntryMedia, index: number): ReactNode;
}

/** Fills its parent with one horizontal page per element of `media`. */
export function MediaPager({
  ref,
  media,
  currentIndex,
  isScrollEnabled = true,
  onIndexChange,
  renderPage,
}: MediaPagerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(0);

  function scrollToIndex(index: number): void {
    scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated: false });
    onIndexChange(index);
  }
  useImperativeHandle(ref, () => ({ scrollToIndex }));

  function handleScroll({ contentOffset, layoutMeasurement: { width } }: NativeScrollEvent): void {
    if (width > 0) {
      onIndexChange(clamp(Math.round(contentOffset.x / width), 0, media.length - 1));
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="media-pager"
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled && media.length > 1}
      scrollEventThrottle={32}
      showsHorizontalScrollIndicator={false}
      onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={() => scrollToIndex(currentIndex)}
      onScroll={event => handleScroll(event.nativeEvent)}
    >
      {media.map((item, index) => (
        <View key={getMediaKey(item)} style={[styles.page, { width: pageWidth }]}>
          {renderPage(item, index)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, overflow: 'hidden' } });
