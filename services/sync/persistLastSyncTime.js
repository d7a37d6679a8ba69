const STORAGE_KEY = 'lastSyncedAt';
// The time is shown to the minute.
const SAVE_INTERVAL_MS = 60000;

/** Restores `lastSyncedAt` into `status` and saves it as it changes. Resolves to an unsubscribe function. */
export async function persistLastSyncTime({ storage, status }) {
  const storedTime = await storage.readValue(STORAGE_KEY);
  let savedTime = typeof storedTime === 'number' ? storedTime : null;
  status.setState({ lastSyncedAt: savedTime });

  return status.subscribe(({ lastSyncedAt }) => {
    if (Math.abs(lastSyncedAt - savedTime) < SAVE_INTERVAL_MS) return;
    savedTime = lastSyncedAt;
    storage
      .writeValue(STORAGE_KEY, lastSyncedAt)
      .catch(() => status.setState({ isStorageFull: true }));
  });
}
