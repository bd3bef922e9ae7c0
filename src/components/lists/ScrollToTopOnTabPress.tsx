import { NavigationRouteContext, useScrollToTop } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';

interface ScrollToTopProps {
  scrollRef: Parameters<typeof useScrollToTop>[0];
}

/** Scrolls a list to the top when the active tab is pressed. Renders nothing. */
export function ScrollToTopOnTabPress({ scrollRef }: ScrollToTopProps): ReactElement | null {
  // useScrollToTop throws outside a route, for example in the crash screen or a sheet.
  const isInsideRoute = useContext(NavigationRouteContext) !== undefined;
  return isInsideRoute ? <TabPressListener scrollRef={scrollRef} /> : null;
}

function TabPressListener({ scrollRef }: ScrollToTopProps): null {
  useScrollToTop(scrollRef);
  return null;
}
