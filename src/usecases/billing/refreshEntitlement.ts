import { applyMissingPurchase } from '../../domain/entitlementRules';
import {
  readEntitlement,
  writeEntitlement,
} from '../../repositories/singletons';
import { getTimestamp, type AppContext } from '../appContext';
import { applyBillingTimeout } from './applyBillingTimeout';
import { grantPurchase } from './grantPurchase';

/** Applies the store's response. Without one, it rejects and changes nothing. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  const { database, services } = context;
  const storedBefore = await readEntitlement(database.reader);
  const result = await applyBillingTimeout(services.billing.getEntitlement());
  if (result.isActive) {
    return grantPurchase(context, result.purchase);
  }
  if (!storedBefore?.proActive) {
    return;
  }
  await database.write(async transaction => {
    const stored = await readEntitlement(transaction);
    // The response does not cover a purchase that was granted after the query.
    if (stored?.purchaseToken !== storedBefore.purchaseToken) {
      return;
    }
    const now = getTimestamp(context);
    const updated = applyMissingPurchase(stored, result.reason, now);
    if (updated !== stored) {
      await writeEntitlement(transaction, updated);
    }
  });
}
