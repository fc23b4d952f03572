import type { Entitlement } from './entitlement';

const NOT_LISTED_GRACE_PERIOD_MS = 24 * 60 * 60 * 1000;

/**
 * The entitlement after the store reported no purchase at `checkedAt`. It is
 * the same object when nothing changes. Google Play's cache can omit a valid
 * purchase, so `notListed` revokes only when it repeats a day later.
 */
export function applyMissingPurchase(
  entitlement: Entitlement,
  reason: 'revoked' | 'notListed' | 'unknown',
  checkedAt: string,
): Entitlement {
  if (!entitlement.proActive || reason === 'unknown') {
    return entitlement;
  }
  if (reason === 'notListed') {
    if (entitlement.notListedSince === null) {
      return { ...entitlement, notListedSince: checkedAt };
    }
    const elapsedMs =
      Date.parse(checkedAt) - Date.parse(entitlement.notListedSince);
    if (elapsedMs < NOT_LISTED_GRACE_PERIOD_MS) {
      return entitlement;
    }
  }
  return { ...entitlement, proActive: false, notListedSince: null };
}
