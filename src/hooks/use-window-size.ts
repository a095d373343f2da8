import { useWindowDimensions } from 'react-native';

import { SIZE } from '@/theme/sizes';

/** `compact` is low for its text size, so that ornament gives way. `expanded` is a tablet. */
export type WindowSize = 'compact' | 'regular' | 'expanded';

export function useWindowSize(): WindowSize {
  const { width, height, fontScale } = useWindowDimensions();
  if (height / Math.max(1, fontScale) < SIZE.compactWindowHeight) return 'compact';
  return width >= SIZE.maxContentWidth ? 'expanded' : 'regular';
}

export function useIsCompact(): boolean {
  return useWindowSize() === 'compact';
}
