import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { nativeAuthenticator } from '@/services/native-authenticator';
import { nativeScreenPrivacy } from '@/services/native-screen-privacy';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');

describe('nativeAuthenticator', () => {
  beforeEach(() => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  });

  it('succeeds with the device passcode allowed as fallback', async () => {
    expect(await nativeAuthenticator.authenticate()).toBe('success');
    expect(authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: false }),
    );
  });

  it('fails when the user cancels', async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
    expect(await nativeAuthenticator.authenticate()).toBe('failure');
  });

  it('is unavailable, without a prompt, on a device with no passcode', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
    expect(await nativeAuthenticator.authenticate()).toBe('unavailable');
    expect(authenticateAsync).not.toHaveBeenCalled();
  });
});

describe('nativeScreenPrivacy', () => {
  const NATIVE_FUNCTIONS = {
    allowScreenCaptureAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
  };
  const CASES = [
    ['ios', false, ['enableAppSwitcherProtectionAsync']],
    ['ios', true, ['enableAppSwitcherProtectionAsync']],
    ['android', false, ['allowScreenCaptureAsync']],
    ['android', true, ['allowScreenCaptureAsync', 'preventScreenCaptureAsync']],
  ] as const;

  it.each(CASES.filter(([platform]) => platform === Platform.OS))(
    'on %s with isAppLockEnabled %p calls only %j',
    async (_platform, isAppLockEnabled, expectedNames) => {
      await nativeScreenPrivacy.protectScreen(isAppLockEnabled);
      const calledNames = Object.entries(NATIVE_FUNCTIONS)
        .filter(([, nativeFunction]) => jest.mocked(nativeFunction).mock.calls.length > 0)
        .map(([name]) => name);
      expect(calledNames).toEqual(expectedNames);
    },
  );
});
