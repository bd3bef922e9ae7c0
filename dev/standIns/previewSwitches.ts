import type { Unsubscribe } from '../../src/platform/subscription';

/** Device conditions that a browser cannot otherwise be put in. They persist across reloads. */
export const SWITCH_LABELS = {
  offline: 'Offline',
  mediaDenied: 'Camera and photos denied',
  notificationsDenied: 'Notifications denied',
  noPasscode: 'No biometrics or passcode',
  authenticationCancelled: 'Unlock prompt is cancelled',
} as const;

export type SwitchName = keyof typeof SWITCH_LABELS;

/** A switch is on while this localStorage key exists. */
export function getSwitchKey(name: SwitchName): string {
  return `switch:${name}`;
}

export function isSwitchOn(name: SwitchName): boolean {
  return localStorage.getItem(getSwitchKey(name)) !== null;
}

export function setSwitch(name: SwitchName, isOn: boolean): void {
  if (isOn) {
    localStorage.setItem(getSwitchKey(name), 'on');
  } else {
    localStorage.removeItem(getSwitchKey(name));
  }
  // The browser sends this event only to the origin's other windows.
  window.dispatchEvent(new Event('storage'));
}

export function subscribeToSwitches(listener: () => void): Unsubscribe {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
