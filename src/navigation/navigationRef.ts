import { createNavigationContainerRef } from '@react-navigation/native';

import type { RouteParamList } from './routes';

/** For navigating from outside a screen, for example on a notification tap. */
export const navigationRef = createNavigationContainerRef<RouteParamList>();
