import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useAppTheme } from '@/hooks/use-app-theme';
import { applyOpacity, OPACITY } from '@/theme/colors';
import { ICON_SIZE, RADIUS, SIZE, SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

export const HELP_PROMPT_LABEL = 'Talk to someone now';

/** A quiet row that leads to help and blocks nothing. */
export function HelpPrompt(): ReactNode {
  const router = useRouter();
  const { teal } = useAppTheme().accents;

  function openHelp(): void {
    Keyboard.dismiss();
    router.navigate('/help');
  }

  return (
    <TouchableRipple
      role="button"
      aria-label={HELP_PROMPT_LABEL}

      borderless
      onPress={openHelp}
      style={[styles.prompt, { backgroundColor: applyOpacity(teal, OPACITY.tint) }]}
    >
      <View style={styles.row}>
        <Icon name="handHeart" color={teal} size={ICON_SIZE.medium} weight="regular" />
        <AppText
          variant="label"
          color={teal}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.label}
        >
          {HELP_PROMPT_LABEL}
        </AppText>
        <Icon name="chevron" color={teal} size={ICON_SIZE.small} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  prompt: { borderRadius: RADIUS.card },
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
});
