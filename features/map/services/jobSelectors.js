import { selectProjectStage } from '../../../domain/projectProgress';
import { selectRecords } from '../../../domain/records/selectors';
import { memoizeByReference } from '../../../utils/memoizeByReference';
import { createSearchMatcher, normalizeText } from '../../../utils/text';

// A job is `{ id, project, stage }`: a project with its derived stage.

const getSearchText = memoizeByReference(({ title, clientName, address }) =>
  normalizeText(`${title} ${clientName} ${address}`),
);

export function selectJobs(state) {
  return selectRecords(state, 'projects').map((project) => ({
    id: project.id,
    project,
    stage: selectProjectStage(state, project),
  }));
}

export function searchJobs(jobs, query) {
  const matchesQuery = createSearchMatcher(query);
  return jobs.filter((job) => matchesQuery(getSearchText(job.project)));
}
