import type { StorageCall } from '../../storage-interceptor';
import { seedHistory } from '../../sample-history';
import { submitEntry } from './actions';
import {
  createUserServices,
  type FakeServices,
  launchApp,
  renderApp,
  type UserOptions,
} from './render-app';

export const FOUR_GIGABYTES = 4 * 2 ** 30;

export const launchSettings = (userOptions?: UserOptions) =>
  launchApp({ ...userOptions, url: '/settings' });

/** Launches the app and submits a valid entry. */
export async function launchReader(userOptions?: UserOptions) {
  const services = await launchApp(userOptions);
  await submitEntry();
  return services;
}

/** Submits a valid entry to a generator with `generatorOptions`. */
export async function launchReaderWithGenerator(
  generatorOptions: Partial<FakeServices['generator']>,
  userOptions?: UserOptions,
) {
  const services = await createUserServices(userOptions);
  Object.assign(services.generator, generatorOptions);
  await renderApp(services);
  await submitEntry();
  return services;
}

/** Opens History with `submissionCount` sample submissions. `records` is newest first. */
export async function launchHistory(submissionCount: number, userOptions?: UserOptions) {
  const services = await createUserServices(userOptions);
  const records = await seedHistory(services.storage, { submissionCount });
  await renderApp(services, '/history');
  return { services, records };
}

/** Rejects every storage call that `isMatch` accepts, and returns a function that ends the fault. */
export function failStorageCalls(services: FakeServices, isMatch: (call: StorageCall) => boolean) {
  services.storageHooks.onCall = (call) => {
    if (isMatch(call)) throw new Error(`Injected failure of ${call.method}`);
  };
  return () => {
    services.storageHooks.onCall = () => undefined;
  };
}
