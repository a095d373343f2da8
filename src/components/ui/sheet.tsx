import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAppTheme } from '@/hooks/use-app-theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { SETTLE_SPRING } from '@/theme/motion';
import { RADIUS, SIZE, SPACING } from '@/theme/sizes';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { ModalPortal } from './modal-portal';

const TRANSITION_DURATION_MS = 280;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet. Close, the backdrop, a drag on its header and Android's Back all dismiss it. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  // Stays true during the closing transition.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => setIsMounted(false), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    isMounted && (
      <ModalPortal isOpen={isOpen}>
        <SheetPanel {...props} />
      </ModalPortal>
    )
  );
}

function SheetPanel({ isOpen, title, onClose, children }: SheetProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  useBackHandler(onClose);

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    // Under Reduce Motion the progress drives a fade, which should still run.
    const timing = { duration: TRANSITION_DURATION_MS, easing, reduceMotion: ReduceMotion.Never };
    openProgress.set(withTiming(isOpen ? 1 : 0, timing));
    if (isOpen) dragOffset.set(0);
  }, [dragOffset, isOpen, openProgress]);

  const dragGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withSpring(0, SETTLE_SPRING));
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - openProgress.get()) * windowHeight;
    return {
      opacity: isMotionReduced ? openProgress.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  return (
    <View
      style={[styles.layer, { paddingTop: insets.top + SIZE.header }, !isOpen && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { backgroundColor: colors.surface, borderColor: colors.outline },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
            <View style={styles.header}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Dismiss" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
});
