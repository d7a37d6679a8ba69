const { createFunctions } = require('./createFunctions');
const { createMediaServerClient } = require('./support/createMediaServerClient');
const { createSmtpMailer } = require('./support/createSmtpMailer');

module.exports = createFunctions({
  mailer: createSmtpMailer(),
  // No store adapter ships, so verifyPurchase refuses every receipt. See docs/billing.md.
  receiptVerifier: null,
  mediaStore: createMediaServerClient(),
});
