const { defineSecret } = require('firebase-functions/params');
const { createMailer } = require('./createMailer');

/** The release mailer. docs/deployment.md describes its secrets. */
function createSmtpMailer() {
  const smtpUrl = defineSecret('SMTP_URL');
  const sender = defineSecret('MAIL_FROM');
  return createMailer({
    secrets: [smtpUrl, sender],
    // Without requireTLS, a server that omits STARTTLS would receive the password in clear text.
    getSettings: () => ({ url: smtpUrl.value(), from: sender.value(), requireTLS: true }),
  });
}

module.exports = { createSmtpMailer };
