import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

type ScreenOptions = Record<'push' | 'fade' | 'overlay', NativeStackNavigationOptions>;

/** Stack transitions. None is a native modal, which would cover Paper's portals and the lock. */
export function useScreenOptions(): ScreenOptions {
  const isMotionReduced = useReducedMotion();
  return {
    push: { headerShown: false, animation: isMotionReduced ? 'fade' : 'default' },
    fade: { animation: 'fade' },
    overlay: {
      animation: isMotionReduced ? 'fade' : 'fade_from_bottom',
      // iOS goes back from the edge only, so that a slanted swipe on a card does not close it.
      fullScreenGestureEnabled: false,
    },
  };
}
