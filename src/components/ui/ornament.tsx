import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, OPACITY } from '@/theme/colors';
import { SPACING } from '@/theme/sizes';

/** A diamond between two rules. */
export function Ornament({ color }: { color: string }): ReactNode {
  const ruleStyle = [styles.rule, { backgroundColor: applyOpacity(color, OPACITY.accentBorder) }];
  return (
    <View style={styles.ornament}>
      <View style={ruleStyle} />
      <View style={[styles.diamond, { backgroundColor: color }]} />
      <View style={ruleStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  ornament: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  rule: { width: 58, height: 1 },
  diamond: { width: 6, height: 6, opacity: 0.8, transform: [{ rotate: '45deg' }] },
});
