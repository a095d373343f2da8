import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, OPACITY } from '@/theme/colors';

/** A tint that fades from the top of its parent, centred at `centerPercent` of its width. */
export function Glow({
  color,
  centerPercent = 50,
}: {
  color: string;
  centerPercent?: number;
}): ReactNode {
  const colorStops = `${applyOpacity(color, OPACITY.tint)}, ${applyOpacity(color, 0)}`;
  const backgroundImage = `radial-gradient(ellipse 65% 65% at ${centerPercent}% 10%, ${colorStops})`;
  return <View style={[styles.glow, { backgroundImage }]} />;
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
