export interface StoreProduct {
  productId: string;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
}

export interface StorePurchase {
  productId: string;
  purchaseToken: string;
  isAcknowledged: boolean;
}

export type PurchaseResult =
  | { outcome: 'purchased'; purchase: StorePurchase }
  | { outcome: 'pending' }
  | { outcome: 'cancelled' };

/**
 * `revoked` is the store's explicit refund signal. `notListed` is a successful
 * online Google Play query that lacks the purchase, which a stale cache can
 * also cause. `unknown` is no evidence either way.
 */
export type StoreEntitlement =
  | { isActive: true; purchase: StorePurchase }
  | { isActive: false; reason: 'revoked' | 'notListed' | 'unknown' };

/** Calls reject with AppError `offline` or `billingUnavailable`. */
export interface BillingService {
  getProduct(): Promise<StoreProduct>;
  buy(): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt. Null when nothing is owned. */
  restore(): Promise<StorePurchase | null>;
  /** Never prompts. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Tells the store that the purchase is stored. Idempotent. */
  acknowledge(purchaseToken: string): Promise<void>;
  /** Reports that `getEntitlement` may have changed. Returns `unsubscribe`. */
  subscribe(onChange: () => void): () => void;
}
