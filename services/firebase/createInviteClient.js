import { getIdTokenResult, reload, sendEmailVerification } from 'firebase/auth';
import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { getSignedInUser } from './getSignedInUser';
import { withAuthMessages } from './withAuthMessages';

export function createInviteClient({ auth, firestore }) {
  /** Asks the server, because the address is confirmed in a browser. */
  async function checkEmailVerified() {
    const user = await getSignedInUser(auth);
    if (!user.emailVerified) await reload(user);
    if (!user.emailVerified) return false;
    // Rules and functions read the claim, which stays false until the token is refreshed.
    if (!(await getIdTokenResult(user)).claims.email_verified) await user.getIdToken(true);
    return true;
  }

  /** Resolves to `[{ id, companyName, inviterName }]`. The address must be verified. */
  async function listInvites() {
    const { email } = await getSignedInUser(auth);
    const snapshot = await getDocsFromServer(
      query(collection(firestore, 'invites'), where('email', '==', email.toLowerCase())),
    );
    return snapshot.docs.map((document) => ({ ...document.data(), id: document.id }));
  }

  return withAuthMessages({
    checkEmailVerified,
    listInvites,
    sendVerificationMail: async () => sendEmailVerification(await getSignedInUser(auth)),
  });
}
