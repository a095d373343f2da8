import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/use-app-theme';
import { useGoBack } from '@/hooks/use-go-back';
import { SIZE, SPACING } from '@/theme/sizes';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface HeaderBarProps {
  title?: string;
  exit?: { kind: 'back' | 'close'; onPress: () => void };
  children?: ReactNode;
}

/** A header that needs no router, for screens outside the navigator. */
export function HeaderBar({ title, exit, children }: HeaderBarProps): ReactNode {
  return (
    <View style={[styles.bar, !exit && styles.barWithoutExit]}>
      {exit && (
        <IconButton
          icon={exit.kind}
          label={exit.kind === 'back' ? 'Back' : 'Close'}
          onPress={exit.onPress}
        />
      )}
      {title !== undefined && (
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

interface ScreenHeaderProps {
  title?: string;
  exit?: 'back' | 'close';
  children?: ReactNode;
}

/** The header of a route. It keeps crisis help one tap away. */
export function ScreenHeader({ title, exit, children }: ScreenHeaderProps): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const { colors } = useAppTheme();
  return (
    <HeaderBar title={title} exit={exit && { kind: exit, onPress: goBack }}>
      {children}
      <IconButton
        icon="help"
        label="Get help now"
        color={colors.onSurfaceVariant}
        onPress={() => router.navigate('/help')}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  barWithoutExit: { paddingLeft: SPACING.lg + SPACING.xs },
  title: { flex: 1 },
});
