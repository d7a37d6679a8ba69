/** The Billing of a build without a store adapter. docs/billing.md has the contract. */
export const unavailableBilling = {
  getOffer: async () => null,
  getPlan: async () => ({ plan: 'free' }),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
};
