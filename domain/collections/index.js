import * as accountCollections from './accountCollections';
import * as calendarCollections from './calendarCollections';
import * as communityCollections from './communityCollections';
import * as completionCollections from './completionCollections';
import * as overviewCollections from './overviewCollections';
import * as planningCollections from './planningCollections';
import * as projectCollections from './projectCollections';
import * as quoteCollections from './quoteCollections';

/** Every synced collection by name. Drives validation, merging, listeners and the rules. */
export const COLLECTIONS = {
  ...accountCollections,
  ...projectCollections,
  ...quoteCollections,
  ...overviewCollections,
  ...planningCollections,
  ...completionCollections,
  ...calendarCollections,
  ...communityCollections,
};

/** The partition of every record that is not a project child. */
export const COMPANY_PARTITION = 'company';

export function getPartitionId(collection, projectId) {
  return COLLECTIONS[collection].isProjectChild && projectId ? projectId : COMPANY_PARTITION;
}

export function getDocumentPath(collection, { id, companyId, uid }) {
  const { getPath } = COLLECTIONS[collection];
  return getPath ? getPath({ id, uid }) : `companies/${companyId}/${collection}/${id}`;
}

export function getRecordKey(collection, id) {
  return `${collection}/${id}`;
}
