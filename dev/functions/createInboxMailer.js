const { createMailer } = require('../../functions/support/createMailer');

/** Sends real SMTP to dev/mailInbox.js. */
function createInboxMailer() {
  return createMailer({
    secrets: [],
    getSettings: () => ({
      url: `smtp://127.0.0.1:${process.env.MAIL_INBOX_SMTP_PORT}`,
      from: 'Setout <invites@example.com>',
    }),
  });
}

module.exports = { createInboxMailer };
