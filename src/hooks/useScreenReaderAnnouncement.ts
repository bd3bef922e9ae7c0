import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `message`. iOS has no live regions, and Android's `Text` ignores `aria-live`. */
export function useScreenReaderAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
