import { createStore } from 'zustand/vanilla';
import { getBackoffDelay } from '../../utils/getBackoffDelay';
import { UNREADABLE } from '../storage/createUserStorage';

const JOB_PREFIX = 'upload:';

/**
 * Persistent uploads, one at a time. `status` is a zustand store of `{ jobs }` by media key; a job
 * is `{ key, mime, label, createdAt, record, state }` with `state` 'pending' or 'failed'.
 * `upload(job)` is retried with backoff unless it rejects with `code: 'refused'`.
 */
export async function createUploadQueue({ storage, upload, canUpload }) {
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(JOB_PREFIX));
  const storedJobs = (await storage.readValues(keys)).map((value, index) =>
    // The key alone is enough to upload the file.
    value === UNREADABLE
      ? { key: keys[index].slice(JOB_PREFIX.length), label: 'A file', state: 'pending' }
      : value,
  );
  const status = createStore(() => ({
    jobs: Object.fromEntries(storedJobs.map((job) => [job.key, job])),
  }));
  const retries = new Map();
  let isRunning = false;

  async function saveJob(job) {
    await storage.writeValue(JOB_PREFIX + job.key, job);
    status.setState(({ jobs }) => ({ jobs: { ...jobs, [job.key]: job } }));
  }

  async function removeJob(key) {
    await storage.removeKeys([JOB_PREFIX + key]);
    status.setState(({ jobs: { [key]: removedJob, ...jobs } }) => ({ jobs }));
  }

  function scheduleRetry(key) {
    const attemptCount = (retries.get(key)?.attemptCount ?? 0) + 1;
    const timer = setTimeout(() => {
      retries.set(key, { attemptCount });
      run();
    }, getBackoffDelay(attemptCount));
    retries.set(key, { attemptCount, timer });
  }

  async function attemptUpload(job) {
    try {
      await upload(job);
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
    if (isRunning) return;
    isRunning = true;
    for (let job = findNextJob(); job; job = findNextJob()) {
      const { key } = job;
      await attemptUpload(job).catch(() => scheduleRetry(key));
    }
    isRunning = false;
  }

  function cancelRetries() {
    retries.forEach(({ timer }) => clearTimeout(timer));
    retries.clear();
  }

  async function retryJob(key) {
    const job = status.getState().jobs[key];
    if (job) await saveJob({ ...job, state: 'pending' });
    cancelRetries();
    run();
  }

  return { status, saveJob, removeJob, retryJob, run, cancelRetries };
}
