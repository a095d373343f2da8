import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/hooks/use-app-theme';
import { ICON_SIZE, SIZE, SPACING } from '@/theme/sizes';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { SwitchIndicator } from './switch-indicator';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

/** A pressable row of a `SectionCard`, with a divider above it. */
export function ListRow({
  title,
  description,
  icon,
  leading,
  role = 'button',
  isChecked,
  isBusy,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role={role}
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isChecked}
      aria-busy={isBusy}
      onPress={onPress}
    >
      <View style={[styles.row, { borderTopColor: colors.outlineVariant }]}>
        {leading ?? (icon && <Icon name={icon} color={colors.primary} />)}
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          {description !== undefined && (
            <AppText variant="caption" isMuted>
              {description}
            </AppText>
          )}
        </View>
        {role === 'switch' && <SwitchIndicator isOn={isChecked === true} />}
        {role === 'radio' && isChecked && (
          <Icon name="check" color={colors.primary} weight="regular" />
        )}
        {role === 'button' &&
          (isBusy ? (
            <ActivityIndicator aria-hidden size={ICON_SIZE.small} />
          ) : (
            <Icon name="chevron" color={colors.onSurfaceVariant} size={ICON_SIZE.small} />
          ))}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + SPACING.xxs,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
