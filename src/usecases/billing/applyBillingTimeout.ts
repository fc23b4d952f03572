import { AppError } from '../../domain/errors';

export const BILLING_TIMEOUT_MS = 15_000;

/** Rejects with `timeout`. The store call itself cannot be cancelled. */
export function applyBillingTimeout<Result>(
  storeCall: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const message = `Store call exceeded timeoutMs=${BILLING_TIMEOUT_MS}`;
      reject(new AppError('timeout', message));
    }, BILLING_TIMEOUT_MS);
    storeCall.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
