import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/hooks/use-app-theme';
import { RADIUS, SIZE } from '@/theme/sizes';

import { Icon, type IconName } from './icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  /** Makes the button a toggle, whose icon is filled while it is checked. */
  isChecked?: boolean;
}

export function IconButton({ icon, label, onPress, color, isChecked }: IconButtonProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      borderless
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={color ?? colors.onSurface} weight={isChecked ? 'fill' : 'light'} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
