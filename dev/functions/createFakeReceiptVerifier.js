// UNIMPLEMENTED
function createFakeReceiptVerifier() {
  return {};
}

module.exports = { createFakeReceiptVerifier };
