import { describe, expect, it } from 'vitest';

import { createEntitlements, getOwnedProductIds } from './entitlements';

const CHECKED_AT = '2026-03-14T09:00:00.000Z';
const PRODUCT_IDS = ['app.otherwise.journal.pro.monthly', 'app.otherwise.journal.pack.creators'];

describe('entitlements', () => {
  it('maps product ids to Pro and packs', () => {
    expect(createEntitlements(PRODUCT_IDS, new Date(CHECKED_AT))).toEqual({
      pro: true,
      packsOwned: ['creators'],
      checkedAt: CHECKED_AT,
    });
  });

  it('grants nothing for an unknown product id', () => {
    expect(createEntitlements(['pro'], new Date())).toMatchObject({ pro: false, packsOwned: [] });
  });

  it('maps entitlements back to distinct product ids', () => {
    const entitlements = createEntitlements([...PRODUCT_IDS, ...PRODUCT_IDS], new Date());
    expect(getOwnedProductIds(entitlements)).toEqual(PRODUCT_IDS);
  });
});
