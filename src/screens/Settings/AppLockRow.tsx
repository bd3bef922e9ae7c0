import type { ReactElement } from 'react';

import { SwitchRow } from '../../components/forms/SwitchRow';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../platform/ServicesProvider';
import { appLockToggled, appUnlocked, selectIsAppLockEnabled } from '../../store/appLockSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function AppLockRow(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { deviceAuthentication, systemSettings } = useServices();

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Set up a screen lock first',
      message:
        "App lock uses your phone's passcode, face or fingerprint. Add one in your phone's settings, then come back.",
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) {
      await systemSettings.open();
    }
  }

  /** Authenticates first, so that nobody turns on a lock that they cannot open. */
  async function enableLock(): Promise<void> {
    const result = await deviceAuthentication.authenticate('Turn on App lock');
    if (result === 'authenticated') {
      dispatch(appUnlocked());
      dispatch(appLockToggled(true));
    } else if (result === 'unavailable') {
      await offerSystemSettings();
    } else if (result === 'failed') {
      showToast("Your phone couldn't confirm it's you. Try again.", 'error');
    }
  }

  return (
    <SwitchRow
      icon="fingerprint"
      title="App lock"
      subtitle="Face, fingerprint or passcode."
      value={useAppSelector(selectIsAppLockEnabled)}
      onChange={isEnabled => (isEnabled ? enableLock() : dispatch(appLockToggled(false)))}
    />
  );
}
