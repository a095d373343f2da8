import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` whenever it changes. `role="alert"` is silent on phones,
 * and iOS has no live regions. For text that holds the user's words, use `useAnnouncement`.
 */
export function useAlertAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
