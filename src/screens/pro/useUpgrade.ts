import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAppContext } from '../../hooks/useAppContext';
import { buyPro, type BuyOutcome } from '../../usecases/billing/buyPro';
import { loadProduct } from '../../usecases/billing/loadProduct';
import {
  restorePro,
  type RestoreOutcome,
} from '../../usecases/billing/restorePro';

type StoreAction = 'buy' | 'restore';
type StoreOutcome = BuyOutcome | RestoreOutcome;

export interface Upgrade {
  displayPrice: string | undefined;
  isPriceLoading: boolean;
  pendingAction: StoreAction | null;
  /** The outcome of the last action, unless Pro itself shows it. */
  outcome: Exclude<StoreOutcome, 'purchased' | 'restored'> | null;
  /** From the last action or, before any, from loading the price. */
  error: Error | null;
  startAction(action: StoreAction): void;
  /** Repeats whatever caused `error`. */
  retry(): void;
}

export function useUpgrade(): Upgrade {
  const context = useAppContext();
  const product = useQuery({
    queryKey: ['product'],
    queryFn: () => loadProduct(context),
  });
  const action = useMutation({
    mutationFn: (name: StoreAction): Promise<StoreOutcome> =>
      name === 'buy' ? buyPro(context) : restorePro(context),
  });

  function reloadMissingPrice(): void {
    if (product.isError) {
      product.refetch();
    }
  }

  function startAction(name: StoreAction): void {
    reloadMissingPrice();
    action.mutate(name);
  }

  const clearErrors = useEffectEvent(() => {
    reloadMissingPrice();
    if (action.isError) {
      action.reset();
    }
  });
  useEffect(
    () =>
      context.services.connectivity.subscribe(isOnline => {
        if (isOnline) {
          clearErrors();
        }
      }),
    [context],
  );

  const { data: outcome = null } = action;
  return {
    displayPrice: product.data?.displayPrice,
    isPriceLoading: product.isPending,
    pendingAction: action.isPending ? action.variables : null,
    outcome: outcome === 'purchased' || outcome === 'restored' ? null : outcome,
    error: action.isIdle ? product.error : action.error,
    startAction,
    retry: () =>
      action.isError ? startAction(action.variables) : reloadMissingPrice(),
  };
}
