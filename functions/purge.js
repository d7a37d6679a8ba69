// UNIMPLEMENTED
function createPurgeFunctions() {
  return {};
}

module.exports = { createPurgeFunctions };
