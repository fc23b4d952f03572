import type { PurchaseResult } from '../../services/billingService';
import type { AppContext } from '../appContext';
import { applyBillingTimeout } from './applyBillingTimeout';
import { grantPurchase } from './grantPurchase';

export type BuyOutcome = PurchaseResult['outcome'];

/** A payment that completes after the timeout still grants Pro. */
export async function buyPro(context: AppContext): Promise<BuyOutcome> {
  async function applyResult(result: PurchaseResult): Promise<BuyOutcome> {
    if (result.outcome === 'purchased') {
      await grantPurchase(context, result.purchase);
    }
    return result.outcome;
  }

  const payment = context.services.billing.buy();
  return applyBillingTimeout(payment).then(applyResult, error => {
    // If this late grant fails, the next refresh finds the purchase.
    payment.then(applyResult).catch(() => undefined);
    throw error;
  });
}
