import { selectRecords } from '../../../domain/records/selectors';
import { chunkItems, groupItems } from '../../../utils/collections';
import { toDateString } from '../../../utils/dates';
import { memoizeByReference } from '../../../utils/memoizeByReference';

export const GRID_COLUMN_COUNT = 3;
const RECENT_PHOTO_COUNT = 3;

const sortNewestFirst = memoizeByReference((photos) =>
  [...photos].sort((left, right) => right.takenAt - left.takenAt),
);

/** A project's photos, most recently taken first. */
export function selectPhotos(state, projectId) {
  return sortNewestFirst(selectRecords(state, 'photos', projectId));
}

// One pass without sorting, because this runs whenever a project opens.
const listLastAdded = memoizeByReference((photos) => {
  const lastAdded = [];
  for (const photo of photos) {
    const laterCount = lastAdded.filter((other) => other.createdAt > photo.createdAt).length;
    lastAdded.splice(laterCount, 0, photo);
    lastAdded.splice(RECENT_PHOTO_COUNT);
  }
  return lastAdded;
});

/** The few photos added last, so that an old one from the library still shows up on the overview. */
export function selectRecentPhotos(state, projectId) {
  return listLastAdded(selectRecords(state, 'photos', projectId));
}

/** The grid as a flat list: each day's heading (`{ date, photoCount }`), then its rows (`{ photos }`). */
export function listGridItems(photos) {
  const photosByDate = groupItems(photos, (photo) => toDateString(photo.takenAt));
  return [...photosByDate].flatMap(([date, dayPhotos]) => [
    { id: date, date, photoCount: dayPhotos.length },
    ...chunkItems(dayPhotos, GRID_COLUMN_COUNT).map((row, index) => ({
      id: `${date}:${index}`,
      photos: row,
    })),
  ]);
}
