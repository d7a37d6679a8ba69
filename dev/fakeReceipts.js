// The receipt format shared by the fake Billing and the fake verifier. CommonJS, for the functions.

const RECEIPT_PATTERN = /^fake-receipt:([\w-]+):(\d+)$/;

const formatFakeReceipt = ({ purchaseId, expiresAt }) => `fake-receipt:${purchaseId}:${expiresAt}`;

/** Null when `receipt` is not in the format. */
function parseFakeReceipt(receipt) {
  const match = receipt.match(RECEIPT_PATTERN);
  return match && { purchaseId: match[1], expiresAt: Number(match[2]) };
}

module.exports = { formatFakeReceipt, parseFakeReceipt };
