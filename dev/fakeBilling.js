import { createRecordId } from '../domain/records/changes';
import { unavailableBilling } from '../services/billing/unavailableBilling';
import { formatFakeReceipt, parseFakeReceipt } from './fakeReceipts';

const RECEIPT_KEY = 'fake-billing/receipt';
const OFFER = { price: '£14.99', period: 'month' };
const PERIOD_MS = 30 * 86400000;

/** A Billing whose store account is this device's storage, following `settings.billingMode`. */
export function createFakeBilling({ settings, asyncStorage }) {
  const getMode = () => settings.getState().billingMode;

  function simulateStore() {
    if (settings.getState().isOffline || getMode() === 'failing')
      throw new Error('Fake store is unreachable');
  }

  async function readActiveReceipt() {
    const receipt = await asyncStorage.getItem(RECEIPT_KEY);
    return receipt && parseFakeReceipt(receipt).expiresAt > Date.now() ? receipt : null;
  }

  async function getPlan() {
    const receipt = await readActiveReceipt();
    return receipt ? { plan: 'pro', receipt } : { plan: 'free' };
  }

  async function purchase() {
    simulateStore();
    if (getMode() !== 'normal') return { status: getMode() };
    const receipt =
      (await readActiveReceipt()) ??
      formatFakeReceipt({ purchaseId: createRecordId(), expiresAt: Date.now() + PERIOD_MS });
    await asyncStorage.setItem(RECEIPT_KEY, receipt);
    return { status: 'purchased', receipt };
  }

  async function restore() {
    simulateStore();
    const receipt = await readActiveReceipt();
    return receipt ? { status: 'purchased', receipt } : { status: 'notFound' };
  }

  const availableBilling = { getOffer: async () => OFFER, getPlan, purchase, restore };
  const getBilling = () => (getMode() === 'unavailable' ? unavailableBilling : availableBilling);
  return {
    getOffer: () => getBilling().getOffer(),
    getPlan: () => getBilling().getPlan(),
    purchase: () => getBilling().purchase(),
    restore: () => getBilling().restore(),
  };
}
