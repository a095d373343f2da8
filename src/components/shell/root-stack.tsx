import { DarkTheme, DefaultTheme, Stack, ThemeProvider, useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/hooks/use-app-context';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useScreenOptions } from '@/hooks/use-screen-options';
import { isDeviceSupported } from '@/lib/device-support';

const HOME_ROUTES = ['unsupported', 'onboarding', '(main)'] as const;

function useHomeRoute(): (typeof HOME_ROUTES)[number] {
  const { device } = useServices();
  const isOnboarded = useAppStore('settings', (state) => state.settings.disclaimerAccepted);
  if (!isDeviceSupported(device.totalMemoryBytes)) return 'unsupported';
  return isOnboarded ? '(main)' : 'onboarding';
}

/** Exactly one of `HOME_ROUTES` is reachable at a time. Help always is. */
export function RootStack(): ReactNode {
  const { dark, colors } = useAppTheme();
  const options = useScreenOptions();
  const homeRoute = useHomeRoute();
  const router = useRouter();
  // A new screen renders in interruptible slices, so that streaming and touches are not held up.
  useEffect(() => router.setTransitionMode('always'), [router]);
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.background };

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack screenOptions={options.push}>
        {HOME_ROUTES.map((name) => (
          <Stack.Protected key={name} guard={name === homeRoute} redirectTo={{ name: homeRoute }}>
            <Stack.Screen name={name} options={options.fade} />
          </Stack.Protected>
        ))}
        <Stack.Screen name="help" />
      </Stack>
    </ThemeProvider>
  );
}
