import { selectRecords } from '../../../domain/records/selectors';
import { chunkItems } from '../../../utils/collections';
import { parseDateString, toDateString } from '../../../utils/dates';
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
    if (photo.createdAt < lastAdded[RECENT_PHOTO_COUNT - 1]?.createdAt) continue;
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

/** `photos` are newest first, so only the first of each day needs a date conversion, which is slow. */
function groupPhotosByDay(photos) {
  const days = [];
  let day = { startTime: Infinity };
  for (const photo of photos) {
    if (photo.takenAt < day.startTime) {
      const date = toDateString(photo.takenAt);
      day = { date, startTime: parseDateString(date).getTime(), photos: [] };
      days.push(day);
    }
    day.photos.push(photo);
  }
  return days;
}

/** The grid of `selectPhotos`: each day's heading (`{ date, photoCount }`), then its rows (`{ photos }`). */
export function listGridItems(photos) {
  return groupPhotosByDay(photos).flatMap(({ date, photos: dayPhotos }) => [
    { id: date, date, photoCount: dayPhotos.length },
    ...chunkItems(dayPhotos, GRID_COLUMN_COUNT).map((row, index) => ({
      id: `${date}:${index}`,
      photos: row,
    })),
  ]);
}
