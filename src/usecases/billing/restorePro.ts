import type { AppContext } from '../appContext';
import { applyBillingTimeout } from './applyBillingTimeout';
import { grantPurchase } from './grantPurchase';

export type RestoreOutcome = 'restored' | 'nothingToRestore';

/** Never removes Pro: another store account also has nothing to restore. */
export async function restorePro(context: AppContext): Promise<RestoreOutcome> {
  const purchase = await applyBillingTimeout(
    context.services.billing.restore(),
  );
  if (purchase === null) {
    return 'nothingToRestore';
  }
  await grantPurchase(context, purchase);
  return 'restored';
}
