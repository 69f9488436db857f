import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` whenever it changes. On phones, `role="alert"` alone announces nothing. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
