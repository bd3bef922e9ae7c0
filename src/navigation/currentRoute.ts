import { AppState } from 'react-native';

import { navigationRef } from './navigationRef';
import type { RouteName } from './routes';

/** The current route may have params in addition to `params`. */
export function isCurrentRoute(name: RouteName, params: object = {}): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const currentParams: Record<string, unknown> = { ...route?.params };
  return (
    route?.name === name &&
    Object.entries(params).every(([key, value]) => currentParams[key] === value)
  );
}

export function isChatOpen(chatId: string): boolean {
  return AppState.currentState === 'active' && isCurrentRoute('Chat', { chatId });
}
