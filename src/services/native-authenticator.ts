import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from './authenticator';

export const nativeAuthenticator: Authenticator = {
  async authenticate() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const result = await authenticateAsync({
      promptMessage: 'Unlock Otherwise',
      disableDeviceFallback: false,
    });
    return result.success ? 'success' : 'failure';
  },
};
