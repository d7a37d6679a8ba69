import { getDistanceMeters } from '../../../domain/geography';
import { STAGE_IDS } from '../../../domain/stages';
import { chunkItems, groupItems, sortItems } from '../../../utils/collections';
import { memoizeByReference } from '../../../utils/memoizeByReference';
import { createSearchMatcher, normalizeText } from '../../../utils/text';

const WARM_UP_CHUNK_SIZE = 500;

const SORT_KEYS = {
  nearest: (job, position) => getDistanceMeters(position, job),
  due: ({ project }) => (project.dueDate ? Date.parse(project.dueDate) : Infinity),
  newest: ({ project }) => -project.createdAt,
};

/** `order` is a key of SORT_KEYS; 'nearest' needs `position`. */
export function sortJobs(jobs, { order, position }) {
  return sortItems(jobs, (job) => SORT_KEYS[order](job, position));
}

const getLastSort = memoizeByReference(() => ({}));

// Jobs are sorted before they are searched, so that a keystroke reuses the last sort.
function getSortedJobs(jobs, { order, position }) {
  const lastSort = getLastSort(jobs);
  if (lastSort.order !== order || lastSort.position !== position) {
    Object.assign(lastSort, { order, position, jobs: sortJobs(jobs, { order, position }) });
  }
  return lastSort.jobs;
}

const getSearchText = memoizeByReference(({ project: { title, clientName, address } }) =>
  normalizeText(`${title} ${clientName} ${address}`),
);

function listMatches(jobs, query) {
  const matchesQuery = createSearchMatcher(query);
  return jobs.filter((job) => matchesQuery(getSearchText(job)));
}

/**
 * Returns the sorted `jobs` that match `query` and `filter` (a stage id, or `all`), and the number
 * of matches under each filter. Closed jobs come last; without a query, `all` leaves them out.
 */
export function searchJobs({ activeJobs, closedJobs }, { query, filter, ...sorting }) {
  const hasQuery = query.trim() !== '';
  function listResults(jobs) {
    const sortedJobs = getSortedJobs(jobs, sorting);
    return hasQuery ? listMatches(sortedJobs, query) : sortedJobs;
  }
  const active = listResults(activeJobs);
  // Closed jobs that are only counted need no sorting.
  const closed = hasQuery || filter === 'closed' ? listResults(closedJobs) : closedJobs;
  const jobsByFilter = groupItems(active, (job) => job.stage)
    .set('closed', closed)
    .set('all', hasQuery ? active.concat(closed) : active);
  const getJobs = (id) => jobsByFilter.get(id) ?? [];
  return {
    jobs: getJobs(filter),
    countsByFilter: Object.fromEntries(['all', ...STAGE_IDS].map((id) => [id, getJobs(id).length])),
  };
}

/** Short functions that together cache what the first search of `jobs` would compute. */
export function createWarmUpTasks(jobs, sorting) {
  return [
    () => getSortedJobs(jobs, sorting),
    ...chunkItems(jobs, WARM_UP_CHUNK_SIZE).map((chunk) => () => chunk.forEach(getSearchText)),
  ];
}
