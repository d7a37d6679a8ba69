import { EMULATOR_PORTS } from '../../dev/emulators';
import { PROJECT_ID } from '../../dev/projectId';
import { createRecordId } from '../../domain/records/changes';

// A slow test can outlast a server's keep-alive, so no socket is reused.
const fetchOnce = (url) => fetch(url, { headers: { Connection: 'close' } });

/** An address that no other test uses. The local inbox rejects the domain bounce.example. */
export const createEmailAddress = (domain = 'example.com') => `${createRecordId()}@${domain}`;

/** What the local SMTP inbox received for `address`, as `[{ to, subject, text, html }]`. */
export async function listMail(address) {
  const messages = await (await fetchOnce(process.env.MAIL_INBOX_URL)).json();
  return messages.filter((message) => message.to === address);
}

/** Follows the latest verification link that the Auth emulator issued for `address`. */
export async function openVerificationLink(address) {
  const url = `http://127.0.0.1:${EMULATOR_PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = await (await fetchOnce(url)).json();
  const { oobLink } = oobCodes.findLast(
    (code) => code.email === address && code.requestType === 'VERIFY_EMAIL',
  );
  await (await fetchOnce(oobLink)).text();
}
