import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { selectIsGenerating } from '@/stores/submission-store';

import { useServices } from './use-app-context';
import { useAppStore } from './use-app-store';
import { useAppTheme } from './use-app-theme';

/** Keeps the system's colours, screen protection and wake lock in step with the stores. */
export function useSystemEffects(): void {
  const { device, screenPrivacy } = useServices();
  const { background } = useAppTheme().colors;
  const appearance = useAppStore('settings', (state) => state.settings.appearance);
  const isAppLockEnabled = useAppStore('settings', (state) => state.settings.isAppLockEnabled);
  const isGenerating = useAppStore('submission', selectIsGenerating);
  const hasModelFailed = useAppStore('model', (state) => state.status === 'failed');
  const shouldKeepAwake = isGenerating && !hasModelFailed;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  useEffect(() => {
    device.setColorScheme(appearance === 'system' ? null : appearance);
  }, [device, appearance]);

  useEffect(() => {
    void screenPrivacy.protectScreen(isAppLockEnabled);
  }, [screenPrivacy, isAppLockEnabled]);

  useEffect(() => {
    if (!shouldKeepAwake) return undefined;
    void device.setKeepAwake(true);
    return () => void device.setKeepAwake(false);
  }, [device, shouldKeepAwake]);
}
