import { describe, expect, it } from 'vitest';

import { PRO_PRODUCT_ID } from '@/data/voice-packs';
import type { AuthenticationResult } from '@/services/authenticator';
import { MAX_RETURN_DELAY_MS, MAX_SYSTEM_SHEET_MS } from '@/stores/lock-store';

import { advanceTime, createApp, installFakeTimers, restartApp } from './app-setup';

installFakeTimers();

/** Launches with prompts that stay open until `answerPrompt`. */
async function launchWithLock(isAppLockEnabled = true) {
  const app = await createApp({ settings: { isAppLockEnabled } });
  const prompts: ((result: AuthenticationResult) => void)[] = [];
  app.authenticator.authenticate = () => new Promise((resolve) => prompts.push(resolve));
  await app.launch();
  return {
    ...app,
    prompts,
    isLocked: () => app.stores.lock.getState().isLocked,
    async answerPrompt(result: AuthenticationResult) {
      prompts.at(-1)?.(result);
      await advanceTime();
    },
  };
}

async function launchAndUnlock() {
  const app = await launchWithLock();
  await app.answerPrompt('success');
  await advanceTime(1000);
  return app;
}

describe('locking', () => {
  it('is off by default', async () => {
    const { stores, launch, setAppStates } = await createApp();
    await launch();
    await setAppStates('background');
    expect(stores.lock.getState().isLocked).toBe(false);
  });

  it('locks before the first screen can render', async () => {
    const { stores, launch } = await createApp({ settings: { isAppLockEnabled: true } });
    const lockStates: boolean[] = [];
    stores.launch.subscribe(() => lockStates.push(stores.lock.getState().isLocked));
    await launch();
    expect(lockStates).toEqual([true]);
  });

  it.each([
    ['success', false],
    ['failure', true],
    ['unavailable', false],
  ] as const)('after the result %s has isLocked %s', async (result, isLocked) => {
    const app = await launchWithLock();
    await app.answerPrompt(result);
    expect(app.isLocked()).toBe(isLocked);
  });

  it('stays locked when the authenticator rejects', async () => {
    const app = await createApp({ settings: { isAppLockEnabled: true } });
    app.authenticator.authenticate = () => Promise.reject(new Error('No activity'));
    await app.launch();
    expect(app.stores.lock.getState()).toMatchObject({ isLocked: true, isAuthenticating: false });
  });

  it('locks on leaving and prompts on return', async () => {
    const app = await launchAndUnlock();
    await app.setAppStates('background');
    expect([app.isLocked(), app.prompts.length]).toEqual([true, 1]);
    await app.setAppStates('active');
    expect([app.isLocked(), app.prompts.length]).toEqual([true, 2]);
  });

  it('does not lock while inactive', async () => {
    const app = await launchAndUnlock();
    await app.setAppStates('inactive', 'active');
    expect(app.isLocked()).toBe(false);
  });

  it('stays locked when a success arrives after the user has left', async () => {
    const app = await launchWithLock();
    await app.setAppStates('inactive', 'background');
    await app.answerPrompt('success');
    expect(app.isLocked()).toBe(true);
  });
});

describe('a system sheet that Android reports as background', () => {
  async function openPurchaseSheet() {
    const app = await launchAndUnlock();
    app.billing.purchase = () => new Promise(() => {});
    void app.stores.billing.getState().purchaseProduct(PRO_PRODUCT_ID);
    return app;
  }

  it.each(['success', 'failure'] as const)('causes no second prompt after %s', async (result) => {
    const app = await launchWithLock();
    await app.setAppStates('background');
    await app.answerPrompt(result);
    await app.setAppStates('active');
    expect([app.isLocked(), app.prompts.length]).toEqual([result === 'failure', 1]);
  });

  it('does not lock for a purchase, even past the billing timeout', async () => {
    const app = await openPurchaseSheet();
    await app.setAppStates('background');
    await advanceTime(MAX_SYSTEM_SHEET_MS);
    await app.setAppStates('active');
    expect(app.isLocked()).toBe(false);
  });

  it('locks once it has covered the app for more than MAX_SYSTEM_SHEET_MS', async () => {
    const app = await openPurchaseSheet();
    await app.setAppStates('background');
    await advanceTime(MAX_SYSTEM_SHEET_MS + 1);
    await app.setAppStates('active');
    expect(app.isLocked()).toBe(true);
  });

  it('locks when the user returns long after the purchase has ended', async () => {
    const app = await launchAndUnlock();
    app.billing.mode = 'slow';
    void app.stores.billing.getState().purchaseProduct(PRO_PRODUCT_ID);
    await app.setAppStates('background');
    await advanceTime(6 * MAX_RETURN_DELAY_MS);
    await app.setAppStates('active');
    expect(app.isLocked()).toBe(true);
  });

  it('locks when the user returns long after the prompt has ended', async () => {
    const app = await launchAndUnlock();
    void app.stores.lock.getState().setLockEnabled(false);
    await app.setAppStates('background');
    await app.answerPrompt('failure');
    await advanceTime(MAX_RETURN_DELAY_MS + 1);
    await app.setAppStates('active');
    expect(app.isLocked()).toBe(true);
  });

  it('is not assumed when an iOS user leaves during a purchase', async () => {
    const app = await openPurchaseSheet();
    await app.setAppStates('inactive', 'background');
    expect(app.isLocked()).toBe(true);
  });
});

describe('setLockEnabled', () => {
  it.each([
    [true, 'success', true],
    [true, 'failure', false],
    [true, 'unavailable', false],
    [false, 'success', false],
    [false, 'failure', true],
    [false, 'unavailable', false],
  ] as const)('with %s and the result %s stores %s', async (isEnabled, result, expectedSetting) => {
    const app = await launchWithLock(!isEnabled);
    await app.answerPrompt('success');
    void app.stores.lock.getState().setLockEnabled(isEnabled);
    await app.answerPrompt(result);
    const { settings } = (await restartApp(app)).stores.settings.getState();
    expect(settings.isAppLockEnabled).toBe(expectedSetting);
  });

  it('asks for a passcode when the device has none', async () => {
    const app = await launchWithLock(false);
    void app.stores.lock.getState().setLockEnabled(true);
    await app.answerPrompt('unavailable');
    expect(app.toasts).toEqual([{ code: 'passcodeRequired' }]);
  });
});
