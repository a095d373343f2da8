import { describe, expect, it } from 'vitest';

import { PRO_PRODUCT_ID } from '@/data/voice-packs';

import {
  createApp,
  installFakeTimers,
  launchApp,
  runToCompletion,
  type TestApp,
} from './app-setup';

installFakeTimers();

const PACK_PRODUCT_ID = 'app.otherwise.journal.pack.creators';
const PACK_PERSONA_IDS = [
  'leonardo-da-vinci',
  'william-shakespeare',
  'jane-austen',
  'mozart',
  'hokusai',
];

const getEntitlements = (app: TestApp) => app.stores.entitlements.getState().entitlements;
const getSelection = (app: TestApp) => app.stores.settings.getState().settings.selectedPersonaIds;
const launchAsPro = (selectedPersonaIds: string[] = []) =>
  launchApp({ ownedProductIds: [PRO_PRODUCT_ID], settings: { selectedPersonaIds } });

describe('the refresh', () => {
  it('runs at launch, without a toast', async () => {
    const app = await launchAsPro();
    expect(getEntitlements(app)).toEqual({
      pro: true,
      packsOwned: [],
      checkedAt: new Date().toISOString(),
    });
    expect(app.toasts).toEqual([]);
  });

  it('does not delay the launch', async () => {
    const app = await createApp();
    app.billing.mode = 'verySlow';
    await app.launch();
    expect(app.stores.launch.getState().status).toBe('ready');
  });

  it.each(['offline', 'fail', 'unavailable', 'verySlow'] as const)(
    'keeps the cache quietly in mode %s',
    async (mode) => {
      const app = await launchAsPro();
      Object.assign(app.billing, { mode, ownedProductIds: [] });
      await runToCompletion(app.setAppStates('background', 'active'));
      expect(getEntitlements(app).pro).toBe(true);
      expect(app.toasts).toEqual([]);
    },
  );

  it('does not report a failed cache write when ownership is unchanged', async () => {
    const app = await launchApp();
    app.failStorageCalls(({ isWrite }) => isWrite);
    await app.setAppStates('background', 'active');
    expect(app.toasts).toEqual([]);
  });
});

describe('Restore purchases', () => {
  it('replaces the cache and reports what it found', async () => {
    const app = await launchAsPro();
    app.billing.ownedProductIds = [PACK_PRODUCT_ID];
    await app.stores.billing.getState().restorePurchases();
    const entitlements = { pro: false, packsOwned: ['creators'] };
    expect(app.toasts).toMatchObject([{ code: 'restoreSucceeded', entitlements }]);
    expect(JSON.parse(app.storedEntries.get('entitlements')!).data).toMatchObject(entitlements);
  });

  it.each([
    ['fail', 'failed'],
    ['offline', 'offline'],
    ['verySlow', 'timeout'],
  ] as const)('in mode %s reports %s and keeps the cache', async (mode, errorCode) => {
    const app = await launchAsPro();
    Object.assign(app.billing, { mode, ownedProductIds: [] });
    await runToCompletion(app.stores.billing.getState().restorePurchases());
    expect(app.toasts).toEqual([{ code: 'billingFailed', errorCode }]);
    expect(getEntitlements(app).pro).toBe(true);
  });
});

describe('an unreadable cache', () => {
  async function launchWithUnreadableCache() {
    const { storedEntries } = await launchAsPro();
    const app = await createApp({ storedEntries });
    app.failStorageCalls(({ keys, isWrite }) => !isWrite && keys.includes('entitlements'));
    app.billing.mode = 'offline';
    await app.launch();
    return app;
  }

  it('does not block the launch', async () => {
    expect((await launchWithUnreadableCache()).stores.launch.getState().status).toBe('ready');
  });

  it('is not overwritten by a purchase of another product', async () => {
    const app = await launchWithUnreadableCache();
    app.billing.mode = 'normal';
    await app.stores.billing.getState().purchaseProduct(PACK_PRODUCT_ID);
    expect(app.storedEntries.get('entitlements')).toContain('"pro":true');
  });
});

describe('a lapse', () => {
  async function launchAndLapse() {
    const app = await launchAsPro(['dog', 'cat']);
    await app.submitEntry();
    app.billing.ownedProductIds = [];
    await app.setAppStates('background', 'active');
    return app;
  }

  it('reverts new submissions to 5 perspectives', async () => {
    const app = await launchAndLapse();
    await app.submitEntry();
    expect(app.getActiveRecord()?.submission.mode).toBe('free');
    expect(app.getCards()).toHaveLength(5);
  });

  it('keeps the selection', async () => {
    expect(getSelection(await launchAndLapse())).toEqual(['dog', 'cat']);
  });

  it('keeps the history', async () => {
    const app = await launchAndLapse();
    expect(await app.readStoredRecords()).toMatchObject([{ submission: { mode: 'pro' } }]);
  });
});

describe('a newly owned pack', () => {
  it('joins a non-empty selection when purchased', async () => {
    const app = await launchAsPro(['dog']);
    await app.stores.billing.getState().purchaseProduct(PACK_PRODUCT_ID);
    expect(getSelection(app)).toEqual(['dog', ...PACK_PERSONA_IDS]);
  });

  it('joins a non-empty selection when a refresh finds it', async () => {
    const app = await launchAsPro(['dog']);
    app.billing.ownedProductIds.push(PACK_PRODUCT_ID);
    await app.setAppStates('background', 'active');
    expect(getSelection(app)).toEqual(['dog', ...PACK_PERSONA_IDS]);
  });

  it('leaves an empty selection empty', async () => {
    const app = await launchAsPro();
    await app.stores.billing.getState().purchaseProduct(PACK_PRODUCT_ID);
    expect(getSelection(app)).toEqual([]);
  });

  it('is not selected again after the user has deselected it', async () => {
    const app = await launchAsPro(['dog']);
    await app.stores.billing.getState().purchaseProduct(PACK_PRODUCT_ID);
    await app.stores.settings.getState().updateSettings({ selectedPersonaIds: ['dog'] });
    await app.setAppStates('background', 'active');
    expect(getSelection(app)).toEqual(['dog']);
  });
});
