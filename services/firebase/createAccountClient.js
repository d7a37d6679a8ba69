import { EmailAuthProvider, reauthenticateWithCredential, updatePassword } from 'firebase/auth';
import { UserError } from '../../utils/UserError';
import { getSignedInUser } from './getSignedInUser';
import { withAuthMessages } from './withAuthMessages';

const WRONG_PASSWORD_CODES = ['auth/invalid-credential', 'auth/wrong-password'];

export function createAccountClient(auth) {
  async function reauthenticateWithPassword(password) {
    const user = await getSignedInUser(auth);
    try {
      await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
    } catch (error) {
      if (!WRONG_PASSWORD_CODES.includes(error.code)) throw error;
      throw new UserError('That isn’t your current password.', { cause: error });
    }
  }

  async function changePassword({ currentPassword, newPassword }) {
    await reauthenticateWithPassword(currentPassword);
    await updatePassword(auth.currentUser, newPassword);
  }

  /** The user's sign-in methods: 'password', 'apple.com' or 'google.com'. */
  async function listProviderIds() {
    return (await getSignedInUser(auth)).providerData.map((provider) => provider.providerId);
  }

  return withAuthMessages({ changePassword, listProviderIds, reauthenticateWithPassword });
}
