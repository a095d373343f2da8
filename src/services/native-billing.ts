import { z } from 'zod';

import { type Billing, BillingError } from './billing';

/** The native module that is wired in at release. docs/billing.md gives its contract. */
export interface BillingModule {
  getProducts(productIds: string[]): Promise<unknown>;
  purchase(productId: string, anonymousId: string): Promise<unknown>;
  restore(anonymousId: string): Promise<unknown>;
  manageSubscription(): Promise<unknown>;
}

const productsSchema = z.array(
  z.object({ productId: z.string(), localizedPrice: z.string().min(1) }),
);
const moduleErrorSchema = z.object({
  code: z.enum(['cancelled', 'refused', 'pending', 'offline', 'unavailable']),
});

export function createNativeBilling(
  billingModule: BillingModule | null,
  getAnonymousId: () => Promise<string>,
): Billing {
  async function callModule<Reply>(
    replySchema: z.ZodType<Reply>,
    sendRequest: (target: BillingModule) => Promise<unknown>,
  ): Promise<Reply> {
    if (!billingModule) throw new BillingError('unavailable');
    try {
      return replySchema.parse(await sendRequest(billingModule));
    } catch (error) {
      throw new BillingError(moduleErrorSchema.safeParse(error).data?.code ?? 'failed');
    }
  }

  return {
    getAnonymousId,
    getProducts: (productIds) =>
      callModule(productsSchema, (target) => target.getProducts(productIds)),
    purchase: (productId) =>
      callModule(
        z.object({ productId: z.literal(productId), transactionId: z.string().min(1) }),
        async (target) => target.purchase(productId, await getAnonymousId()),
      ),
    restore: () =>
      callModule(z.array(z.string()), async (target) => target.restore(await getAnonymousId())),
    async manageSubscription() {
      await callModule(z.unknown(), (target) => target.manageSubscription());
    },
  };
}
