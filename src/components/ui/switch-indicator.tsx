import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@/hooks/use-app-theme';
import { FADE_DURATION_MS } from '@/theme/motion';
import { RADIUS } from '@/theme/sizes';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const TRACK_PADDING = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** Draws a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: FADE_DURATION_MS }) },
    ],
  }));
  return (
    <View
      style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outlineVariant }]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.onSurfaceVariant },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADIUS.full },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.full },
});
