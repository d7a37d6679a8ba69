const nodemailer = require('nodemailer');

// Nodemailer's defaults exceed the time that the app waits for a callable.
const TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 12000 };

/**
 * A mailer over SMTP. `getSettings()` returns `from` and nodemailer's transport options. It runs on
 * each send, because a secret is readable only inside a handler.
 */
function createMailer({ secrets, getSettings }) {
  async function sendMail(message) {
    const { from, ...transportOptions } = getSettings();
    await nodemailer
      .createTransport({ ...TIMEOUTS, ...transportOptions })
      .sendMail({ from, ...message });
  }
  return { secrets, sendMail };
}

module.exports = { createMailer };
