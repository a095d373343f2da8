import { describe, expect, it, vi } from 'vitest';

import { PRO_PRODUCT_ID } from '@/data/voice-packs';
import { createAnonymousIdRepository } from '@/repositories/anonymous-id-repository';
import { BILLING_TIMEOUT_MS } from '@/stores/billing-store';

import type { BillingMode } from '../../dev/fake-billing';
import {
  advanceTime,
  createApp,
  installFakeTimers,
  launchApp,
  runToCompletion,
  type TestApp,
} from './app-setup';

installFakeTimers();

const isPro = (app: TestApp) => app.stores.entitlements.getState().entitlements.pro;
const purchasePro = (app: TestApp) => app.stores.billing.getState().purchaseProduct(PRO_PRODUCT_ID);

async function launchInMode(mode: BillingMode) {
  const app = await launchApp();
  app.billing.mode = mode;
  return app;
}

describe('the catalog', () => {
  async function loadCatalog(mode: BillingMode) {
    const { stores } = await launchInMode(mode);
    await runToCompletion(stores.billing.getState().loadCatalog());
    return stores.billing.getState().catalog;
  }

  it.each([
    ['normal', 5],
    ['slow', 5],
    ['productMissing', 4],
  ] as const)('in mode %s has %i prices', async (mode, priceCount) => {
    const catalog = await loadCatalog(mode);
    expect(catalog.status === 'ready' && Object.keys(catalog.pricesByProductId)).toHaveLength(
      priceCount,
    );
  });

  it.each([
    ['offline', 'offline'],
    ['unavailable', 'unavailable'],
    ['verySlow', 'timeout'],
  ] as const)('in mode %s fails with %s', async (mode, errorCode) => {
    expect(await loadCatalog(mode)).toEqual({ status: 'failed', errorCode });
  });

  it('ignores the timeout of a superseded request', async () => {
    const { billing, stores } = await launchInMode('verySlow');
    void stores.billing.getState().loadCatalog();
    billing.mode = 'normal';
    await runToCompletion(stores.billing.getState().loadCatalog());
    expect(stores.billing.getState().catalog.status).toBe('ready');
  });
});

describe('a purchase', () => {
  it('grants the product and says so', async () => {
    const app = await launchApp();
    expect(await purchasePro(app)).toBe(true);
    expect(isPro(app)).toBe(true);
    expect(app.toasts).toEqual([{ code: 'purchaseSucceeded', productId: PRO_PRODUCT_ID }]);
  });

  it('survives an offline restart', async () => {
    const app = await launchApp();
    await purchasePro(app);
    const nextApp = await createApp({ storedEntries: app.storedEntries });
    nextApp.billing.mode = 'offline';
    await nextApp.launch();
    expect(isPro(nextApp)).toBe(true);
  });

  it('is granted when the cache cannot be written', async () => {
    const app = await launchApp();
    app.failStorageCalls(({ keys }) => keys.includes('entitlements'));
    await purchasePro(app);
    expect(isPro(app)).toBe(true);
    expect(app.toasts.at(-1)).toEqual({ code: 'entitlementsSaveFailed' });
  });

  it.each([
    ['fail', 'failed'],
    ['refuse', 'refused'],
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
    ['offline', 'offline'],
    ['unavailable', 'unavailable'],
  ] as const)('in mode %s reports %s and grants nothing', async (mode, errorCode) => {
    const app = await launchInMode(mode);
    expect(await purchasePro(app)).toBe(false);
    expect(isPro(app)).toBe(false);
    expect(app.toasts).toEqual([{ code: 'billingFailed', errorCode }]);
  });

  it('marks the product while the store is slow', async () => {
    const app = await launchInMode('slow');
    const purchase = purchasePro(app);
    expect(app.stores.billing.getState().purchasingProductId).toBe(PRO_PRODUCT_ID);
    await runToCompletion(purchase);
    expect(app.stores.billing.getState().purchasingProductId).toBeNull();
  });

  it('ignores a second tap', async () => {
    const app = await launchInMode('slow');
    const purchaseSpy = vi.spyOn(app.billing, 'purchase');
    await runToCompletion(Promise.all([purchasePro(app), purchasePro(app)]));
    expect(purchaseSpy).toHaveBeenCalledOnce();
  });

  it('times out after 20 s', async () => {
    const app = await launchInMode('verySlow');
    const purchase = purchasePro(app);
    await advanceTime(19_999);
    expect(app.toasts).toEqual([]);
    await advanceTime(1);
    expect(await purchase).toBe(false);
    expect(app.toasts).toEqual([{ code: 'billingFailed', errorCode: 'timeout' }]);
  });

  it('is granted when it succeeds after the timeout', async () => {
    const app = await launchInMode('verySlow');
    await runToCompletion(purchasePro(app));
    expect(isPro(app)).toBe(true);
  });

  it('arrives with a later refresh once it is no longer pending', async () => {
    const app = await launchInMode('pending');
    await purchasePro(app);
    await app.setAppStates('background', 'active');
    expect(isPro(app)).toBe(false);
    app.billing.mode = 'normal';
    await app.setAppStates('background', 'active');
    expect(isPro(app)).toBe(true);
  });

  it('is not undone by a slow refresh that began before it', async () => {
    const app = await launchInMode('slow');
    await app.setAppStates('background', 'active');
    app.billing.mode = 'normal';
    await runToCompletion(purchasePro(app));
    expect(isPro(app)).toBe(true);
  });

  it('is not undone by a refresh between its timeout and its late success', async () => {
    const app = await launchInMode('verySlow');
    void purchasePro(app);
    await advanceTime(BILLING_TIMEOUT_MS + 2000);
    app.billing.mode = 'slow';
    await runToCompletion(app.stores.billing.getState().refreshEntitlements());
    expect(isPro(app)).toBe(true);
  });

  it('suppresses the foreground refresh while in flight', async () => {
    const app = await launchInMode('slow');
    const restoreSpy = vi.spyOn(app.billing, 'restore');
    void purchasePro(app);
    await app.setAppStates('background', 'active');
    expect(restoreSpy).not.toHaveBeenCalled();
  });
});

describe('Manage subscription', () => {
  it.each([
    ['offline', 'offline'],
    ['verySlow', 'timeout'],
  ] as const)('in mode %s reports %s', async (mode, errorCode) => {
    const app = await launchInMode(mode);
    await runToCompletion(app.stores.billing.getState().manageSubscription());
    expect(app.toasts).toEqual([{ code: 'billingFailed', errorCode }]);
  });
});

describe('privacy', () => {
  it('passes only product ids to billing', async () => {
    const app = await launchApp();
    const methods = ['getProducts', 'purchase', 'restore', 'manageSubscription'] as const;
    const spies = methods.map((method) => vi.spyOn(app.billing, method));
    await app.submitEntry();
    const { loadCatalog, restorePurchases, manageSubscription } = app.stores.billing.getState();
    await Promise.all([loadCatalog(), purchasePro(app), manageSubscription()]);
    await restorePurchases();
    expect(spies.map((spy) => spy.mock.calls)).toEqual([
      [[Array(5).fill(expect.stringMatching(/^app\.otherwise\.journal\.[a-z.]+$/))]],
      [[PRO_PRODUCT_ID]],
      [[]],
      [[]],
    ]);
  });

  it('creates the anonymous id once, for concurrent calls and later launches', async () => {
    const { billing, storage, device } = await createApp();
    const ids = await Promise.all([billing.getAnonymousId(), billing.getAnonymousId()]);
    ids.push(await createAnonymousIdRepository(storage, device.createUuid).getAnonymousId());
    expect(new Set(ids).size).toBe(1);
  });

  it.each(['{', '{"formatVersion":1,"data":7}'])(
    'replaces the corrupt anonymous id %s',
    async (json) => {
      const app = await createApp();
      app.storedEntries.set('anonymous-id', json);
      const anonymousId = await app.billing.getAnonymousId();
      expect(app.storedEntries.get('anonymous-id')).toContain(anonymousId);
    },
  );

  it('keeps the anonymous id when a read fails', async () => {
    const app = await createApp();
    const anonymousId = await app.billing.getAnonymousId();
    app.failStorageCalls(({ isWrite }) => !isWrite);
    await expect(app.billing.getAnonymousId()).rejects.toThrow();
    expect(app.getStoredText()).toContain(anonymousId);
  });
});
