import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { TAB_ROLE } from '@/components/ui/tab-role';
import { useAppTheme } from '@/hooks/use-app-theme';
import { OPACITY } from '@/theme/colors';
import { SIZE, SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

const TABS: {
  routeName: string;
  href: '/' | '/history' | '/settings';
  label: string;
  icon: IconName;
}[] = [
  { routeName: 'index', href: '/', label: 'Write', icon: 'feather' },
  { routeName: 'history', href: '/history', label: 'History', icon: 'history' },
  { routeName: 'settings', href: '/settings', label: 'Settings', icon: 'settings' },
];

export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useAppTheme();
  const router = useRouter();
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, href, label, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? colors.primary : colors.onSurfaceVariant;
          return (
            <Pressable
              key={routeName}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isActive}
              onPress={() => {
                Keyboard.dismiss();
                router.navigate(href);
              }}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <Icon name={icon} color={color} weight={isActive ? 'duotone' : 'light'} />
              <AppText
                variant={isActive ? 'captionStrong' : 'caption'}
                color={color}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
  },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm },
  pressed: { opacity: OPACITY.pressed },
});
