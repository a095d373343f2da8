import { useWindowDimensions } from 'react-native';

import { SIZE } from '@/theme/sizes';

/** Whether the window is low for its text size, so that ornament should give way. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < SIZE.compactWindowHeight;
}
