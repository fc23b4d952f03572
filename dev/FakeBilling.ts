import { AppError } from '../src/domain/errors';
import type {
  BillingService,
  PurchaseResult,
  StoreEntitlement,
  StoreProduct,
  StorePurchase,
} from '../src/services/billingService';
import type { ConnectivityMonitor } from '../src/services/device';
import type { KeyValueStore } from './fakes/keyValueStore';

/**
 * - `success`, `cancel`: the result of `buy`.
 * - `offline`: calls reject with `offline`; `unavailable`: with `billingUnavailable`.
 * - `slow`: calls never settle.
 * - `refund`: the store revokes the purchase, and `buy` is cancelled.
 * - `pending`: `buy` is pending until `completePurchase`.
 * - `lateSuccess`: `buy` succeeds after `LATE_SUCCESS_DELAY_MS`, or on `completePurchase`.
 */
export const BILLING_MODES = [
  'success',
  'cancel',
  'offline',
  'slow',
  'refund',
  'pending',
  'lateSuccess',
  'unavailable',
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

export const LATE_SUCCESS_DELAY_MS = 20_000;
export const FAKE_PRODUCT: StoreProduct = {
  productId: 'findmark_pro',
  displayPrice: '$29.99',
};

interface StoreAccount {
  purchase: StorePurchase | null;
  purchaseCount: number;
  isRevoked: boolean;
}

export interface FakeBillingOptions {
  mode?: BillingMode;
  /** Holds the store account, which outlives the app. */
  accountStore?: KeyValueStore;
  connectivity?: ConnectivityMonitor;
}

const ACCOUNT_KEY = 'account';

export class FakeBilling implements BillingService {
  /** The argument of each successful `acknowledge` call. */
  readonly acknowledgedTokens: string[] = [];
  private mode: BillingMode = 'success';
  private readonly accountStore: KeyValueStore;
  private readonly connectivity: ConnectivityMonitor | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(options: FakeBillingOptions = {}) {
    this.accountStore = options.accountStore ?? new Map<string, string>();
    this.connectivity = options.connectivity;
    this.setMode(options.mode ?? 'success');
  }

  setMode(mode: BillingMode): void {
    this.mode = mode;
    if (mode === 'refund') {
      this.updateAccount({ purchase: null, isRevoked: true });
      this.notifyListeners();
    }
  }

  /** The store confirms a payment: a pending one, a late one, or one made elsewhere. */
  completePurchase(): StorePurchase {
    const purchase = this.storePurchase();
    this.notifyListeners();
    return purchase;
  }

  /** What the store account owns, in any mode. */
  getOwnedPurchase(): StorePurchase | null {
    return this.readAccount().purchase;
  }

  async getProduct(): Promise<StoreProduct> {
    await this.connectToStore();
    return FAKE_PRODUCT;
  }

  async buy(): Promise<PurchaseResult> {
    await this.connectToStore();
    switch (this.mode) {
      case 'cancel':
      case 'refund':
        return { outcome: 'cancelled' };
      case 'pending':
        return { outcome: 'pending' };
      case 'lateSuccess':
        await this.waitForLatePayment();
        break;
    }
    return { outcome: 'purchased', purchase: this.storePurchase() };
  }

  async restore(): Promise<StorePurchase | null> {
    await this.connectToStore();
    return this.getOwnedPurchase();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.connectToStore();
    const { purchase, isRevoked } = this.readAccount();
    return purchase
      ? { isActive: true, purchase }
      : { isActive: false, reason: isRevoked ? 'revoked' : 'notListed' };
  }

  async acknowledge(purchaseToken: string): Promise<void> {
    await this.connectToStore();
    const purchase = this.getOwnedPurchase();
    if (purchase?.purchaseToken !== purchaseToken) {
      throw new AppError('billingUnavailable', 'Unknown purchaseToken');
    }
    this.updateAccount({ purchase: { ...purchase, isAcknowledged: true } });
    this.acknowledgedTokens.push(purchaseToken);
  }

  subscribe(onChange: () => void): () => void {
    this.listeners.add(onChange);
    return () => {
      this.listeners.delete(onChange);
    };
  }

  private async connectToStore(): Promise<void> {
    const isOnline = (await this.connectivity?.isOnline()) ?? true;
    if (this.mode === 'offline' || !isOnline) {
      throw new AppError('offline', 'The store is unreachable');
    }
    if (this.mode === 'unavailable') {
      throw new AppError('billingUnavailable', 'The store refused the call');
    }
    if (this.mode === 'slow') {
      await new Promise(() => {});
    }
  }

  private waitForLatePayment(): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(
        () => this.completePurchase(),
        LATE_SUCCESS_DELAY_MS,
      );
      const unsubscribe = this.subscribe(() => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      });
    });
  }

  private storePurchase(): StorePurchase {
    const account = this.readAccount();
    if (account.purchase) {
      return account.purchase;
    }
    const purchaseCount = account.purchaseCount + 1;
    const purchase = {
      productId: FAKE_PRODUCT.productId,
      purchaseToken: `fake-purchase-token-${purchaseCount}`,
      isAcknowledged: false,
    };
    this.updateAccount({ purchase, purchaseCount, isRevoked: false });
    return purchase;
  }

  private readAccount(): StoreAccount {
    const json = this.accountStore.get(ACCOUNT_KEY);
    return json
      ? JSON.parse(json)
      : { purchase: null, purchaseCount: 0, isRevoked: false };
  }

  private updateAccount(changes: Partial<StoreAccount>): void {
    const account = { ...this.readAccount(), ...changes };
    this.accountStore.set(ACCOUNT_KEY, JSON.stringify(account));
  }

  private notifyListeners(): void {
    [...this.listeners].forEach(listener => listener());
  }
}
