import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DISCLAIMER } from '@/data/documents';
import { MODEL_MANIFEST } from '@/data/model-manifest';
import { PRO_PRODUCT_ID } from '@/data/voice-packs';
import { formatBytes } from '@/lib/format';
import { APP_THEMES } from '@/theme/app-theme';

import {
  leaveAndReturn,
  openTab,
  pressButton,
  pressControl,
  typeEntry,
  VALID_ENTRY,
} from './support/actions';
import { getButton, getEntryInput, getSubmissionKeys, getSwitch } from './support/queries';
import { createUserServices, launchApp, renderApp, restartApp } from './support/render-app';
import { launchHistory, launchReader, launchSettings } from './support/scenarios';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { name: 'Otherwise', slug: 'otherwise', version: '3.2.1' };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

describe('Keep history', () => {
  it('asks before it deletes everything', async () => {
    const { services } = await launchHistory(2);
    await openTab('Settings');
    await pressControl('switch', 'Keep history');
    expect(getSubmissionKeys(services)).toHaveLength(2);
    await pressButton('Turn off and delete');
    expect(getSwitch('Keep history')).not.toBeChecked();
    expect(getSubmissionKeys(services)).toEqual([]);
    await openTab('History');
    expect(screen.getByText(/History is off/)).toBeOnTheScreen();
  });

  it('writes no entry or perspective to storage while off', async () => {
    const services = await launchApp({ settings: { keepHistory: false } });
    await typeEntry(VALID_ENTRY);
    await leaveAndReturn(services);
    await pressButton('Generate');
    const writtenKeys = services.storageHooks.calls.flatMap(({ value, keys }) =>
      value ? keys : [],
    );
    expect(screen.getByTestId('perspective-text')).toBeOnTheScreen();
    expect(new Set(writtenKeys)).toEqual(
      new Set(['settings', 'entitlements', 'model-load-marker']),
    );
  });

  it('discards the submission on leaving Reader while off', async () => {
    await launchReader({ settings: { keepHistory: false } });
    await pressButton('Close');
    await act(() => router.navigate('/reader'));
    expect(getEntryInput()).toBeOnTheScreen();
  });

  it('turns back on without a question', async () => {
    await launchSettings({ settings: { keepHistory: false } });
    await pressControl('switch', 'Keep history');
    expect(getSwitch('Keep history')).toBeChecked();
  });
});

describe('other sections', () => {
  it('applies the dark appearance to the app and the system UI, across a restart', async () => {
    const services = await launchSettings();
    const setColorScheme = jest.spyOn(services.device, 'setColorScheme');
    await pressButton('Appearance');
    await pressControl('radio', 'Dark');
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
    await restartApp(services);
    expect(screen.getByTestId('write-screen')).toHaveStyle({
      backgroundColor: APP_THEMES.dark.colors.background,
    });
  });

  it('shows the storage that the model needs and the free storage', async () => {
    await launchSettings();
    expect(
      screen.getByText(
        `The model needs ${formatBytes(MODEL_MANIFEST.sizeBytes)}. This phone has 20.0 GB free.`,
      ),
    ).toBeOnTheScreen();
  });

  it('shows a model error and recovers on Retry', async () => {
    const services = await createUserServices();
    services.generator.loadError = 'outOfMemory';
    await renderApp(services, '/settings');
    expect(screen.getByText('Close other apps and retry')).toBeOnTheScreen();
    services.generator.loadError = null;
    await pressButton('Retry');
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('opens the system subscription screen', async () => {
    const { billing } = await launchSettings();
    const manageSubscription = jest.spyOn(billing, 'manageSubscription');
    await pressButton('Manage subscription');
    expect(manageSubscription).toHaveBeenCalledTimes(1);
  });

  it('restores purchases', async () => {
    const { billing } = await launchSettings();
    billing.ownedProductIds = [PRO_PRODUCT_ID];
    await pressButton('Restore purchases');
    expect(getButton('Otherwise Pro')).toBeOnTheScreen();
  });

  it('shows the disclaimer and crisis guidance', async () => {
    await launchSettings();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Call 988' })).toBeOnTheScreen();
  });

  it('says on the Privacy page that a new phone starts empty', async () => {
    await launchSettings();
    await pressButton('Privacy');
    expect(screen.getByText(/new phone starts empty/i)).toBeOnTheScreen();
  });

  it('shows the version on About', async () => {
    await launchSettings();
    await pressButton('About');
    expect(screen.getByText('Version 3.2.1')).toBeOnTheScreen();
  });

  it('shows the model’s licence text', async () => {
    await launchApp({ url: '/about' });
    await pressButton(MODEL_MANIFEST.name);
    expect(screen.getByText(/Apache License/)).toBeOnTheScreen();
  });
});
