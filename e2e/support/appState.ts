import type { Page } from '@playwright/test';

/** react-native-web derives `AppState` from the document's visibility. */
export async function setAppState(page: Page, appState: 'active' | 'background'): Promise<void> {
  await page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    appState === 'active' ? 'visible' : 'hidden',
  );
}
