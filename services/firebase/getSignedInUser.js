import { UserError } from '../../utils/UserError';

/** The app launches from a stored uid, so Firebase Auth may not have loaded its user yet. */
export async function getSignedInUser(auth) {
  await auth.authStateReady();
  if (!auth.currentUser) throw new UserError('Sign in again to do that.');
  return auth.currentUser;
}
