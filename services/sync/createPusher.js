import isDeepEqual from 'fast-deep-equal';
import { getBackoffDelay } from '../../utils/getBackoffDelay';
import { applySnapshot } from './applySnapshot';
import { listSendableEntries } from './entryDependencies';
import { exceedsPlanLimit, planActiveListRepair } from './activeProjects';
import { planBatch } from './planBatch';

const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];
const isRefusal = (error) => REFUSAL_CODES.includes(error.code);

/** Sends the outbox in order, one batch in flight, for as long as `canPush()` holds. */
export function createPusher({ store, remote, canPush, onSendingChange, onError }) {
  let isRunning = false;
  let retryTimer = null;
  let failureCount = 0;

  const listSendable = () => listSendableEntries(store.getState().outbox);

  /** Resolves to false when the server refuses `batch`. */
  async function sendBatch(batch) {
    try {
      onSendingChange(true);
      if (batch.writes.length > 0 || batch.activityChange) await remote.commitBatch(batch);
    } catch (error) {
      if (isRefusal(error)) return false;
      throw error;
    } finally {
      onSendingChange(false);
    }
    await store.confirmEntries(batch.entries);
    return true;
  }

  async function refetchRecord({ collection, id, path }) {
    try {
      const record = await remote.readRecord(path);
      if (record) await applySnapshot(store, { collection, records: [{ ...record, id }] });
    } catch (error) {
      // Without read access there is nothing to merge, and the next write decides the outcome.
      if (!isRefusal(error)) throw error;
    }
  }

  /** A refusal may only mean that another device wrote first, so merge and try once more. */
  async function sendEntryAlone(entry) {
    await Promise.all(entry.patches.map(refetchRecord));
    if (!canPush()) return;
    const batch = planBatch(store, [entry]);
    const isAccepted = await sendBatch(batch);
    // A denial after the session has ended says nothing about the entry.
    if (isAccepted || !canPush()) return;
    await Promise.all(entry.patches.map(refetchRecord));
    if (!canPush() || !isDeepEqual(planBatch(store, [entry]), batch)) return;
    const isOverLimit = exceedsPlanLimit(store.getState(), batch);
    const repair = isOverLimit && planActiveListRepair(store, batch);
    if (repair && (await sendBatch(repair))) return refetchRecord(repair.company);
    await store.setEntryFailure(entry, isOverLimit ? 'planLimit' : 'refused');
  }

  async function drainOutbox() {
    // Halving after each refusal isolates the refused entry in few round trips.
    let maxEntryCount = Infinity;
    while (canPush()) {
      const batch = planBatch(store, listSendable().slice(0, maxEntryCount));
      if (batch.entries.length === 0) return;
      if (await sendBatch(batch)) {
        maxEntryCount *= 2;
      } else if (batch.entries.length > 1) {
        maxEntryCount = Math.ceil(batch.entries.length / 2);
      } else if (canPush()) {
        await sendEntryAlone(batch.entries[0]);
      }
      failureCount = 0;
    }
  }

  async function push() {
    if (isRunning || retryTimer || !canPush() || listSendable().length === 0) return;
    isRunning = true;
    try {
      await drainOutbox();
    } catch (error) {
      failureCount += 1;
      if (canPush()) retryTimer = setTimeout(pushNow, getBackoffDelay(failureCount));
      onError(error);
    } finally {
      isRunning = false;
    }
    push();
  }

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  function pushNow() {
    cancelRetry();
    push();
  }

  return { push, cancelRetry };
}
