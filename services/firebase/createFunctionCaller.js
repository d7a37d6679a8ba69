import { httpsCallable } from 'firebase/functions';
import { UserError } from '../../utils/UserError';

const DEFAULT_TIMEOUT_MS = 30000;
const CONNECTION_CODES = [
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

/** Returns `callFunction(name, data)`. A refusal rejects with a UserError that has a `reason`. */
export function createFunctionCaller(functions) {
  return async function callFunction(name, data, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    try {
      return (await httpsCallable(functions, name, { timeout: timeoutMs })(data)).data;
    } catch (error) {
      if (error.details?.userMessage) {
        throw Object.assign(new UserError(error.details.userMessage), {
          reason: error.details.reason,
        });
      }
      if (CONNECTION_CODES.includes(error.code)) {
        throw new UserError('Couldn’t reach Setout. Check your connection and try again.', {
          cause: error,
        });
      }
      throw error;
    }
  };
}
