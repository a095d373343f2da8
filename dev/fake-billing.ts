import { PRO_PRODUCT_ID } from '@/data/voice-packs';
import { waitForDelay } from '@/lib/timeout';
import { type Billing, BillingError, type Product, type Purchase } from '@/services/billing';

export const BILLING_MODES = [
  'normal',
  'slow',
  'verySlow',
  'offline',
  'fail',
  'refuse',
  'cancel',
  'pending',
  'productMissing',
  'unavailable',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

/** `verySlow` answers after the app's 20 s timeout. */
const DELAYS_MS: Partial<Record<BillingMode, number>> = { slow: 4000, verySlow: 25_000 };
const CALL_ERRORS = { offline: 'offline', unavailable: 'unavailable' } as const;
const PURCHASE_ERRORS = {
  fail: 'failed',
  refuse: 'refused',
  cancel: 'cancelled',
  pending: 'pending',
} as const;

/** A store account in memory. In `pending` mode a purchase is owned once the mode changes. */
export class FakeBilling implements Billing {
  mode: BillingMode = 'normal';
  ownedProductIds: string[] = [];
  onOwnershipChange: (ownedProductIds: string[]) => void = () => undefined;
  private pendingProductIds: string[] = [];

  constructor(readonly getAnonymousId: () => Promise<string>) {}

  async getProducts(productIds: string[]): Promise<Product[]> {
    await this.simulateNetwork();
    const listedIds =
      this.mode === 'productMissing' ? productIds.filter((_, index) => index !== 1) : productIds;
    return listedIds.map((productId) => ({
      productId,
      localizedPrice: productId === PRO_PRODUCT_ID ? '$4.99' : '$2.99',
    }));
  }

  async purchase(productId: string): Promise<Purchase> {
    await this.simulateNetwork();
    if (this.mode === 'pending') this.pendingProductIds.push(productId);
    this.throwForMode(PURCHASE_ERRORS);
    this.addProducts([productId]);
    return { productId, transactionId: `${await this.getAnonymousId()}:${productId}` };
  }

  async restore(): Promise<string[]> {
    if (this.mode !== 'pending') this.addProducts(this.pendingProductIds.splice(0));
    // A slow reply describes the account as it was when the request was made.
    const ownedProductIds = [...this.ownedProductIds];
    await this.simulateNetwork();
    this.throwForMode({ fail: 'failed' });
    return ownedProductIds;
  }

  async manageSubscription(): Promise<void> {
    await this.simulateNetwork();
  }

  private addProducts(productIds: string[]): void {
    if (productIds.length === 0) return;
    this.ownedProductIds = [...new Set([...this.ownedProductIds, ...productIds])];
    this.onOwnershipChange(this.ownedProductIds);
  }

  private throwForMode(errorCodes: Partial<Record<BillingMode, BillingError['code']>>): void {
    const errorCode = errorCodes[this.mode];
    if (errorCode) throw new BillingError(errorCode);
  }

  private async simulateNetwork(): Promise<void> {
    const delayMs = DELAYS_MS[this.mode];
    if (delayMs) await waitForDelay(delayMs);
    this.throwForMode(CALL_ERRORS);
  }
}
