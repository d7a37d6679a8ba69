// UNIMPLEMENTED
function createAccountFunctions() {
  return {};
}

module.exports = { createAccountFunctions };
