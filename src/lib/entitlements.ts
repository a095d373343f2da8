import { z } from 'zod';

import { packIdSchema, PRO_PRODUCT_ID, VOICE_PACKS } from '@/data/voice-packs';

export const entitlementsSchema = z.object({
  pro: z.boolean(),
  packsOwned: z.array(packIdSchema),
  checkedAt: z.iso.datetime(),
});

export type Entitlements = z.infer<typeof entitlementsSchema>;

/** Unknown ids in `ownedProductIds` grant nothing. */
export function createEntitlements(ownedProductIds: string[], checkedAt: Date): Entitlements {
  const ownedPacks = VOICE_PACKS.filter((pack) => ownedProductIds.includes(pack.productId));
  return {
    pro: ownedProductIds.includes(PRO_PRODUCT_ID),
    packsOwned: ownedPacks.map((pack) => pack.id),
    checkedAt: checkedAt.toISOString(),
  };
}

export function getOwnedProductIds({ pro, packsOwned }: Entitlements): string[] {
  const ownedPacks = VOICE_PACKS.filter((pack) => packsOwned.includes(pack.id));
  return [...(pro ? [PRO_PRODUCT_ID] : []), ...ownedPacks.map((pack) => pack.productId)];
}
