import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads each new `message` to VoiceOver, because `aria-live` works on Android only. */
export function useIosAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
