import { memoizeByReference } from '../../utils/memoizeByReference';
import { COMPANY_PARTITION, getPartitionId, getRecordKey } from '../collections';

// `state.partitions[partitionId][collection]` is an immutable table of records by id.
// Every selector returns the same reference until its table changes.

const EMPTY_TABLE = {};

export const listLiveRecords = memoizeByReference((table) =>
  Object.values(table).filter((record) => !record.deleted),
);

/** The table of `collection`, deleted records included. Project children need `projectId`. */
export function selectTable(state, collection, projectId) {
  return state.partitions[getPartitionId(collection, projectId)]?.[collection] ?? EMPTY_TABLE;
}

export function selectRecords(state, collection, projectId) {
  return listLiveRecords(selectTable(state, collection, projectId));
}

export function selectRecord(state, collection, id, projectId) {
  const record = selectTable(state, collection, projectId)[id];
  return record && !record.deleted ? record : undefined;
}

/** The non-empty tables of a project child across loaded partitions, without deleted projects. */
export function selectLoadedTables(state, collection) {
  const projects = selectTable(state, 'projects');
  return Object.keys(state.partitions)
    .filter((id) => state.partitions[id][collection] && !projects[id]?.deleted)
    .map((id) => state.partitions[id][collection]);
}

export function selectLoadedRecords(state, collection) {
  return selectLoadedTables(state, collection).flatMap(listLiveRecords);
}

export function selectIsPartitionLoaded(state, partitionId = COMPANY_PARTITION) {
  return partitionId in state.partitions;
}

/** 'pending' or 'failed' while the record has an outbox entry, otherwise undefined. */
export function selectSyncState(state, collection, id) {
  return state.syncStates.get(getRecordKey(collection, id));
}

export function selectUser(state) {
  return selectTable(state, 'users')[state.uid];
}

export function selectCompany(state) {
  return selectTable(state, 'companies')[selectUser(state)?.companyId];
}

export function selectIsOwner(state) {
  return selectCompany(state)?.ownerId === state.uid;
}
