import { isProActive } from '../../repositories/singletons';
import type { AppContext } from '../appContext';
import { loadList } from '../lists/loadList';

export interface Access {
  isPro: boolean;
  /** Customers stay readable without Pro, after a refund or a restore. */
  showsCustomers: boolean;
}

export async function loadAccess(context: AppContext): Promise<Access> {
  const isPro = await isProActive(context.database.reader);
  const showsCustomers =
    isPro || (await loadList(context, 'customers', 1)).length > 0;
  return { isPro, showsCustomers };
}
