// UNIMPLEMENTED
function createBillingFunctions() {
  return {};
}

module.exports = { createBillingFunctions };
