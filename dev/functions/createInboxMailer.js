// UNIMPLEMENTED
function createInboxMailer() {
  return {};
}

module.exports = { createInboxMailer };
