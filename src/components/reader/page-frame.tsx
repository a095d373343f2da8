import { type ReactNode, use, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, useNativeGesture } from 'react-native-gesture-handler';

import { Glow } from '@/components/ui/glow';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useScrollEdges } from '@/hooks/use-scroll-edges';
import type { ScrollEdges } from '@/lib/pager-rules';
import { applyOpacity, OPACITY } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/sizes';

import { PagerContext } from './pager';

const INNER_BORDER_INSET = 7;
const MAX_TEXT_WIDTH = 560;

/** The directions that a browser may scroll. It leaves any other drag to the pager. */
function getTouchAction({
  isAtTop,
  isAtBottom,
}: ScrollEdges): 'none' | 'pan-down' | 'pan-up' | 'pan-y' {
  if (isAtTop) return isAtBottom ? 'none' : 'pan-down';
  return isAtBottom ? 'pan-up' : 'pan-y';
}

interface PageFrameProps {
  testID: string;
  color: string;
  isCurrent: boolean;
  children: ReactNode;
  renderFooter?: (hasMoreBelow: boolean) => ReactNode;
}

/** A double-bordered page whose content scrolls before the pager takes a drag. */
export function PageFrame({
  testID,
  color,
  isCurrent,
  children,
  renderFooter,
}: PageFrameProps): ReactNode {
  const { colors } = useAppTheme();
  const pager = use(PagerContext);
  const scrollGesture = useNativeGesture({ simultaneousWith: pager?.panGesture });
  const { edges, isOverflowing, scrollProps } = useScrollEdges();
  const { isAtTop, isAtBottom } = edges;
  const sharedEdges = pager?.scrollEdges;
  useEffect(() => {
    if (isCurrent) sharedEdges?.set({ isAtTop, isAtBottom });
  }, [isAtBottom, isAtTop, isCurrent, sharedEdges]);

  return (
    <View
      testID={testID}
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: applyOpacity(color, OPACITY.accentBorder) },
      ]}
    >
      <Glow color={color} />
      <View style={[styles.innerFrame, { borderColor: applyOpacity(color, OPACITY.border) }]}>
        <GestureDetector gesture={scrollGesture}>
          <ScrollView
            {...scrollProps}
            testID="page-scroll"
            tabIndex={isOverflowing ? 0 : -1}
            scrollEventThrottle={50}
            bounces={false}
            overScrollMode="never"
            persistentScrollbar
            contentContainerStyle={[styles.content, { touchAction: getTouchAction(edges) }]}
          >
            {children}
          </ScrollView>
        </GestureDetector>
        {renderFooter && (
          <View
            style={[
              styles.footer,
              { borderTopColor: isOverflowing ? colors.outlineVariant : 'transparent' },
            ]}
          >
            {renderFooter(!isAtBottom)}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderWidth: 1, borderRadius: RADIUS.perspective, overflow: 'hidden' },
  innerFrame: {
    flex: 1,
    margin: INNER_BORDER_INSET,
    borderWidth: 1,
    borderRadius: RADIUS.perspective - INNER_BORDER_INSET,
    overflow: 'hidden',
  },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_TEXT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.md,
  },
  footer: { borderTopWidth: 1 },
});
