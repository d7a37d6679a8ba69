import { UserError } from '../../utils/UserError';

// One message for all three, so it does not reveal which addresses have an account.
const WRONG_CREDENTIALS = 'That email and password don’t match. Check them and try again.';

const MESSAGES = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/invalid-email': 'Enter an email address like name@example.com.',
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'That email already has an account. Sign in the way you did the first time.',
  'auth/user-mismatch': 'That’s a different account. Choose the one you use for Setout.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/user-disabled': 'This account has been switched off.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes and try again.',
  'auth/network-request-failed': 'No connection. Check your signal and try again.',
};

/** Wraps async `operations` so that known Firebase Auth errors reject as UserErrors. */
export function withAuthMessages(operations) {
  const wrap =
    (operation) =>
    async (...parameters) => {
      try {
        return await operation(...parameters);
      } catch (error) {
        throw MESSAGES[error.code] ? new UserError(MESSAGES[error.code], { cause: error }) : error;
      }
    };
  return Object.fromEntries(
    Object.entries(operations).map(([name, operation]) => [name, wrap(operation)]),
  );
}
