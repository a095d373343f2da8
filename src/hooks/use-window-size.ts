import { useWindowDimensions } from 'react-native';

import { SIZE } from '@/theme/sizes';

/** `compact` has a font-scaled height below `compactWindowHeight`. `expanded` is an upright tablet. */
export type WindowSize = 'compact' | 'regular' | 'expanded';

export function useWindowSize(): WindowSize {
  const { width, height, fontScale } = useWindowDimensions();
  const scaledHeight = height / Math.max(1, fontScale);
  if (scaledHeight < SIZE.compactWindowHeight) return 'compact';
  const isExpanded = width >= SIZE.maxContentWidth && scaledHeight >= SIZE.expandedWindowHeight;
  return isExpanded ? 'expanded' : 'regular';
}

export function useIsCompact(): boolean {
  return useWindowSize() === 'compact';
}
