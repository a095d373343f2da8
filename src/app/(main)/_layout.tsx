import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsPro } from '@/hooks/use-app-store';
import { useScreenOptions } from '@/hooks/use-screen-options';

/** A deep link opens above the tabs, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  const options = useScreenOptions();
  const isPro = useIsPro();
  return (
    <Stack screenOptions={options.push}>
      <Stack.Screen name="(tabs)" options={options.fade} />
      <Stack.Screen name="reader" options={options.overlay} />
      <Stack.Screen name="submission/[id]" options={options.overlay} />
      <Stack.Screen name="store" options={options.overlay} />
      <Stack.Screen name="crisis" options={options.fade} />
      <Stack.Protected guard={isPro}>
        <Stack.Screen name="personas" />
      </Stack.Protected>
    </Stack>
  );
}
