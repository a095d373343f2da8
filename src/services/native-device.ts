import { randomUUID } from 'expo-crypto';
import { totalMemory } from 'expo-device';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import type { Device } from './device';

export function createNativeDevice(): Device {
  return {
    totalMemoryBytes: totalMemory,
    regionCode: getLocales()[0].regionCode,
    createUuid: randomUUID,
    async openUrl(url) {
      await openURL(url);
    },
    playPageHaptic: () => impactAsync(ImpactFeedbackStyle.Light),
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'auto'),
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  };
}
