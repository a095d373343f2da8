import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/hooks/use-app-context';
import { useAppStore, useIsPro } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { isDeviceSupported } from '@/lib/device-support';

/** The routes and their guards. None is a native modal, which would cover Paper's portals. */
export function RootStack(): ReactNode {
  const { dark, colors } = useAppTheme();
  const isSupported = isDeviceSupported(useServices().device.totalMemoryBytes);
  const isOnboarded = useAppStore('settings', (state) => state.settings.disclaimerAccepted);
  const isPro = useIsPro();
  const isMotionReduced = useReducedMotion();

  const supportedHomeRoute = isOnboarded ? '(tabs)' : 'onboarding';
  const homeRoute = { name: isSupported ? supportedHomeRoute : 'unsupported' };

  const baseTheme = dark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.background,
      card: colors.surface,
      primary: colors.primary,
    },
  };
  const fadeOptions = { animation: 'fade' } as const;
  // iOS goes back from the screen's edge only, so that a slanted swipe on a card does not close it.
  const overlayOptions = {
    animation: isMotionReduced ? 'fade' : 'fade_from_bottom',
    fullScreenGestureEnabled: false,
  } as const;

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Protected guard={!isSupported} redirectTo={homeRoute}>
          <Stack.Screen name="unsupported" />
        </Stack.Protected>
        <Stack.Protected guard={isSupported && !isOnboarded} redirectTo={homeRoute}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={isSupported && isOnboarded} redirectTo={homeRoute}>
          <Stack.Screen name="(tabs)" options={fadeOptions} />
          <Stack.Screen name="reader" options={overlayOptions} />
          <Stack.Screen name="submission/[id]" options={overlayOptions} />
          <Stack.Screen name="crisis" options={fadeOptions} />
          <Stack.Screen name="store" options={overlayOptions} />
          <Stack.Screen name="appearance" />
          <Stack.Screen name="privacy" />
          <Stack.Screen name="terms" />
          <Stack.Screen name="about" />
          <Stack.Protected guard={isPro} redirectTo={homeRoute}>
            <Stack.Screen name="personas" />
          </Stack.Protected>
        </Stack.Protected>
        <Stack.Screen name="help" />
      </Stack>
    </ThemeProvider>
  );
}
