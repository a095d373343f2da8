import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-splash-screen');

beforeEach(() => {
  // `renderRouter` installs fake timers and never removes them.
  jest.useRealTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  const messages = [console.error, console.warn]
    .flatMap((method) => jest.mocked(method).mock.calls)
    .map((call) => format(...call));
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
