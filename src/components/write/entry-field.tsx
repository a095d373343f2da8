import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '@/components/ui/app-text-input';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { RADIUS, SPACING } from '@/theme/sizes';
import { getMaxFontScale, TEXT_STYLES } from '@/theme/typography';

import { WordMeter } from './word-meter';

/** The draft's input and counter. It fills the free height and scrolls inside. */
export function EntryField({ minHeight }: { minHeight: number }): ReactNode {
  const { colors } = useAppTheme();
  const text = useAppStore('draft', (state) => state.text);
  const setText = useAppStore('draft', (state) => state.setText);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.field,
        {
          minHeight,
          backgroundColor: colors.surface,
          borderColor: isFocused ? colors.primary : colors.outline,
        },
      ]}
    >
      <View style={styles.inputArea}>
        <AppTextInput
          aria-label="Your thought"
          multiline
          value={text}
          onChangeText={setText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder="Say what happened, and the part you keep replaying…"
          maxFontSizeMultiplier={getMaxFontScale('entry')}
          style={styles.input}
        />
      </View>
      <WordMeter text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, borderWidth: 1, borderRadius: RADIUS.card },
  inputArea: { flex: 1, marginVertical: SPACING.sm },
  // Absolute, so that long text scrolls instead of pushing the counter under the keyboard.
  input: {
    ...TEXT_STYLES.entry,
    position: 'absolute',
    inset: 0,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: 0,
    textAlignVertical: 'top',
  },
});
