import { useEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import type { ScrollEdges } from '@/lib/pager-rules';

const EDGE_TOLERANCE = 2;
/** An edge counts only after scrolling has stopped, so that repeated flings never turn the page. */
const SCROLL_IDLE_MS = 450;

interface ScrollEdgeTracker {
  edges: ScrollEdges;
  isOverflowing: boolean;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll'>;
}

/** Tracks whether a scroll view rests at its top and bottom. */
export function useScrollEdges(): ScrollEdgeTracker {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const [idleOffset, setIdleOffset] = useState<number | null>(0);

  useEffect(() => {
    const timer = setTimeout(() => setIdleOffset(offset), SCROLL_IDLE_MS);
    return () => clearTimeout(timer);
  }, [offset]);

  const maxOffset = contentHeight - viewportHeight;
  const isOverflowing = viewportHeight > 0 && maxOffset > EDGE_TOLERANCE;
  return {
    isOverflowing,
    edges: {
      isAtTop: !isOverflowing || (idleOffset !== null && idleOffset <= EDGE_TOLERANCE),
      isAtBottom:
        !isOverflowing || (idleOffset !== null && idleOffset >= maxOffset - EDGE_TOLERANCE),
    },
    scrollProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
      onScroll({ nativeEvent }) {
        if (nativeEvent.contentOffset.y === offset) return;
        setOffset(nativeEvent.contentOffset.y);
        setIdleOffset(null);
      },
    },
  };
}
