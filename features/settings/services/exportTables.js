import { COLLECTIONS } from '../../../domain/collections';
import { selectMemberName } from '../../../domain/members';
import { selectProjectStage } from '../../../domain/projectProgress';
import {
  listLiveRecords,
  selectIsOwner,
  selectLoadedTables,
  selectRecord,
} from '../../../domain/records/selectors';
import { selectStatus } from '../../../domain/statusUpdates';
import { countMinutes } from '../../../domain/timeEntries';

// Bookkeeping that other files already reflect.
const OMITTED_COLLECTIONS = ['memberProfiles', 'quoteNumbers', 'reports'];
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

function formatValue(fieldName, value) {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number' && TIME_FIELD_PATTERN.test(fieldName))
    return value > 0 ? new Date(value).toISOString() : '';
  if (Array.isArray(value)) return value.join('; ');
  return typeof value === 'object' ? JSON.stringify(value) : value;
}

/** `{ [header]: (state, record) => value }` for one collection. */
function createColumns(collection) {
  const { fields, ownerField, isProjectChild, isServerWritten } = COLLECTIONS[collection];
  const fieldNames = ['id', ...Object.keys(fields), ...(isServerWritten ? [] : ['createdAt'])];
  const columns = {};
  for (const name of fieldNames.filter((fieldName) => !OMITTED_FIELDS.includes(fieldName)))
    columns[name] = (state, record) => formatValue(name, record[name]);
  if (!isServerWritten)
    columns.createdBy = (state, record) => selectMemberName(state, record[ownerField]);
  if (isProjectChild)
    columns.project = (state, record) => selectRecord(state, 'projects', record.projectId)?.title;
  return { ...columns, ...COMPUTED_COLUMNS[collection] };
}

function selectExportedRecords(state, collection) {
  const records = selectLoadedTables(state, collection).flatMap(listLiveRecords);
  if (selectIsOwner(state)) return records;
  // The company's projects and clients are not a collaborator's to take away.
  return records.filter((record) => record[COLLECTIONS[collection].ownerField] === state.uid);
}

/** `[{ name, headers, records, toRow(record) }]`, one for each record type that has records. */
export function selectExportTables(state) {
  return Object.keys(COLLECTIONS)
    .filter((name) => !OMITTED_COLLECTIONS.includes(name))
    .map((name) => {
      const columns = createColumns(name);
      const getters = Object.values(columns);
      return {
        name,
        headers: Object.keys(columns),
        records: selectExportedRecords(state, name),
        toRow: (record) => getters.map((getValue) => getValue(state, record) ?? ''),
      };
    })
    .filter((table) => table.records.length > 0);
}
