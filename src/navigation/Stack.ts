import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RouteParamList } from './routes';

export const Stack = createNativeStackNavigator<RouteParamList>();

/** Screens draw their own TabHeader or StackHeader. */
export const NO_HEADER = { headerShown: false };
