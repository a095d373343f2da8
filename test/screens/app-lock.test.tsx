import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { seedHistory } from '../sample-history';
import { leaveAndReturn, pressButton, pressControl, VALID_ENTRY } from './support/actions';
import {
  getEntryInput,
  getHeading,
  getSwitch,
  getToast,
  queryHistoryRows,
} from './support/queries';
import {
  advanceTime,
  createUserServices,
  type FakeServices,
  launchApp,
  renderApp,
} from './support/render-app';
import { launchReader, launchSettings } from './support/scenarios';

const LOCKED_USER = { settings: { isAppLockEnabled: true } };
const mockAuthentication = (services: FakeServices, result: 'failure' | 'unavailable') =>
  jest.spyOn(services.authenticator, 'authenticate').mockResolvedValueOnce(result);

async function launchLocked(url?: string) {
  const services = await createUserServices(LOCKED_USER);
  await seedHistory(services.storage, { submissionCount: 1 });
  mockAuthentication(services, 'failure');
  await renderApp(services, url);
  return services;
}

it('turns on after authentication and protects the screen', async () => {
  const { screenPrivacy } = await launchSettings();
  const protectScreen = jest.spyOn(screenPrivacy, 'protectScreen');
  expect(getSwitch('App lock')).not.toBeChecked();
  await pressControl('switch', 'App lock');
  expect(getSwitch('App lock')).toBeChecked();
  expect(protectScreen).toHaveBeenLastCalledWith(true);
});

it('protects the app switcher while off', async () => {
  const services = await createUserServices();
  const protectScreen = jest.spyOn(services.screenPrivacy, 'protectScreen');
  await renderApp(services);
  expect(protectScreen).toHaveBeenLastCalledWith(false);
});

it('stays on when authentication fails', async () => {
  mockAuthentication(await launchSettings(LOCKED_USER), 'failure');
  await pressControl('switch', 'App lock');
  expect(getSwitch('App lock')).toBeChecked();
});

it('asks for a device passcode first', async () => {
  mockAuthentication(await launchSettings(), 'unavailable');
  await pressControl('switch', 'App lock');
  expect(getToast()).toHaveTextContent(/Set a passcode/);
  expect(getSwitch('App lock')).not.toBeChecked();
});

it('hides a deep link at launch until Unlock', async () => {
  await launchLocked('/history');
  expect(queryHistoryRows()).toEqual([]);
  await pressButton('Unlock');
  expect(queryHistoryRows()).toHaveLength(1);
});

it('hides a deep link that arrives while locked', async () => {
  await launchLocked();
  await act(() => router.navigate('/history'));
  await advanceTime();
  expect(getHeading('Otherwise is locked')).toBeOnTheScreen();
  expect(queryHistoryRows()).toEqual([]);
});

it('hides an open sheet after the background and restores it on Unlock', async () => {
  const services = await launchReader(LOCKED_USER);
  await pressButton('Read your thought in full');
  mockAuthentication(services, 'failure');
  await leaveAndReturn(services);
  expect(screen.queryByText(VALID_ENTRY)).toBeNull();
  await pressButton('Unlock');
  expect(screen.getByText(VALID_ENTRY)).toBeVisible();
});

it('does not lock for a purchase sheet', async () => {
  const services = await launchApp({ ...LOCKED_USER, url: '/store' });
  mockAuthentication(services, 'failure');
  services.billing.mode = 'slow';
  await pressButton(/Subscribe/);
  await leaveAndReturn(services);
  expect(getHeading('Store')).toBeOnTheScreen();
});

it('unlocks when the device passcode was removed', async () => {
  mockAuthentication(await launchLocked(), 'unavailable');
  await pressButton('Unlock');
  expect(getEntryInput()).toBeOnTheScreen();
});

it('keeps a helpline two taps away', async () => {
  const { device } = await launchLocked();
  const openUrl = jest.spyOn(device, 'openUrl');
  await pressButton('Get help now');
  await pressButton('Call 988');
  expect(openUrl).toHaveBeenCalledWith('tel:988');
});
