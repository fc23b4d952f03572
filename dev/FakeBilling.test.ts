import { FakeBilling, LATE_SUCCESS_DELAY_MS } from './FakeBilling';

afterEach(() => jest.useRealTimers());

it('keeps a purchase across an app restart', async () => {
  const accountStore = new Map();
  await new FakeBilling({ accountStore }).buy();

  const entitlement = await new FakeBilling({ accountStore }).getEntitlement();

  expect(entitlement.isActive).toBe(true);
});

it('owns nothing until a pending purchase is completed', async () => {
  const billing = new FakeBilling({ mode: 'pending' });
  await billing.buy();
  expect(await billing.restore()).toBeNull();

  const purchase = billing.completePurchase();

  expect(await billing.restore()).toEqual(purchase);
});

it('confirms a late purchase after the delay', async () => {
  jest.useFakeTimers();
  const result = new FakeBilling({ mode: 'lateSuccess' }).buy();

  await jest.advanceTimersByTimeAsync(LATE_SUCCESS_DELAY_MS);

  expect((await result).outcome).toBe('purchased');
});

it('reports a refund as a revocation', async () => {
  const billing = new FakeBilling();
  await billing.buy();

  billing.setMode('refund');

  expect(await billing.getEntitlement()).toEqual({
    isActive: false,
    reason: 'revoked',
  });
});
