import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { LATE_SUCCESS_DELAY_MS } from '../../../test/FakeBilling';
import { isProActive, readEntitlement } from '../../repositories/singletons';
import { closeAppContext } from '../appContext';
import { BILLING_TIMEOUT_MS } from './applyBillingTimeout';
import { buyPro } from './buyPro';
import { loadProduct } from './loadProduct';
import { refreshEntitlement } from './refreshEntitlement';
import { restorePro } from './restorePro';

const DAY_MS = 86_400_000;

let context: TestContext;
let billing: TestContext['services']['billing'];
let grantCount: number;

async function startApp(services?: TestContext['services']) {
  context = await createTestContext(services);
  billing = context.services.billing;
  context.database.subscribe(changes => {
    grantCount += changes.filter(
      ({ tableName, kind }) => tableName === 'entitlement' && kind === 'insert',
    ).length;
  });
}

function hasPro() {
  return isProActive(context.database.reader);
}

/** Resolves to the error code of `operation` after the billing timeout. */
async function getErrorCode(operation: () => Promise<unknown>) {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const errorCode = operation().then(
    () => null,
    error => error.code,
  );
  await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);
  return errorCode;
}

async function refreshWithReason(reason: 'notListed' | 'unknown') {
  jest
    .spyOn(billing, 'getEntitlement')
    .mockResolvedValueOnce({ isActive: false, reason });
  await refreshEntitlement(context);
}

beforeEach(() => {
  grantCount = 0;
  return startApp();
});

afterEach(() => jest.useRealTimers());

describe('billing modes', () => {
  it('success: stores the token with its verification time', async () => {
    expect(await buyPro(context)).toBe('purchased');
    expect(await readEntitlement(context.database.reader)).toMatchObject({
      proActive: true,
      productId: 'findmark_pro',
      purchaseToken: billing.getOwnedPurchase()!.purchaseToken,
      verifiedAt: '2027-01-11T09:00:00.000Z',
    });
  });

  it('cancel: grants nothing', async () => {
    billing.setMode('cancel');
    expect(await buyPro(context)).toBe('cancelled');
    expect(await hasPro()).toBe(false);
  });

  it.each([
    ['offline', 'offline'],
    ['unavailable', 'billingUnavailable'],
    ['slow', 'timeout'],
  ] as const)(
    '%s: each call rejects with %s and grants nothing',
    async (mode, code) => {
      billing.setMode(mode);
      for (const useCase of [loadProduct, buyPro, restorePro]) {
        expect(await getErrorCode(() => useCase(context))).toBe(code);
      }
      expect(await hasPro()).toBe(false);
    },
  );

  it('refund: revokes at the next refresh', async () => {
    await buyPro(context);
    billing.setMode('refund');
    await refreshEntitlement(context);
    expect(await hasPro()).toBe(false);
  });

  it('pending: grants only after the store confirms', async () => {
    billing.setMode('pending');
    expect(await buyPro(context)).toBe('pending');
    await refreshEntitlement(context);
    expect(await hasPro()).toBe(false);
    billing.completePurchase();
    await refreshEntitlement(context);
    expect(await hasPro()).toBe(true);
  });

  it('lateSuccess: times out, then grants once', async () => {
    billing.setMode('lateSuccess');
    expect(await getErrorCode(() => buyPro(context))).toBe('timeout');
    expect(await hasPro()).toBe(false);
    await jest.advanceTimersByTimeAsync(LATE_SUCCESS_DELAY_MS);
    expect(await hasPro()).toBe(true);
    await refreshEntitlement(context);
    expect(grantCount).toBe(1);
  });
});

describe('granting', () => {
  it('grants once for a purchase confirmed while the app was closed', async () => {
    await closeAppContext(context);
    billing.completePurchase();
    await startApp(context.services);
    await refreshEntitlement(context);
    await refreshEntitlement(context);
    expect(await hasPro()).toBe(true);
    expect(grantCount).toBe(1);
    expect(billing.acknowledgedTokens).toHaveLength(1);
  });

  it('grants once when buy, restore and a refresh overlap', async () => {
    billing.completePurchase();
    await Promise.all([
      buyPro(context),
      restorePro(context),
      refreshEntitlement(context),
    ]);
    expect(grantCount).toBe(1);
  });

  it('does not acknowledge a purchase that could not be stored', async () => {
    context.services.setControls({ freeStorage: 'full' });
    await expect(buyPro(context)).rejects.toThrow();
    expect(billing.acknowledgedTokens).toEqual([]);
  });

  it('retries a failed acknowledgement at the next refresh', async () => {
    jest
      .spyOn(billing, 'acknowledge')
      .mockRejectedValueOnce(new Error('Disconnected'));
    expect(await buyPro(context)).toBe('purchased');
    expect(billing.acknowledgedTokens).toEqual([]);
    await refreshEntitlement(context);
    expect(billing.acknowledgedTokens).toHaveLength(1);
  });

  it('restores an owned purchase', async () => {
    billing.completePurchase();
    expect(await restorePro(context)).toBe('restored');
    expect(await hasPro()).toBe(true);
  });
});

describe('revoking', () => {
  beforeEach(() => buyPro(context));

  it.each(['offline', 'unavailable', 'slow'] as const)(
    'keeps Pro through a year in mode %s',
    async mode => {
      billing.setMode(mode);
      expect(
        await getErrorCode(() => refreshEntitlement(context)),
      ).not.toBeNull();
      context.services.clock.advanceTime(365 * DAY_MS);
      expect(
        await getErrorCode(() => refreshEntitlement(context)),
      ).not.toBeNull();
      expect(await hasPro()).toBe(true);
    },
  );

  it('keeps Pro when Restore finds nothing', async () => {
    jest.spyOn(billing, 'restore').mockResolvedValueOnce(null);
    expect(await restorePro(context)).toBe('nothingToRestore');
    expect(await hasPro()).toBe(true);
  });

  it.each([
    ['notListed', DAY_MS, false],
    ['notListed', DAY_MS - 1, true],
    ['notListed', -2 * DAY_MS, true],
    ['unknown', 365 * DAY_MS, true],
  ] as const)(
    '%s twice, %d ms apart, leaves proActive=%s',
    async (reason, intervalMs, expected) => {
      await refreshWithReason(reason);
      context.services.clock.advanceTime(intervalMs);
      await refreshWithReason(reason);
      expect(await hasPro()).toBe(expected);
    },
  );

  it('restarts the grace period when the purchase is listed again', async () => {
    await refreshWithReason('notListed');
    await refreshEntitlement(context);
    context.services.clock.advanceTime(2 * DAY_MS);
    await refreshWithReason('notListed');
    expect(await hasPro()).toBe(true);
  });

  it('ignores a refund that predates a new purchase', async () => {
    billing.setMode('refund');
    jest.spyOn(billing, 'getEntitlement').mockImplementationOnce(async () => {
      billing.setMode('success');
      await buyPro(context);
      return { isActive: false, reason: 'revoked' };
    });
    await refreshEntitlement(context);
    expect(await hasPro()).toBe(true);
  });
});
