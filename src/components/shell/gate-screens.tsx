import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { HelpScreen } from '@/components/crisis/help-screen';
import { Button } from '@/components/ui/button';
import { MessageView } from '@/components/ui/message-view';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useBackHandler } from '@/hooks/use-back-handler';

interface GateScreenProps extends Omit<ComponentProps<typeof MessageView>, 'children'> {
  testID: string;
  action: { label: string; onPress: () => void };
}

/** Renders outside the navigator, so it shows crisis help in place instead of by route. */
function GateScreen({ testID, action, ...message }: GateScreenProps): ReactNode {
  const { accents } = useAppTheme();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  useBackHandler(() => (isHelpOpen ? setIsHelpOpen(false) : BackHandler.exitApp()));

  const footer = (
    <>
      <Button {...action} />
      <Button
        label="Get help now"
        icon="help"
        variant="text"
        color={accents.teal}
        onPress={() => setIsHelpOpen(true)}
      />
    </>
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      {isHelpOpen ? (
        <HelpScreen onBack={() => setIsHelpOpen(false)} />
      ) : (
        <Screen testID={testID}>
          <ScreenBody footer={footer}>
            <MessageView {...message} />
          </ScreenBody>
        </Screen>
      )}
    </View>
  );
}

export function LockScreen(): ReactNode {
  const unlockApp = useAppStore('lock', (state) => state.unlockApp);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <GateScreen
      testID="lock-screen"
      icon="lock"
      title="Otherwise is locked"
      description="Unlock it the way you unlock this phone."
      action={{ label: 'Unlock', onPress: () => void unlockApp() }}
    />
  );
}

export function SettingsErrorScreen(): ReactNode {
  const launchApp = useAppStore('launch', (state) => state.launchApp);
  return (
    <GateScreen
      testID="settings-error-screen"
      icon="warning"
      title="Your settings could not be read"
      description="Nothing has been changed or deleted. Try again, and if that does not help, restart your phone."
      action={{ label: 'Try again', onPress: () => void launchApp() }}
    />
  );
}

/** Shows nothing of the error, whose message could quote the user's text. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <GateScreen
      testID="crash-screen"
      icon="warning"
      title="Something went wrong"
      description="Otherwise lost its place. Anything that was saved is still on this phone."
      action={{ label: 'Try again', onPress: () => void retry() }}
    />
  );
}
