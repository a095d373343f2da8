import type { AppLifecycle } from './app-lifecycle';
import type { Authenticator } from './authenticator';
import type { Billing } from './billing';
import type { Device } from './device';
import type { Generator } from './generator';
import type { ModelFile } from './model-file';
import type { ScreenPrivacy } from './screen-privacy';
import type { KeyValueStorage } from './storage';

/** Everything outside JavaScript that the app depends on. An entry point hands it in. */
export interface Services {
  appLifecycle: AppLifecycle;
  authenticator: Authenticator;
  billing: Billing;
  device: Device;
  generator: Generator;
  /** Longest time that one perspective may stay in `generating`. */
  generationTimeoutMs: number;
  modelFile: ModelFile;
  screenPrivacy: ScreenPrivacy;
  storage: KeyValueStorage;
}
