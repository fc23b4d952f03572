import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** `purchaseToken` is empty unless `state` is `purchased`. */
export type PurchaseStatus = {
  /** Only `purchase` reports `cancelled`, and only iOS reports `revoked`. */
  state: 'purchased' | 'pending' | 'cancelled' | 'revoked' | 'absent';
  purchaseToken: string;
  isAcknowledged: boolean;
};

/** Promises reject with the code `offline` or `unavailable`. */
export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string>;
  /** Settles when the store's payment sheet closes. */
  purchase(productId: string): Promise<PurchaseStatus>;
  /** Reads the store's local cache. Never prompts. */
  queryPurchase(productId: string): Promise<PurchaseStatus>;
  /** Refreshes that cache. On iOS it shows the sign-in prompt. */
  syncPurchases(): Promise<void>;
  acknowledge(purchaseToken: string): Promise<void>;
  /** Starts `onPurchaseUpdated` events. Idempotent. */
  observePurchases(): void;
  /** The payload is a product id. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<string>;
}

// Codegen requires the default export.
export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
