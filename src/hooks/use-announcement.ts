import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppStore } from './use-app-store';

/** Has the screen reader speak each new `message` once, when its screen is in view and unlocked. */
export function useAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();
  const isLocked = useAppStore('lock', (state) => state.isLocked);
  const lastMessage = useRef<string | null>(null);

  useEffect(() => {
    if (!isFocused || isLocked || message === lastMessage.current) return;
    lastMessage.current = message;
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [isFocused, isLocked, message]);
}
