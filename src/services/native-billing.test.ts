import { describe, expect, it, vi } from 'vitest';

import { type Billing, BillingError } from './billing';
import { createNativeBilling } from './native-billing';

const getAnonymousId = async () => 'anonymous-id';
const CALLS = {
  getProducts: (billing: Billing) => billing.getProducts(['pro']),
  purchase: (billing: Billing) => billing.purchase('pro'),
  restore: (billing: Billing) => billing.restore(),
  manageSubscription: (billing: Billing) => billing.manageSubscription(),
};

/** Returns the adapter on a module whose every method is `sendRequest`. */
function createBilling(sendRequest: () => Promise<unknown>, getId = getAnonymousId) {
  const billingModule = {
    getProducts: sendRequest,
    purchase: sendRequest,
    restore: sendRequest,
    manageSubscription: sendRequest,
  };
  return createNativeBilling(billingModule, getId);
}

describe('createNativeBilling', () => {
  it.each(Object.entries(CALLS))('rejects %s without the module', async (_method, sendCall) => {
    const billing = createNativeBilling(null, getAnonymousId);
    await expect(sendCall(billing)).rejects.toEqual(new BillingError('unavailable'));
  });

  it.each([
    ['getProducts', [{ productId: 'pro', localizedPrice: '4,99 €' }], [['pro']]],
    ['purchase', { productId: 'pro', transactionId: '7' }, ['pro', 'anonymous-id']],
    ['restore', ['pro'], ['anonymous-id']],
    ['manageSubscription', undefined, []],
  ] as const)('forwards %s and returns its reply', async (method, reply, expectedArguments) => {
    const sendRequest = vi.fn(async () => reply);
    expect(await CALLS[method](createBilling(sendRequest))).toEqual(reply);
    expect(sendRequest.mock.calls).toEqual([expectedArguments]);
  });

  it.each([
    ['getProducts', null],
    ['getProducts', [{ productId: 'pro', localizedPrice: 4.99 }]],
    ['getProducts', [{ productId: 'pro', localizedPrice: '' }]],
    ['purchase', undefined],
    ['purchase', { productId: 'pro', transactionId: '' }],
    ['purchase', { productId: 'another', transactionId: '7' }],
    ['restore', 'pro'],
    ['restore', [{ productId: 'pro' }]],
  ] as const)('rejects %s for the invalid reply %j', async (method, reply) => {
    const billing = createBilling(async () => reply);
    await expect(CALLS[method](billing)).rejects.toEqual(new BillingError('failed'));
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['refused', 'refused'],
    ['pending', 'pending'],
    ['offline', 'offline'],
    ['unavailable', 'unavailable'],
    ['E_UNKNOWN', 'failed'],
    [undefined, 'failed'],
  ] as const)('maps the error code %s to %s', async (code, expectedCode) => {
    const billing = createBilling(() =>
      Promise.reject(Object.assign(new Error('native'), { code })),
    );
    await expect(billing.purchase('pro')).rejects.toEqual(new BillingError(expectedCode));
  });

  it('starts no purchase when the anonymous id is unreadable', async () => {
    const sendRequest = vi.fn();
    const billing = createBilling(sendRequest, () => Promise.reject(new Error('unreadable')));
    await expect(billing.purchase('pro')).rejects.toEqual(new BillingError('failed'));
    expect(sendRequest).not.toHaveBeenCalled();
  });
});
