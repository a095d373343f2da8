import { CodedError } from '@/lib/coded-error';

export type BillingErrorCode =
  'cancelled' | 'refused' | 'pending' | 'offline' | 'unavailable' | 'timeout' | 'failed';

export class BillingError extends CodedError<BillingErrorCode> {}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}

export interface Product {
  productId: string;
  localizedPrice: string;
}

export interface Purchase {
  productId: string;
  transactionId: string;
}

/** The app stores' billing. Every method rejects with a `BillingError`. See docs/billing.md. */
export interface Billing {
  getProducts(productIds: string[]): Promise<Product[]>;
  purchase(productId: string): Promise<Purchase>;
  /** Returns the owned product ids. Never prompts. */
  restore(): Promise<string[]>;
  manageSubscription(): Promise<void>;
  getAnonymousId(): Promise<string>;
}
