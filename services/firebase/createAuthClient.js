import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
} from 'firebase/auth';
import { createPlatformAuth } from './createPlatformAuth';
import { withAuthMessages } from './withAuthMessages';

function toAccount(user) {
  return user && { uid: user.uid, email: user.email };
}

export function createAuthClient(auth) {
  // The auth state changes before the profile is saved, and the next screen needs the name.
  let signUpName = '';

  async function signUp({ name, email, password }) {
    signUpName = name;
    const { user } = await createUserWithEmailAndPassword(auth, email, password);
    await updateProfile(user, { displayName: name });
    signUpName = '';
  }

  async function sendPasswordReset(email) {
    try {
      await sendPasswordResetEmail(auth, email);
    } catch (error) {
      // An unknown address must look like a known one.
      if (error.code !== 'auth/user-not-found') throw error;
    }
  }

  return {
    /** Calls `listener` with `{ uid, email }` or null. The first call may wait for the network. */
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(toAccount(user))),
    getDisplayName: () => auth.currentUser?.displayName ?? signUpName,
    ...withAuthMessages({
      signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
      signUp,
      ...createPlatformAuth(auth),
      sendPasswordReset,
      signOut: () => signOut(auth),
      getIdToken: async () => auth.currentUser?.getIdToken(),
    }),
  };
}
