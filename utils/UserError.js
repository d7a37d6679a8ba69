/** An expected failure whose `message` is written for the user and is safe to display. */
export class UserError extends Error {
  name = 'UserError';
}

const FALLBACK_MESSAGE = 'That didn’t work. Please try again.';

export function getUserMessage(error) {
  return error instanceof UserError ? error.message : FALLBACK_MESSAGE;
}
