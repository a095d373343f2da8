import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { useAppTheme } from '@/hooks/use-app-theme';
import { SETTLE_SPRING } from '@/theme/motion';
import { RADIUS, SPACING } from '@/theme/sizes';

const TRIGGER_DISTANCE = 72;
const MAX_DISTANCE = 140;
const DIRECTION_LOCK_DISTANCE = 12;

interface SwipeToDeleteProps {
  testID: string;
  onDelete: () => void;
  children: ReactNode;
}

/** Calls `onDelete` after a swipe to the left, and returns the row to its position. */
export function SwipeToDelete({ testID, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { colors } = useAppTheme();
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    testID,
    activeOffsetX: -DIRECTION_LOCK_DISTANCE,
    failOffsetY: [-DIRECTION_LOCK_DISTANCE, DIRECTION_LOCK_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.max(-MAX_DISTANCE, Math.min(0, translationX)));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      offset.set(withSpring(0, SETTLE_SPRING));
      if (!canceled && translationX <= -TRIGGER_DISTANCE) scheduleOnRN(onDelete);
    },
  });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      <View aria-hidden style={[styles.action, { backgroundColor: colors.error }]}>
        <Icon name="trash" color={colors.onError} weight="regular" />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  // Inset, so that no red shows around the row's rounded corners.
  action: {
    position: 'absolute',
    inset: 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.card,
  },
});
