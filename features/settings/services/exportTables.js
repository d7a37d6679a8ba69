import { COLLECTIONS } from '../../../domain/collections';
import { selectMemberName } from '../../../domain/members';
import { selectProjectStage } from '../../../domain/projectProgress';
import { listLiveRecords, selectIsOwner, selectRecord } from '../../../domain/records/selectors';
import { selectStatus } from '../../../domain/statusUpdates';
import { countMinutes } from '../../../domain/timeEntries';

// Bookkeeping that other files already reflect.
const OMITTED_COLLECTIONS = ['memberProfiles', 'quoteNumbers', 'reports'];
export const EXPORTED_COLLECTIONS = Object.keys(COLLECTIONS).filter(
  (name) => !OMITTED_COLLECTIONS.includes(name),
);
const OMITTED_FIELDS = ['deleted', 'deletedAt', 'searchText'];
const TIME_FIELD_PATTERN = /At$|^start$|^end$/;

/** Columns that are not stored fields, or whose stored value is not what the app shows. */
const COMPUTED_COLUMNS = {
  projects: { stage: selectProjectStage },
  tasks: {
    status: selectStatus,
    assignee: (state, task) => task.assigneeId && selectMemberName(state, task.assigneeId),
  },
  checklistItems: { done: (state, item) => selectStatus(state, item) === 'done' },
  timeEntries: { minutes: (state, entry) => entry.end && countMinutes(entry) },
  members: {
    name: (state, member) => selectMemberName(state, member.id),
    email: (state, member) => member.email,
    role: (state, member) => member.role,
    status: (state, member) => member.status,
  },
};

function formatValue(value, isTime) {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number' && isTime) return value > 0 ? new Date(value).toISOString() : '';
  if (Array.isArray(value)) return value.join('; ');
  return typeof value === 'object' ? JSON.stringify(value) : value;
}

/** `{ [header]: (state, record) => value }` for one collection. */
function createColumns(collection) {
  const { fields, ownerField, isProjectChild, isServerWritten } = COLLECTIONS[collection];
  const fieldNames = ['id', ...Object.keys(fields), ...(isServerWritten ? [] : ['createdAt'])];
  const columns = {};
  for (const name of fieldNames.filter((fieldName) => !OMITTED_FIELDS.includes(fieldName))) {
    const isTime = TIME_FIELD_PATTERN.test(name);
    columns[name] = (state, record) => formatValue(record[name], isTime);
  }
  if (!isServerWritten)
    columns.createdBy = (state, record) => selectMemberName(state, record[ownerField]);
  if (isProjectChild)
    columns.project = (state, record) => selectRecord(state, 'projects', record.projectId)?.title;
  return { ...columns, ...COMPUTED_COLUMNS[collection] };
}

export function listExportedRecords(state, collection, table) {
  const records = listLiveRecords(table);
  if (selectIsOwner(state)) return records;
  // The company's projects and clients are not a collaborator's to take away.
  return records.filter((record) => record[COLLECTIONS[collection].ownerField] === state.uid);
}

/** `{ headers, toRow(record) }` for one collection's file. */
export function createRowFormat(state, collection) {
  const columns = createColumns(collection);
  const getters = Object.values(columns);
  return {
    headers: Object.keys(columns),
    toRow: (record) => getters.map((getValue) => getValue(state, record) ?? ''),
  };
}
