import { createDevSettings } from '../../dev/devSettings';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeReceiptVerifier } from '../../dev/functions/createFakeReceiptVerifier';
import { unavailableBilling } from '../../services/billing/unavailableBilling';
import { createMemoryStorage } from '../support/createMemoryStorage';

// The contract of docs/billing.md. Each `setUp` starts with a store account that owns nothing.

const STORES = [
  {
    name: 'fakeBilling',
    setUp: () => ({
      billing: createFakeBilling({
        settings: createDevSettings(),
        asyncStorage: createMemoryStorage(),
      }),
      verifier: createFakeReceiptVerifier(),
    }),
  },
];
const NO_STORE = { name: 'unavailableBilling', setUp: () => ({ billing: unavailableBilling }) };

describe.each([...STORES, NO_STORE])('$name as a Billing', ({ setUp }) => {
  test('reports the free plan before a purchase', async () => {
    expect(await setUp().billing.getPlan()).toEqual({ plan: 'free' });
  });

  test('restores no receipt before a purchase', async () => {
    expect(await setUp().billing.restore()).toEqual({
      status: expect.stringMatching(/^(notFound|unavailable)$/),
    });
  });

  test('has no offer exactly when purchases are unavailable', async () => {
    const { billing } = setUp();

    expect((await billing.getOffer()) === null).toBe(
      (await billing.purchase()).status === 'unavailable',
    );
  });
});

describe.each(STORES)('$name as a store', ({ setUp }) => {
  test('offers a formatted price and a period', async () => {
    expect(await setUp().billing.getOffer()).toEqual({
      price: expect.stringMatching(/\d/),
      period: expect.stringMatching(/^(month|year)$/),
    });
  });

  test('gives a receipt that its verifier accepts until a future time', async () => {
    const { billing, verifier } = setUp();

    const { expiresAt } = await verifier.verifyReceipt((await billing.purchase()).receipt);

    expect(expiresAt).toBeGreaterThan(Date.now());
  });

  test.each(['getPlan', 'restore', 'purchase'])(
    '%s then gives a receipt for the same purchase',
    async (method) => {
      const { billing, verifier } = setUp();
      const { purchaseId } = await verifier.verifyReceipt((await billing.purchase()).receipt);

      const { receipt } = await billing[method]();

      expect(await verifier.verifyReceipt(receipt)).toMatchObject({ purchaseId });
    },
  );

  test('has a verifier that resolves to null for a receipt that the store did not issue', async () => {
    expect(await setUp().verifier.verifyReceipt('not a receipt')).toBeNull();
  });
});
