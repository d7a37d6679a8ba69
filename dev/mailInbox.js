const { once } = require('node:events');
const http = require('node:http');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

const LOOPBACK = '127.0.0.1';
const REJECTED_DOMAIN = '@bounce.example';

/**
 * Starts a local SMTP server. `url` serves what it received as JSON `[{ to, subject, text, html }]`.
 * It rejects recipients at bounce.example, to show a failed delivery.
 */
async function startMailInbox({ onMail }) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, callback) =>
      callback(address.endsWith(REJECTED_DOMAIN) ? new Error('Mailbox unavailable') : null),
    async onData(stream, session, callback) {
      const { subject, text, html } = await simpleParser(stream);
      const message = { to: session.envelope.rcptTo[0].address, subject, text, html };
      messages.push(message);
      onMail?.(message);
      callback();
    },
  });
  const httpServer = http.createServer((request, response) =>
    response.end(JSON.stringify(messages)),
  );
  await Promise.all([
    once(smtpServer.listen(0, LOOPBACK), 'listening'),
    once(httpServer.listen(0, LOOPBACK), 'listening'),
  ]);
  return {
    smtpPort: smtpServer.server.address().port,
    url: `http://${LOOPBACK}:${httpServer.address().port}`,
    stop() {
      smtpServer.close();
      httpServer.close();
    },
  };
}

module.exports = { startMailInbox };
