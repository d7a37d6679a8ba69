// UNIMPLEMENTED
function createForumFunctions() {
  return {};
}

module.exports = { createForumFunctions };
