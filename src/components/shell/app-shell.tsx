import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { InertView } from '@/components/ui/inert-view';
import { ModalHost } from '@/components/ui/modal-portal';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useSystemEffects } from '@/hooks/use-system-effects';
import { FONT_ASSETS } from '@/theme/fonts';

import { LockScreen, SettingsErrorScreen } from './gate-screens';
import { ToastHost } from './toast-host';

/** Holds the splash screen until fonts and settings are loaded, then shows `children` or a gate. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const theme = useAppTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const launchStatus = useAppStore('launch', (state) => state.status);
  const isLocked = useAppStore('lock', (state) => state.isLocked);
  const isReady = (areFontsLoaded || fontError !== null) && launchStatus !== 'loading';
  useSystemEffects();
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  const barContentStyle = theme.dark ? 'light' : 'dark';
  return (
    <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {launchStatus === 'failed' ? (
        <SettingsErrorScreen />
      ) : (
        // The navigator stays mounted under the lock, so that unlocking returns to the same card.
        <InertView isInert={isLocked} style={isLocked && styles.hidden}>
          <ModalHost>{children}</ModalHost>
        </InertView>
      )}
      {isLocked && <LockScreen />}
      <ToastHost />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
