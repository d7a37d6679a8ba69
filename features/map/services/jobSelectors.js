import { selectProjectStage } from '../../../domain/projectProgress';
import {
  selectCompany,
  selectIsOwner,
  selectRecords,
  selectTable,
} from '../../../domain/records/selectors';
import { isProjectActive } from '../../../domain/stages';
import { memoizeByReference } from '../../../utils/memoizeByReference';

// A job is `{ id, lat, lng, project, stage }`: a project with its derived stage. It keeps its
// reference until either changes, so an edit to a project's children does not redraw the map.

const getJobsByStage = memoizeByReference(() => ({}));

function getJob(project, stage) {
  const jobsByStage = getJobsByStage(project);
  jobsByStage[stage] ??= { id: project.id, lat: project.lat, lng: project.lng, project, stage };
  return jobsByStage[stage];
}

const listActiveProjects = memoizeByReference((projects) => projects.filter(isProjectActive));

const listClosedJobs = memoizeByReference((projects) =>
  projects
    .filter((project) => project.stage === 'closed')
    .map((project) => getJob(project, 'closed')),
);

export const selectJob = (state, project) => getJob(project, selectProjectStage(state, project));

export function selectActiveJobs(state) {
  return listActiveProjects(selectRecords(state, 'projects')).map((project) =>
    selectJob(state, project),
  );
}

export function selectClosedJobs(state) {
  return listClosedJobs(selectRecords(state, 'projects'));
}

/** Whether the owner's company lists an active project that has not reached this device. */
export function selectHasMissingProjects(state) {
  const projects = selectTable(state, 'projects');
  const projectIds = selectCompany(state)?.activeProjectIds ?? [];
  return selectIsOwner(state) && projectIds.some((id) => !projects[id]);
}
