import type { StoreProduct } from '../../services/billingService';
import type { AppContext } from '../appContext';
import { applyBillingTimeout } from './applyBillingTimeout';

export function loadProduct({ services }: AppContext): Promise<StoreProduct> {
  return applyBillingTimeout(services.billing.getProduct());
}
