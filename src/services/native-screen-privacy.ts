import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from './screen-privacy';

const MAX_BLUR_INTENSITY = 1;

export const nativeScreenPrivacy: ScreenPrivacy = {
  async protectScreen(isAppLockEnabled) {
    if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    // On Android a config plugin disables the app switcher's screenshot. The library remembers a
    // block that a recreated activity's window has lost, so the block is always cleared first.
    await allowScreenCaptureAsync();
    if (isAppLockEnabled) await preventScreenCaptureAsync();
  },
};
