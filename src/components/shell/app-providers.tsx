import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { Icon, type IconName } from '@/components/ui/icon';
import { AppContext } from '@/hooks/use-app-context';
import { useAppStore } from '@/hooks/use-app-store';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/create-stores';
import { APP_THEMES } from '@/theme/app-theme';

/** Paper draws its icons with the app's family, so that no icon font ships. */
const PAPER_SETTINGS = {
  icon: ({ name, color = '', size }: { name: string; color?: string; size: number }) => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
};

function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppStore('settings', (state) => state.settings.appearance);
  const theme = APP_THEMES[appearance === 'system' ? systemScheme : appearance];
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}

/** Creates the stores from `services`, launches the app and provides both. */
export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  useEffect(() => {
    const { launchApp, stopApp } = context.stores.launch.getState();
    void launchApp();
    return stopApp;
  }, [context]);

  return (
    <AppContext value={context}>
      <GestureHandlerRootView style={styles.root}>
        <KeyboardProvider>
          <AppThemeProvider>{children}</AppThemeProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
