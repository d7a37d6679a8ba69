const { once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');
const { registerCleanup } = require('../../tests/support/cleanup');
const { createSmtpMailer } = require('./createSmtpMailer');

const MESSAGE = { to: 'sam@example.com', subject: 'Invitation', text: 'Join us' };

/** Starts a loopback server, points the secrets at it, and returns what it receives. */
async function startSmtpServer(options) {
  const received = [];
  // smtp-server warns that its built-in certificate is public.
  jest.spyOn(console, 'error').mockImplementation(jest.fn());
  const server = new SMTPServer({
    disableReverseLookup: true,
    onAuth: ({ username }, session, callback) => callback(null, { user: username }),
    async onData(stream, { user, secure }, callback) {
      const { from, subject } = await simpleParser(stream);
      received.push({ user, secure, sender: from.value[0].address, subject });
      callback();
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    // The server's certificate is self-signed.
    SMTP_URL: `smtp://mailer%40example.com:x@127.0.0.1:${server.server.address().port}?tls.rejectUnauthorized=false`,
    MAIL_FROM: 'Setout <invites@example.com>',
  });
  registerCleanup(() => environment.restore());
  registerCleanup(() => new Promise((resolve) => server.close(resolve)));
  return received;
}

test('sends over TLS with the login and sender in its secrets', async () => {
  const received = await startSmtpServer();

  await createSmtpMailer().sendMail(MESSAGE);

  expect(received).toEqual([
    {
      user: 'mailer@example.com',
      secure: true,
      sender: 'invites@example.com',
      subject: 'Invitation',
    },
  ]);
});

test('refuses a server without TLS', async () => {
  await startSmtpServer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });

  await expect(createSmtpMailer().sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
});
