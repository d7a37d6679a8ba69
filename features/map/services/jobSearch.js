import { getDistanceMeters } from '../../../domain/geography';
import { STAGE_IDS } from '../../../domain/stages';
import { groupItems, sortItems } from '../../../utils/collections';
import { memoizeByReference } from '../../../utils/memoizeByReference';
import { createSearchMatcher, normalizeText } from '../../../utils/text';

const getSearchText = memoizeByReference(({ title, clientName, address }) =>
  normalizeText(`${title} ${clientName} ${address}`),
);

function searchJobs(jobs, query) {
  const matchesQuery = createSearchMatcher(query);
  return jobs.filter((job) => matchesQuery(getSearchText(job.project)));
}

/**
 * The jobs that match `query` under each filter: a stage id, or `all`. Without a query, `all`
 * leaves out closed jobs.
 */
export function groupJobsByFilter({ activeJobs, closedJobs, query }) {
  const hasQuery = query.trim() !== '';
  const active = hasQuery ? searchJobs(activeJobs, query) : activeJobs;
  const closed = hasQuery ? searchJobs(closedJobs, query) : closedJobs;
  const activeByStage = groupItems(active, (job) => job.stage);
  return {
    ...Object.fromEntries(STAGE_IDS.map((stage) => [stage, activeByStage.get(stage) ?? []])),
    closed,
    all: hasQuery ? active.concat(closed) : active,
  };
}

const SORT_KEYS = {
  nearest: (job, position) => getDistanceMeters(position, job),
  due: ({ project }) => (project.dueDate ? Date.parse(project.dueDate) : Infinity),
  newest: ({ project }) => -project.createdAt,
};

/** `order` is a key of SORT_KEYS; 'nearest' needs `position`. Closed jobs come last. */
export function sortJobs(jobs, order, position) {
  const getKey = (job) => SORT_KEYS[order](job, position);
  const activeJobs = jobs.filter((job) => job.stage !== 'closed');
  const closedJobs = jobs.filter((job) => job.stage === 'closed');
  return sortItems(activeJobs, getKey).concat(sortItems(closedJobs, getKey));
}
