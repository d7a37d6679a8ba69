const { parseFakeReceipt } = require('../fakeReceipts');

/** Accepts the receipts of dev/fakeBilling.js and no others. */
function createFakeReceiptVerifier() {
  return { secrets: [], verifyReceipt: async (receipt) => parseFakeReceipt(receipt) };
}

module.exports = { createFakeReceiptVerifier };
