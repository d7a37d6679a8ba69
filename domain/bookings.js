import { groupItems, sortItems } from '../utils/collections';
import { memoizeByReference } from '../utils/memoizeByReference';
import { normalizeText } from '../utils/text';
import { selectRecords, selectTable } from './records/selectors';
import { isProjectActive } from './stages';

// A booking is a `resources` record. `from` and `to` are both booked days.

export const RESOURCE_KINDS = {
  equipment: { label: 'Equipment', icon: 'hammer-outline' },
  crew: { label: 'Crew', icon: 'people-outline' },
};

/** Names that differ only in case, accents, spacing or punctuation mean the same resource. */
const getResourceKey = (name) => normalizeText(name).replace(/[\s.,'#_–—-]/g, '');

const indexBookingsByResource = memoizeByReference((bookings) =>
  groupItems(bookings, (booking) => getResourceKey(booking.name)),
);

const listActiveProjects = memoizeByReference((projectTable) =>
  Object.values(projectTable).filter(isProjectActive),
);

function listBookingIndexes(state) {
  return listActiveProjects(selectTable(state, 'projects')).map((project) =>
    indexBookingsByResource(selectRecords(state, 'resources', project.id)),
  );
}

/** The bookings of the same resource on other active projects that share a day with `booking`. */
export function selectConflictingBookings(state, { projectId, name, from, to }) {
  const key = getResourceKey(name);
  const conflicts = listBookingIndexes(state)
    .flatMap((index) => index.get(key) ?? [])
    .filter((other) => other.projectId !== projectId && other.from <= to && other.to >= from);
  return sortItems(conflicts, (other) => other.from);
}

/** One booking of each resource whose name contains `text` and is not already `text`, newest first. */
export function selectResourceSuggestions(state, text) {
  const typedKey = getResourceKey(text);
  const bookingsByKey = new Map(listBookingIndexes(state).flatMap((index) => [...index]));
  const bookings = [...bookingsByKey]
    .filter(([key]) => key !== typedKey && key.includes(typedKey))
    .map(([, [booking]]) => booking);
  return sortItems(bookings, (booking) => -booking.createdAt);
}
