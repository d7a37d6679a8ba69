// UNIMPLEMENTED
function createSmtpMailer() {
  return {};
}

module.exports = { createSmtpMailer };
