const { logger } = require('firebase-functions');
const { createFunctions } = require('../../functions/createFunctions');
const { createFakeReceiptVerifier } = require('./createFakeReceiptVerifier');
const { createInboxMailer } = require('./createInboxMailer');

// The fake MediaStore keeps its files on the phone, out of the server's reach.
const mediaStore = {
  secrets: [],
  removePrefix: async (keyPrefix) => logger.info(`removePrefix ${keyPrefix}`),
};

module.exports = createFunctions({
  mailer: createInboxMailer(),
  receiptVerifier: createFakeReceiptVerifier(),
  mediaStore,
});
