import { createSmtpMailer } from '../../functions/support/createSmtpMailer';
import { registerCleanup } from '../support/cleanup';
import { createEmailAddress, listMail } from '../support/mailInbox';

function setSecrets(query) {
  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    SMTP_URL: `smtp://127.0.0.1:${process.env.MAIL_INBOX_SMTP_PORT}${query}`,
    MAIL_FROM: 'Setout <invites@example.com>',
  });
  registerCleanup(() => environment.restore());
}

test('sends through the server that its secrets name', async () => {
  const mailer = createSmtpMailer();
  setSecrets('?requireTLS=false');
  const to = createEmailAddress();

  await mailer.sendMail({ to, subject: 'Hello', text: 'Hello' });

  expect(await listMail(to)).toMatchObject([{ subject: 'Hello' }]);
});

test('refuses by default a server without TLS', async () => {
  setSecrets('');

  const result = createSmtpMailer().sendMail({ to: createEmailAddress(), text: 'Hello' });

  await expect(result).rejects.toMatchObject({ code: 'ETLS' });
});
