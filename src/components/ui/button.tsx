import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/hooks/use-app-theme';
import { applyOpacity, OPACITY } from '@/theme/colors';
import { ICON_SIZE, SIZE, SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  /** Defaults to the primary colour. */
  color?: string;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  color,
  isSmall,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const baseColor = color ?? colors.primary;
  const isFilled = variant === 'filled';
  const enabledContentColor = isFilled ? colors.onPrimary : baseColor;
  const contentColor = isDisabled ? colors.onSurfaceDisabled : enabledContentColor;
  const frameColor = isDisabled ? colors.surfaceDisabled : baseColor;
  const iconSize = isSmall ? ICON_SIZE.small : ICON_SIZE.medium;

  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      borderless
      disabled={isDisabled || isBusy}
      onPress={onPress}
      rippleColor={applyOpacity(enabledContentColor, OPACITY.divider)}
      style={[
        styles.button,
        isFilled && { backgroundColor: frameColor },
        variant === 'outlined' && { borderColor: frameColor, borderWidth: 1 },
        style,
      ]}
    >
      <View
        style={[
          styles.content,
          isSmall && styles.smallContent,
          variant === 'text' && styles.textContent,
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={contentColor} size={iconSize} />}
        {icon && !isBusy && (
          <Icon name={icon} color={contentColor} size={iconSize} weight="regular" />
        )}
        <AppText
          variant={isSmall ? 'label' : 'button'}
          color={contentColor}
          isCentered
          {...(isSmall && { maxFontSizeMultiplier: LIMITED_FONT_SCALE })}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: SIZE.primaryButton / 2, maxWidth: '100%' },
  content: {
    minHeight: SIZE.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  smallContent: { minHeight: SIZE.touchTarget },
  textContent: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
