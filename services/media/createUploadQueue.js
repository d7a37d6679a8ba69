import { createStore } from 'zustand/vanilla';
import { sortItems } from '../../utils/collections';
import { getBackoffDelay } from '../../utils/getBackoffDelay';
import { isStoredObject, listKeySuffixes } from '../storage/createUserStorage';

const JOB_PREFIX = 'upload:';
// Doubles after each timeout, so that a large file on a slow link eventually fits.
export const INITIAL_UPLOAD_TIMEOUT_MS = 120000;

async function readJobs(storage, storedKeys) {
  const keys = listKeySuffixes(storedKeys, JOB_PREFIX);
  const values = await storage.readValues(keys.map((key) => JOB_PREFIX + key));
  // The key alone is enough to upload the file.
  const jobs = keys.map((key, index) =>
    isStoredObject(values[index])
      ? values[index]
      : {
          key,
          mime: 'application/octet-stream',
          label: 'A file',
          createdAt: null,
          state: 'pending',
        },
  );
  return Object.fromEntries(sortItems(jobs, (job) => job.createdAt).map((job) => [job.key, job]));
}

/**
 * Persistent uploads, one at a time, oldest first. `status` is a zustand store of `{ jobs }` by media
 * key; a job is `{ key, mime, name, label, createdAt, record, state }`, 'pending' or 'failed'.
 * `upload(job, signal)` is retried with backoff unless it rejects with `code: 'refused'`.
 */
export async function createUploadQueue({ storage, storedKeys, canUpload, upload }) {
  const storedJobs = await readJobs(storage, storedKeys);
  const status = createStore(() => ({ jobs: storedJobs }));
  const retries = new Map();
  const timeoutCounts = new Map();
  let currentAttempt = null;
  let isClosed = false;

  async function saveJob(job) {
    await storage.writeValue(JOB_PREFIX + job.key, job);
    status.setState(({ jobs }) => ({ jobs: { ...jobs, [job.key]: job } }));
  }

  async function removeJob(key) {
    await storage.removeKeys([JOB_PREFIX + key]);
    status.setState(({ jobs: { [key]: removedJob, ...jobs } }) => ({ jobs }));
  }

  function scheduleRetry(key) {
    if (isClosed) return;
    const attemptCount = (retries.get(key)?.attemptCount ?? 0) + 1;
    const timer = setTimeout(() => {
      retries.set(key, { attemptCount });
      run();
    }, getBackoffDelay(attemptCount));
    retries.set(key, { attemptCount, timer });
  }

  /** Rejects on abort even if `upload` ignores the signal, so one hung file never blocks the rest. */
  function uploadWithTimeout(job, controller) {
    const timeoutCount = timeoutCounts.get(job.key) ?? 0;
    const timer = setTimeout(
      () => {
        timeoutCounts.set(job.key, timeoutCount + 1);
        controller.abort();
      },
      INITIAL_UPLOAD_TIMEOUT_MS * 2 ** timeoutCount,
    );
    return new Promise((resolve, reject) => {
      controller.signal.addEventListener('abort', () =>
        reject(new Error(`Aborted key ${job.key}`)),
      );
      upload(job, controller.signal).then(resolve, reject);
    }).finally(() => clearTimeout(timer));
  }

  async function attemptUpload(job, controller) {
    try {
      await uploadWithTimeout(job, controller);
      await removeJob(job.key);
    } catch (error) {
      if (error.code !== 'refused') throw error;
      if (status.getState().jobs[job.key]) await saveJob({ ...job, state: 'failed' });
    }
  }

  const findNextJob = () =>
    Object.values(status.getState().jobs).find(
      (job) => job.state === 'pending' && !retries.get(job.key)?.timer && canUpload(job),
    );

  async function run() {
    while (!currentAttempt && !isClosed) {
      const job = findNextJob();
      if (!job) return;
      currentAttempt = new AbortController();
      await attemptUpload(job, currentAttempt).catch(() => scheduleRetry(job.key));
      currentAttempt = null;
    }
  }

  function cancelRetries() {
    retries.forEach(({ timer }) => clearTimeout(timer));
    retries.clear();
  }

  /** Skips the remaining backoff of every pending job. */
  function runNow() {
    cancelRetries();
    run();
  }

  function close() {
    isClosed = true;
    cancelRetries();
    currentAttempt?.abort();
  }

  return { status, saveJob, removeJob, run, runNow, close };
}
