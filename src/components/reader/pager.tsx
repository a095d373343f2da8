import { createContext, type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { InertView } from '@/components/ui/inert-view';
import {
  type DragKind,
  getDragKind,
  getDragOffset,
  isTurnIntended,
  type ScrollEdges,
} from '@/lib/pager-rules';
import { FADE_DURATION_MS, SETTLE_SPRING } from '@/theme/motion';
import { SPACING } from '@/theme/sizes';

const PAGE_GAP = SPACING.md;
/** The least of the next page that shows. */
const MIN_PEEK_HEIGHT = SPACING.lg + SPACING.xs;
const ACTIVATION_DISTANCE = 10;
const UNSCROLLED_EDGES: ScrollEdges = { isAtTop: true, isAtBottom: true };

/** Lets the current page's scroll view share drags with the pager. */
export const PagerContext = createContext<{
  panGesture: PanGesture;
  scrollEdges: SharedValue<ScrollEdges>;
} | null>(null);

function animatePosition(targetIndex: number, isMotionReduced: boolean, velocity: number): number {
  'worklet';
  return isMotionReduced
    ? withTiming(targetIndex, { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never })
    : withSpring(targetIndex, { ...SETTLE_SPRING, velocity });
}

interface PagerProps {
  index: number;
  pageCount: number;
  canMoveBack: boolean;
  onIndexChange: (index: number) => void;
  onBlockedMove: () => void;
  renderPage: (pageIndex: number) => ReactNode;
}

/** A vertical pager that mounts only the current page and its two neighbours. */
export function Pager({
  index,
  pageCount,
  canMoveBack,
  onIndexChange,
  onBlockedMove,
  renderPage,
}: PagerProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const peekHeight = Math.max(MIN_PEEK_HEIGHT, useSafeAreaInsets().bottom);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const stride = height - peekHeight;
  /** In pages. Fractional while dragging or settling. */
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);
  const scrollEdges = useSharedValue(UNSCROLLED_EDGES);
  const dragStart = useSharedValue({ position: index, scrollEdges: UNSCROLLED_EDGES });

  /** Equals `index` while the last change came from a swipe, which animates itself. */
  const [swipedIndex, setSwipedIndex] = useState<number | null>(null);
  if (swipedIndex !== null && swipedIndex !== index) setSwipedIndex(null);

  useEffect(() => {
    const indexChange = index - targetIndex.get();
    if (index === swipedIndex || indexChange === 0) return;
    targetIndex.set(index);
    // A jump slides in from the adjacent page, because the pages between are not mounted.
    position.set(index - Math.sign(indexChange));
    position.set(animatePosition(index, isMotionReduced, 0));
  }, [index, isMotionReduced, position, swipedIndex, targetIndex]);

  const handleTurn = (nextIndex: number): void => {
    setSwipedIndex(nextIndex);
    onIndexChange(nextIndex);
  };

  const classifyDrag = (distance: number): DragKind => {
    'worklet';
    return getDragKind(distance, {
      index: targetIndex.get(),
      pageCount,
      canMoveBack,
      scrollEdges: dragStart.get().scrollEdges,
    });
  };

  const panGesture = usePanGesture({
    testID: 'pager-gesture',
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      dragStart.set({ position: position.get(), scrollEdges: scrollEdges.get() });
    },
    onUpdate: ({ translationY }) => {
      'worklet';
      const distance = -translationY / stride;
      position.set(dragStart.get().position + getDragOffset(distance, classifyDrag(distance)));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const distance = -translationY / stride;
      const velocity = -velocityY / stride;
      const kind = !canceled && isTurnIntended(distance, velocity) ? classifyDrag(distance) : null;
      const nextIndex = targetIndex.get() + (kind === 'turn' ? Math.sign(distance) : 0);
      targetIndex.set(nextIndex);
      position.set(animatePosition(nextIndex, isMotionReduced, kind === 'turn' ? velocity : 0));
      if (kind === 'turn') scheduleOnRN(handleTurn, nextIndex);
      if (kind === 'blocked') scheduleOnRN(onBlockedMove);
    },
  });

  // The new neighbour mounts in an interruptible render, after the turn itself has been drawn.
  const deferredIndex = useDeferredValue(index);
  const mountedIndexes = [index - 1, index, index + 1].filter(
    (pageIndex) =>
      pageIndex >= 0 &&
      pageIndex < pageCount &&
      (pageIndex === index || Math.abs(pageIndex - deferredIndex) <= 1),
  );
  return (
    <PagerContext value={{ panGesture, scrollEdges }}>
      <GestureDetector gesture={panGesture}>
        <View
          testID="pager"
          collapsable={false}
          style={styles.pager}
          onLayout={({ nativeEvent }) =>
            nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)
          }
        >
          {mountedIndexes.map((pageIndex) => (
            <Page
              key={pageIndex}
              pageIndex={pageIndex}
              position={position}
              stride={stride}
              bottom={peekHeight + PAGE_GAP}
            >
              <InertView isInert={pageIndex !== index}>{renderPage(pageIndex)}</InertView>
            </Page>
          ))}
        </View>
      </GestureDetector>
    </PagerContext>
  );
}

interface PageProps {
  pageIndex: number;
  position: SharedValue<number>;
  stride: number;
  bottom: number;
  children: ReactNode;
}

function Page({ pageIndex, position, stride, bottom, children }: PageProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const motionStyle = useAnimatedStyle(() => {
    const offset = pageIndex - position.get();
    return isMotionReduced
      ? { opacity: Math.max(0, 1 - Math.abs(offset)) }
      : { transform: [{ translateY: offset * stride }] };
  });
  return <Animated.View style={[styles.page, { bottom }, motionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: {
    position: 'absolute',
    top: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
