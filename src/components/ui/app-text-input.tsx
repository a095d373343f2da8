import type { ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAppTheme } from '@/hooks/use-app-theme';
import { applyOpacity, OPACITY } from '@/theme/colors';

/** A themed input that stays out of autofill. Its container draws the focus border. */
export function AppTextInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const { primary, onSurface, onSurfaceVariant } = useAppTheme().colors;
  return (
    <TextInput
      placeholderTextColor={onSurfaceVariant}
      cursorColor={primary}
      selectionHandleColor={primary}
      // iOS draws the caret in this colour and lightens the highlight itself.
      selectionColor={Platform.OS === 'ios' ? primary : applyOpacity(primary, OPACITY.border)}
      autoComplete="off"
      importantForAutofill="no"
      style={[styles.input, { color: onSurface }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { outlineWidth: 0, outlineStyle: 'solid' },
});
