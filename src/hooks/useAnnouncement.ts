import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` on both platforms; `aria-live` works only on Android. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
