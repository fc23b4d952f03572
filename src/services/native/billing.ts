import { Platform } from 'react-native';
import StoreBilling, {
  type PurchaseStatus,
} from '../../../specs/NativeStoreBilling';
import { AppError } from '../../domain/errors';
import type { BillingService, StorePurchase } from '../billingService';
import type { ConnectivityMonitor } from '../device';
import { getErrorCode, getErrorMessage } from './nativeErrors';

const PRODUCT_ID = 'findmark_pro';

function throwBillingError(error: unknown): never {
  throw new AppError(
    getErrorCode(error) === 'offline' ? 'offline' : 'billingUnavailable',
    getErrorMessage(error),
  );
}

function toPurchase(status: PurchaseStatus): StorePurchase {
  const { purchaseToken, isAcknowledged } = status;
  return { productId: PRODUCT_ID, purchaseToken, isAcknowledged };
}

function queryPurchase(): Promise<PurchaseStatus> {
  return StoreBilling.queryPurchase(PRODUCT_ID).catch(throwBillingError);
}

export function createBillingService(
  connectivity: ConnectivityMonitor,
): BillingService {
  /** Google Play answers from its cache while offline, without an error. */
  async function assertOnline(): Promise<void> {
    if (!(await connectivity.isOnline())) {
      throw new AppError('offline', 'The device has no network connection');
    }
  }

  async function getDisplayPrice(): Promise<string> {
    await assertOnline();
    return StoreBilling.getDisplayPrice(PRODUCT_ID).catch(throwBillingError);
  }

  /** On iOS a refund is explicit, so an absent purchase is no evidence. */
  async function isAbsenceReliable(): Promise<boolean> {
    return (
      Platform.OS === 'android' &&
      getDisplayPrice().then(
        () => true,
        () => false,
      )
    );
  }

  return {
    getProduct: async () => ({
      productId: PRODUCT_ID,
      displayPrice: await getDisplayPrice(),
    }),

    async buy() {
      await assertOnline();
      const status =
        await StoreBilling.purchase(PRODUCT_ID).catch(throwBillingError);
      switch (status.state) {
        case 'purchased':
          return { outcome: 'purchased', purchase: toPurchase(status) };
        case 'pending':
          return { outcome: 'pending' };
        case 'cancelled':
          return { outcome: 'cancelled' };
        default:
          throw new AppError(
            'billingUnavailable',
            `purchase ended with state=${status.state}`,
          );
      }
    },

    async restore() {
      await assertOnline();
      await StoreBilling.syncPurchases().catch(throwBillingError);
      const status = await queryPurchase();
      return status.state === 'purchased' ? toPurchase(status) : null;
    },

    async getEntitlement() {
      const status = await queryPurchase();
      if (status.state === 'purchased') {
        return { isActive: true, purchase: toPurchase(status) };
      }
      if (status.state === 'revoked') {
        return { isActive: false, reason: 'revoked' };
      }
      const isNotListed =
        status.state === 'absent' && (await isAbsenceReliable());
      return { isActive: false, reason: isNotListed ? 'notListed' : 'unknown' };
    },

    acknowledge: purchaseToken =>
      StoreBilling.acknowledge(purchaseToken).catch(throwBillingError),

    subscribe(onChange) {
      const subscription = StoreBilling.onPurchaseUpdated(() => onChange());
      StoreBilling.observePurchases();
      return () => subscription.remove();
    },
  };
}
