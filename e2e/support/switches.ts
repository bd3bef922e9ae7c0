import type { Page } from '@playwright/test';

import { getSwitchKey, type SwitchName } from '../../dev/standIns/previewSwitches';

/** Sets a device condition as the preview's panel does. It persists across `page.reload()`. */
export async function setDeviceSwitch(page: Page, name: SwitchName, isOn: boolean): Promise<void> {
  await page.evaluate(
    change => {
      if (change.newValue === null) {
        localStorage.removeItem(change.key);
      } else {
        localStorage.setItem(change.key, change.newValue);
      }
      window.dispatchEvent(new StorageEvent('storage', change));
    },
    { key: getSwitchKey(name), newValue: isOn ? 'on' : null },
  );
}

/** Airplane mode. Unlike with `context.setOffline`, `page.reload()` still restarts the app. */
export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return setDeviceSwitch(page, 'offline', isOffline);
}
