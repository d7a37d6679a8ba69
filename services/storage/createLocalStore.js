import { createStore } from 'zustand/vanilla';
import { COMPANY_PARTITION, getPartitionId } from '../../domain/collections';
import { selectRecords, selectTable, selectUser } from '../../domain/records/selectors';
import { isProjectActive } from '../../domain/stages';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { copyTable } from './copyTable';
import { createOutbox } from './createOutbox';
import { createPatches } from './createPatches';
import { createRecordCache } from './createRecordCache';
import { listConfirmedUpdates, resolveRecords, updateView } from './recordView';

const listPatches = (entries) => entries.flatMap((entry) => entry.patches);

/**
 * Opens one user's records from `storage`, without the network. The result is a zustand store of
 * `{ uid, partitions, outbox, syncStates, recoveryCount }` with the methods below.
 */
export async function createLocalStore({ storage, storedKeys, uid, getTime = () => Date.now() }) {
  const view = createStore(() => ({
    uid,
    partitions: {},
    outbox: [],
    syncStates: new Map(),
    recoveryCount: 0,
  }));
  const outbox = await createOutbox({ storage, storedKeys });
  const cache = await createRecordCache({
    storage,
    storedKeys,
    onChunkLoss: () => view.setState((state) => ({ recoveryCount: state.recoveryCount + 1 })),
  });
  // Separate queues keep a user's save from waiting behind a large download.
  const enqueueCacheTask = createTaskQueue();
  const enqueueCommand = createTaskQueue();

  const getCompanyId = () => cache.getTables(COMPANY_PARTITION).users?.[uid]?.companyId ?? null;

  /** Recomputes the view of `references`, after resetting `partitionIds` to their cached tables. */
  function publish({ references = [], partitionIds = [] }) {
    const state = view.getState();
    const companyId = getCompanyId();
    const partitions = partitionIds.length > 0 ? copyTable(state.partitions) : state.partitions;
    for (const id of partitionIds) partitions[id] = cache.getTables(id);
    const isOutboxStale =
      partitionIds.length > 0 || companyId !== (selectUser(state)?.companyId ?? null);
    const staleReferences = references
      .concat(isOutboxStale ? listPatches(outbox.getEntries()) : [])
      .filter(({ partitionId }) => partitionId in partitions);
    const updates = resolveRecords({ references: staleReferences, cache, outbox, companyId });
    view.setState({
      partitions: updateView(partitions, updates),
      outbox: outbox.getEntries(),
      syncStates: outbox.getSyncStates(),
    });
  }

  const listUnloadedIds = (ids) =>
    [...new Set(ids)].filter((id) => !(id in view.getState().partitions));

  /** Makes the children of the given projects readable through the selectors. */
  async function loadProjects(partitionIds) {
    if (listUnloadedIds(partitionIds).length === 0) return;
    await enqueueCacheTask(async () => {
      await cache.loadPartitions(partitionIds);
      publish({ partitionIds: listUnloadedIds(partitionIds) });
    });
  }

  function loadActiveProjects() {
    const activeProjects = selectRecords(view.getState(), 'projects').filter(isProjectActive);
    return loadProjects([
      ...activeProjects.map((project) => project.id),
      ...cache.listLaunchPartitionIds(),
      ...listPatches(outbox.getEntries()).map((patch) => patch.partitionId),
    ]);
  }

  /**
   * Saves `{ label, changes }` as one outbox entry, then shows it. `label` describes it to the user
   * in Sync status. Pass a function of the state when the command depends on the current records.
   */
  function commit(commandOrFactory) {
    return enqueueCommand(async () => {
      const command =
        typeof commandOrFactory === 'function'
          ? commandOrFactory(view.getState())
          : commandOrFactory;
      await loadProjects(
        command.changes.map(({ collection, id, projectId }) =>
          collection === 'projects' ? id : getPartitionId(collection, projectId),
        ),
      );
      const createdAt = getTime();
      const patches = createPatches(view.getState(), command.changes, createdAt);
      if (patches.length === 0) return command;
      const companyId = selectUser(view.getState())?.companyId ?? null;
      await outbox.appendEntry({ label: command.label, createdAt, companyId, patches });
      publish({ references: patches });
      return command;
    });
  }

  /** Runs `task(cache, publish)` with exclusive access to the cache. For the sync engine. */
  function updateCache(task) {
    return enqueueCacheTask(async () => {
      try {
        await task(cache, publish);
      } catch (error) {
        // The task may have saved part of its work.
        publish({ partitionIds: Object.keys(view.getState().partitions) });
        throw error;
      }
    });
  }

  /** Moves entries that the server accepted into the cache, then out of the outbox. */
  function confirmEntries(entries) {
    return updateCache(async () => {
      await cache.saveRecords(listConfirmedUpdates({ entries, cache, companyId: getCompanyId() }));
      await outbox.removeEntries(entries);
      publish({ references: listPatches(entries) });
    });
  }

  function setEntryFailure(entry, failure) {
    return enqueueCommand(async () => {
      await outbox.setFailure(entry, failure);
      publish({});
    });
  }

  function discardEntries(entries) {
    return enqueueCommand(async () => {
      await outbox.removeEntries(entries);
      publish({ references: listPatches(entries) });
    });
  }

  await loadProjects([COMPANY_PARTITION]);
  await loadActiveProjects();

  return {
    getState: view.getState,
    getInitialState: view.getInitialState,
    subscribe: view.subscribe,
    commit,
    loadProjects,
    loadActiveProjects,
    loadAllProjects: () => loadProjects(Object.keys(selectTable(view.getState(), 'projects'))),
    updateCache,
    confirmEntries,
    setEntryFailure,
    discardEntries,
    getCursors: cache.getCursors,
    /** The server's version of a record in a loaded partition, without unsent edits. */
    getConfirmedRecord: ({ partitionId, collection, id }) =>
      cache.getTables(partitionId)?.[collection]?.[id],
  };
}
