import { getEventDates } from '../../../domain/events';
import { selectProjectStage } from '../../../domain/projectProgress';
import { selectRecords, selectTable } from '../../../domain/records/selectors';
import { isProjectActive } from '../../../domain/stages';
import { indexNewestUpdates } from '../../../domain/statusUpdates';
import { toDateString } from '../../../utils/dates';
import { memoizeByReference } from '../../../utils/memoizeByReference';

// An entry is `{ id, kind, record, projectId, firstDate, lastDate }`, plus `isDone` on a
// task. Entries are cached per table, so a change converts only its own project's records again.

/** In the order that they appear within a day. A deadline is overdue once its day has passed. */
export const ENTRY_KINDS = {
  event: { icon: 'calendar-outline', tone: 'blue' },
  projectStart: { icon: 'play-outline', tone: 'orange' },
  projectDue: { icon: 'flag-outline', tone: 'red', isDeadline: true },
  task: { icon: 'checkbox-outline', tone: 'green', isDeadline: true, collection: 'tasks' },
  permit: {
    icon: 'shield-checkmark-outline',
    tone: 'yellow',
    isDeadline: true,
    collection: 'permits',
  },
  booking: { icon: 'hammer-outline', tone: 'purple', collection: 'resources' },
};

function createEntry(kind, record, firstDate, lastDate = firstDate) {
  const { id, projectId = id } = record;
  return { id: `${kind}:${id}`, kind, record, projectId, firstDate, lastDate };
}

const listEventEntries = memoizeByReference((events) =>
  events.map((event) => {
    const { firstDate, lastDate } = getEventDates(event);
    return createEntry('event', event, firstDate, lastDate);
  }),
);

const listTaskEntries = memoizeByReference((tasks) =>
  memoizeByReference((statusUpdateTable) => {
    const updates = indexNewestUpdates(statusUpdateTable);
    return tasks
      .filter((task) => task.due)
      .map((task) => {
        const entry = createEntry('task', task, task.due);
        entry.isDone = updates.get(task.id)?.status === 'done';
        return entry;
      });
  }),
);

const listPermitEntries = memoizeByReference((permits) =>
  permits
    .filter((permit) => permit.expiry && permit.status !== 'rejected')
    .map((permit) => createEntry('permit', permit, permit.expiry)),
);

const listBookingEntries = memoizeByReference((bookings) =>
  bookings.map((booking) => createEntry('booking', booking, booking.from, booking.to)),
);

/** The project form starts with today's date, which plans nothing until the quote is accepted. */
const hasPlannedStart = (state, project) =>
  selectProjectStage(state, project) !== 'quoting' ||
  project.startDate !== toDateString(project.createdAt);

function listActiveProjectEntries(state, project) {
  const getRecords = (collection) => selectRecords(state, collection, project.id);
  return [].concat(
    hasPlannedStart(state, project) ? createEntry('projectStart', project, project.startDate) : [],
    project.dueDate ? createEntry('projectDue', project, project.dueDate) : [],
    listEventEntries(getRecords('events')),
    listTaskEntries(getRecords('tasks'))(selectTable(state, 'statusUpdates', project.id)),
    listPermitEntries(getRecords('permits')),
    listBookingEntries(getRecords('resources')),
  );
}

/** Every calendar entry, unordered. A closed project keeps only the events that have not ended. */
export function selectCalendarEntries(state, currentDate) {
  const projects = selectTable(state, 'projects');
  const projectEntries = Object.keys(state.partitions).map((id) => {
    const project = projects[id];
    if (!project || project.deleted) return [];
    if (isProjectActive(project)) return listActiveProjectEntries(state, project);
    const entries = listEventEntries(selectRecords(state, 'events', id));
    return entries.filter((entry) => entry.lastDate >= currentDate);
  });
  // `concat` copies whole arrays, where `flatMap` visits each entry.
  return listEventEntries(selectRecords(state, 'events')).concat(...projectEntries);
}

export function isEntryOverdue(entry, currentDate) {
  return (
    entry.lastDate < currentDate && !entry.isDone && ENTRY_KINDS[entry.kind].isDeadline === true
  );
}
