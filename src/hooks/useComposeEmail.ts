import { Linking } from 'react-native';

import { useServices } from '../platform/ServicesProvider';
import { useToast } from './useToast';

/** Returns a function that opens a new email, or copies `address` on a phone without a mail app. */
export function useComposeEmail(): (address: string) => Promise<void> {
  const showToast = useToast();
  const { clipboard } = useServices();
  return address =>
    Linking.openURL(`mailto:${address}`).catch(() => {
      clipboard.copyText(address);
      showToast(`Copied our address: ${address}`, 'info');
    });
}
