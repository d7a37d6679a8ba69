import { hasProPlan } from '../../../domain/plans';
import { selectCompany } from '../../../domain/records/selectors';
import { UserError } from '../../../utils/UserError';

// Stores renew a subscription up to a day before it ends.
const RENEWAL_WINDOW_MS = 86400000;

async function redeemStoreResult({ backend }, storeRequest) {
  const { status, receipt } = await storeRequest.catch((error) => {
    const message = 'The store couldn’t finish that. Check your connection and try again.';
    throw new UserError(message, { cause: error });
  });
  if (status !== 'purchased') return status;
  await backend.callFunction('verifyPurchase', { receipt }).catch((error) => {
    // A refusal has a `reason` and explains itself. Otherwise the user has paid and must be told.
    if (error.reason) throw error;
    const message =
      'The store took your order, but Setout couldn’t confirm it. Tap Restore purchases when you have a connection.';
    throw new UserError(message, { cause: error });
  });
  return status;
}

/** Resolves to 'purchased', 'pending', 'cancelled' or 'unavailable'. */
export function purchasePro({ services }) {
  return redeemStoreResult(services, services.billing.purchase());
}

/** Resolves to 'purchased', 'notFound' or 'unavailable'. */
export function restorePro({ services }) {
  return redeemStoreResult(services, services.billing.restore());
}

/** Sends the server a renewal, or a purchase that the store completed after the sheet closed. */
export async function reconcilePlan({ services, store }) {
  if (hasProPlan(selectCompany(store.getState()), Date.now() + RENEWAL_WINDOW_MS)) return;
  const { plan, receipt } = await services.billing.getPlan();
  if (plan === 'pro') await services.backend.callFunction('verifyPurchase', { receipt });
}
