import {
  readEntitlement,
  writeEntitlement,
} from '../../repositories/singletons';
import type { StorePurchase } from '../../services/billingService';
import { getTimestamp, type AppContext } from '../appContext';
import { applyBillingTimeout } from './applyBillingTimeout';

/**
 * The only way to grant Pro. Idempotent. It acknowledges after the commit,
 * because the store refunds an unacknowledged purchase that was never stored.
 */
export async function grantPurchase(
  context: AppContext,
  { productId, purchaseToken, isAcknowledged }: StorePurchase,
): Promise<void> {
  await context.database.write(async transaction => {
    const stored = await readEntitlement(transaction);
    const isStored =
      stored?.proActive &&
      stored.purchaseToken === purchaseToken &&
      stored.notListedSince === null;
    if (!isStored) {
      await writeEntitlement(transaction, {
        proActive: true,
        productId,
        purchaseToken,
        verifiedAt: getTimestamp(context),
        notListedSince: null,
      });
    }
  });
  if (!isAcknowledged) {
    // After a failure it stays unacknowledged, so the next refresh retries.
    await applyBillingTimeout(
      context.services.billing.acknowledge(purchaseToken),
    ).catch(() => undefined);
  }
}
