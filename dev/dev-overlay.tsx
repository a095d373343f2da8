import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PALETTES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/sizes';

import { DevPanel } from './dev-panel';

/** A label on the top edge that names the source of the text and opens the developer panel. */
export function DevOverlay({ isSampleText }: { isSampleText: boolean }): ReactNode {
  const { top } = useSafeAreaInsets();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  if (isPanelOpen) return <DevPanel onClose={() => setIsPanelOpen(false)} />;
  return (
    <View testID="dev-overlay" style={[styles.overlay, { top }]}>
      <Pressable
        role="button"
        aria-label="Open developer panel"
        hitSlop={SPACING.sm}
        onPress={() => setIsPanelOpen(true)}
        style={styles.label}
      >
        <Text allowFontScaling={false} style={styles.text}>
          {isSampleText ? 'Sample text, no model loaded' : 'Real model'}
        </Text>
        <Text allowFontScaling={false} style={styles.text}>
          {' · Dev'}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', alignSelf: 'center' },
  label: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: PALETTES.dark.primaryContainer,
  },
  text: { fontSize: 10, lineHeight: 13, color: PALETTES.dark.onSurface },
});
