import { selectAndroid } from '../../../test/libraryFakes/setupNativeLibraries';
import { createBillingService } from './billing';

jest.mock('../../../specs/NativeStoreBilling', () => ({
  getDisplayPrice: jest.fn(async () => '€29.99'),
  purchase: jest.fn(),
  queryPurchase: jest.fn(),
  syncPurchases: jest.fn(async () => {}),
}));

const store = jest.requireMock('../../../specs/NativeStoreBilling');
const PURCHASED = {
  state: 'purchased',
  purchaseToken: 'token',
  isAcknowledged: false,
};
const purchase = {
  productId: 'findmark_pro',
  purchaseToken: 'token',
  isAcknowledged: false,
};

function createBilling({ isOnline = true } = {}) {
  return createBillingService({
    isOnline: async () => isOnline,
    subscribe: () => () => {},
  });
}

test.each(['getProduct', 'buy', 'restore'] as const)(
  'rejects %s while offline',
  async method => {
    await expect(
      createBilling({ isOnline: false })[method](),
    ).rejects.toMatchObject({ code: 'offline' });
  },
);

test.each([
  ['offline', 'offline'],
  ['unavailable', 'billingUnavailable'],
])('maps the native code %s to %s', async (nativeCode, code) => {
  store.purchase.mockRejectedValueOnce({ code: nativeCode });

  await expect(createBilling().buy()).rejects.toMatchObject({ code });
});

test.each([
  [PURCHASED, { outcome: 'purchased', purchase }],
  [{ state: 'pending' }, { outcome: 'pending' }],
  [{ state: 'cancelled' }, { outcome: 'cancelled' }],
])('reports the purchase status %j', async (status, expected) => {
  store.purchase.mockResolvedValueOnce(status);

  expect(await createBilling().buy()).toEqual(expected);
});

test('restores a purchase after syncing with the store', async () => {
  store.queryPurchase.mockResolvedValueOnce(PURCHASED);

  expect(await createBilling().restore()).toEqual(purchase);
  expect(store.syncPurchases).toHaveBeenCalled();
});

test('reads the entitlement offline without the sign-in prompt', async () => {
  store.queryPurchase.mockResolvedValueOnce(PURCHASED);

  expect(await createBilling({ isOnline: false }).getEntitlement()).toEqual({
    isActive: true,
    purchase,
  });
  expect(store.syncPurchases).not.toHaveBeenCalled();
});

async function expectInactiveReason(
  state: string,
  reason: string,
  options = {},
) {
  store.queryPurchase.mockResolvedValueOnce({ state });
  expect(await createBilling(options).getEntitlement()).toEqual({
    isActive: false,
    reason,
  });
}

test('reports a revocation on iOS', () =>
  expectInactiveReason('revoked', 'revoked'));

test('treats an absent purchase on iOS as unknown', () =>
  expectInactiveReason('absent', 'unknown'));

describe('on Android', () => {
  beforeEach(() => selectAndroid());

  test('reports an absent purchase as notListed while the store answers', () =>
    expectInactiveReason('absent', 'notListed'));

  test('treats a pending purchase as unknown', () =>
    expectInactiveReason('pending', 'unknown'));

  test('treats an absent purchase as unknown while offline', () =>
    expectInactiveReason('absent', 'unknown', { isOnline: false }));

  test('treats an absent purchase as unknown when the product query fails', () => {
    store.getDisplayPrice.mockRejectedValueOnce({ code: 'unavailable' });
    return expectInactiveReason('absent', 'unknown');
  });
});
