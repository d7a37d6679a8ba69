import isDeepEqual from 'fast-deep-equal';
import { getBackoffDelay } from '../../utils/getBackoffDelay';
import { exceedsPlanLimit, planActiveListRepair } from './activeProjects';
import { applySnapshot } from './applySnapshot';
import { listSendableEntries } from './entryDependencies';
import { planBatch } from './planBatch';

const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];
const isRefusal = (error) => REFUSAL_CODES.includes(error.code);

/**
 * Sends the outbox in order, one batch in flight, for as long as `canPush()` holds.
 * `onQueueLength` receives the number of entries left before each batch, and 0 on stopping.
 */
export function createPusher({ store, remote, canPush, onWaitingChange, onQueueLength, onError }) {
  let isRunning = false;
  let retryTimer = null;
  let failureCount = 0;

  const listSendable = () => listSendableEntries(store.getState().outbox);

  async function waitForServer(request) {
    onWaitingChange(true);
    try {
      await request;
    } finally {
      onWaitingChange(false);
    }
  }

  /** Resolves to false when the server refuses `batch`. */
  async function sendBatch(batch) {
    try {
      if (batch.writes.length > 0 || batch.activityChange)
        await waitForServer(remote.commitBatch(batch));
    } catch (error) {
      if (isRefusal(error)) return false;
      throw error;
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

  /** Re-reads what the rules compared `batch` with. */
  function refetchRecords({ entries: [entry], activityChange }) {
    const company = {
      collection: 'companies',
      id: entry.companyId,
      path: activityChange?.companyPath,
    };
    const references = activityChange ? [...entry.patches, company] : entry.patches;
    return waitForServer(Promise.all(references.map(refetchRecord)));
  }

  /** A refusal may only mean that another device wrote first, so merge and try once more. */
  async function resolveRefusal(refusedBatch) {
    const [entry] = refusedBatch.entries;
    await refetchRecords(refusedBatch);
    if (!canPush()) return;
    const batch = planBatch(store, [entry]);
    const isAccepted = await sendBatch(batch);
    // A denial after the session has ended says nothing about the entry.
    if (isAccepted || !canPush()) return;
    await refetchRecords(batch);
    if (!canPush() || !isDeepEqual(planBatch(store, [entry]), batch)) return;
    const isOverLimit = exceedsPlanLimit(store.getState(), batch);
    const repair = isOverLimit && planActiveListRepair(store, batch);
    if (repair && (await sendBatch(repair))) return;
    await store.setEntryFailure(entry, isOverLimit ? 'planLimit' : 'refused');
  }

  async function drainOutbox() {
    // Halving after each refusal isolates the refused entry in few round trips.
    let maxEntryCount = Infinity;
    while (canPush()) {
      onQueueLength(listSendable().length);
      const batch = planBatch(store, listSendable().slice(0, maxEntryCount));
      if (batch.entries.length === 0) return;
      if (await sendBatch(batch)) {
        maxEntryCount *= 2;
      } else if (batch.entries.length > 1) {
        maxEntryCount = Math.ceil(batch.entries.length / 2);
      } else if (canPush()) {
        await resolveRefusal(batch);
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
      onQueueLength(0);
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
