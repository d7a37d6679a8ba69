const MAX_ATTEMPT_COUNT = 5;
const CLOSED_TRANSACTION_PATTERN = /Transaction is invalid or closed/;

/**
 * As `firestore.runTransaction`. A transaction that loses its lock between two reads can fail as
 * INVALID_ARGUMENT instead of ABORTED, which the SDK does not retry. It has written nothing.
 */
async function runContendedTransaction(firestore, update, attemptCount = 1) {
  try {
    return await firestore.runTransaction(update);
  } catch (error) {
    const isRetryable = CLOSED_TRANSACTION_PATTERN.test(error.message);
    if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    return runContendedTransaction(firestore, update, attemptCount + 1);
  }
}

module.exports = { runContendedTransaction };
