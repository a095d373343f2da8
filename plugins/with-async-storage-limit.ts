// Expo compiles a plugin's own file; this hook compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ConfigPlugin } from 'expo/config-plugins';

import { withGradleProperty } from './lib/gradle';

/** Raises the cap on Android's AsyncStorage database from 6 MB, which a journal would fill. */
const withAsyncStorageLimit: ConfigPlugin = (config) =>
  withGradleProperty(config, { name: 'AsyncStorage_db_size_in_MB', value: '1024' });

export default withAsyncStorageLimit;
