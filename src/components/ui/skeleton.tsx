import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useAppTheme } from '@/hooks/use-app-theme';
import { RADIUS, SPACING } from '@/theme/sizes';

const PULSE_DURATION_MS = 1100;

/** Pulsing bars in place of lines of text. Reanimated stops the pulse under Reduce Motion. */
export function Skeleton({ lineWidths }: { lineWidths: DimensionValue[] }): ReactNode {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View aria-hidden testID="skeleton" style={[styles.skeleton, pulseStyle]}>
      {lineWidths.map((width, index) => (
        <View
          key={index}
          style={[styles.line, { width, backgroundColor: colors.outlineVariant }]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, paddingVertical: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.full },
});
