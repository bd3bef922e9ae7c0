import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useContentPadding } from '../hooks/useContentPadding';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { createStyles } from '../theme/createStyles';
import { ScrollToTopOnTabPress } from './lists/ScrollToTopOnTabPress';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
}

/** A column of cards with the screen margins. */
export function ScreenScrollView({
  ref,
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const styles = useStyles();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scrollViewRef.current!);
  return (
    <>
      <ScrollToTopOnTabPress scrollRef={scrollViewRef} />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, padding, contentContainerStyle]}
        {...scrollViewProps}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { flexGrow: 1, gap: spacing.md } }));
