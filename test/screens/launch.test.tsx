import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { router } from 'expo-router';
import { hide } from 'expo-splash-screen';

import { TAB_ROLE } from '@/components/ui/tab-role';
import { DISCLAIMER } from '@/data/documents';

import { createFakeServices } from '../fake-services';
import { seedHistory } from '../sample-history';
import { leaveAndReturn, openTab, pressButton, VALID_ENTRY } from './support/actions';
import {
  getButton,
  getEntryInput,
  getHeading,
  getToast,
  queryHistoryRows,
} from './support/queries';
import {
  advanceTime,
  createUserServices,
  launchApp,
  renderApp,
  restartApp,
} from './support/render-app';
import { failStorageCalls, FOUR_GIGABYTES } from './support/scenarios';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));

const PROTECTED_URLS = ['/history', '/store', '/reader'];
const isSettingsCall = ({ keys }: { keys: readonly string[] }) => keys.includes('settings');

beforeEach(() => {
  jest.mocked(useFonts).mockReturnValue([true, null]);
});

describe('splash screen', () => {
  it('stays until the settings are read', async () => {
    const services = await createUserServices();
    services.storageHooks.onCall = (call) =>
      isSettingsCall(call) && new Promise((resolve) => setTimeout(resolve, 5000));
    await renderApp(services);
    expect(hide).not.toHaveBeenCalled();
    await advanceTime(5000);
    expect(hide).toHaveBeenCalled();
  });

  it('stays while the fonts load', async () => {
    jest.mocked(useFonts).mockReturnValue([false, null]);
    await launchApp();
    expect(hide).not.toHaveBeenCalled();
  });

  it('hides when the fonts fail to load', async () => {
    jest.mocked(useFonts).mockReturnValue([false, new Error('Font file is missing')]);
    await launchApp();
    expect(hide).toHaveBeenCalled();
    expect(getEntryInput()).toBeOnTheScreen();
  });

  it('waits for neither the model nor the store', async () => {
    const services = await createUserServices();
    services.generator.loadDelayMs = 30_000;
    services.billing.mode = 'verySlow';
    await renderApp(services);
    expect(hide).toHaveBeenCalled();
    expect(getEntryInput()).toBeOnTheScreen();
  });
});

describe('Onboarding', () => {
  it('shows the privacy statement and the disclaimer on the first launch', async () => {
    await renderApp(createFakeServices());
    expect(screen.getByText('Your words stay on this phone')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  it('leads to Write with no way back', async () => {
    await renderApp(createFakeServices());
    await pressButton('I understand');
    expect(getEntryInput()).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('does not return after a restart', async () => {
    const services = createFakeServices();
    await renderApp(services);
    await pressButton('I understand');
    await restartApp(services, '/onboarding');
    expect(getEntryInput()).toBeOnTheScreen();
  });

  it('stays and reports the failure when acceptance cannot be saved', async () => {
    const services = createFakeServices();
    failStorageCalls(services, (call) => call.isWrite && isSettingsCall(call));
    await renderApp(services);
    await pressButton('I understand');
    expect(getToast()).toHaveTextContent(/could not be saved/);
    expect(getButton('I understand')).toBeOnTheScreen();
  });

  it.each(PROTECTED_URLS)('intercepts a deep link to %s', async (url) => {
    await renderApp(createFakeServices(), url);
    expect(getButton('I understand')).toBeOnTheScreen();
  });
});

describe('memory requirement', () => {
  async function launchWithMemory(totalMemoryBytes: number | null, url?: string) {
    const services = await createUserServices();
    services.device.totalMemoryBytes = totalMemoryBytes;
    await renderApp(services, url);
    return services;
  }

  it.each([...PROTECTED_URLS, '/onboarding'])('intercepts a deep link to %s', async (url) => {
    await launchWithMemory(FOUR_GIGABYTES, url);
    expect(getHeading('Unsupported device')).toBeOnTheScreen();
  });

  it('never loads the model on an unsupported device', async () => {
    const services = await launchWithMemory(FOUR_GIGABYTES);
    await leaveAndReturn(services);
    expect(services.generator.loadCount).toBe(0);
  });

  it('returns to Unsupported from a deep link to help', async () => {
    await launchWithMemory(FOUR_GIGABYTES, '/help');
    await pressButton('Back');
    expect(getHeading('Unsupported device')).toBeOnTheScreen();
  });

  it.each([5.5 * 2 ** 30, null])('opens Write when the device reports %p bytes', async (bytes) => {
    await launchWithMemory(bytes);
    expect(getEntryInput()).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  async function crashSettings() {
    const services = await launchApp();
    const getStorage = jest.spyOn(services.modelFile, 'getStorage').mockImplementation(() => {
      throw new Error(VALID_ENTRY);
    });
    await openTab('Settings');
    // React reports the caught error.
    jest.mocked(console.error).mockClear();
    return getStorage;
  }

  it('shows a message that does not quote the error', async () => {
    await crashSettings();
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(VALID_ENTRY, { exact: false })).toBeNull();
  });

  it('recovers on Try again', async () => {
    (await crashSettings()).mockRestore();
    await pressButton('Try again');
    expect(screen.getByRole(TAB_ROLE, { name: 'Write' })).toBeOnTheScreen();
  });

  it('keeps help reachable', async () => {
    await crashSettings();
    await pressButton('Get help now');
    expect(getButton('Call 988')).toBeOnTheScreen();
  });
});

describe('unreadable settings', () => {
  async function launchWithUnreadableSettings() {
    const services = await createUserServices();
    await seedHistory(services.storage, { submissionCount: 1 });
    const initialEntries = new Map(services.storedEntries);
    const endFault = failStorageCalls(services, (call) => !call.isWrite && isSettingsCall(call));
    await renderApp(services, '/history');
    return { services, initialEntries, endFault };
  }

  it('says so and shows no entry', async () => {
    await launchWithUnreadableSettings();
    expect(getHeading('Your settings could not be read')).toBeOnTheScreen();
    expect(queryHistoryRows()).toEqual([]);
  });

  it('keeps help reachable', async () => {
    await launchWithUnreadableSettings();
    await pressButton('Get help now');
    expect(getButton('Call 988')).toBeOnTheScreen();
  });

  it('saves and deletes nothing', async () => {
    const { services, initialEntries } = await launchWithUnreadableSettings();
    await leaveAndReturn(services);
    expect(services.storedEntries).toEqual(initialEntries);
  });

  it('continues to the deep link when Try again succeeds', async () => {
    (await launchWithUnreadableSettings()).endFault();
    await pressButton('Try again');
    expect(queryHistoryRows()).toHaveLength(1);
  });
});
