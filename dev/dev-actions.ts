import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLoadMarkerRepository } from '@/repositories/load-marker-repository';

import { seedHistory } from '../test/sample-history';

/** Changes to stored data. The panel relaunches the app after each. */
export const DEV_ACTIONS: Record<string, () => Promise<unknown>> = {
  Relaunch: async () => undefined,
  'Seed history': () => seedHistory(AsyncStorage, { submissionCount: 12 }),
  'Add an unreadable entry': () =>
    AsyncStorage.setItem(`submission:${new Date().toISOString()}:unreadable`, '{'),
  'Simulate a kill during load': () => createLoadMarkerRepository(AsyncStorage).write(true),
  'Erase everything': async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};
