import {
  COLLABORATOR_ID,
  createLocalWorkspace,
  OWNER_ID,
} from '../../tests/support/createLocalWorkspace';
import { createRecord } from '../../domain/records/changes';
import { commitProject, commitTask } from '../../tests/support/sampleCommands';
import { MAX_PROJECT_LOOKUPS_PER_BATCH, planBatch } from './planBatch';
import { listSyncQueries, PROJECTS_PER_QUERY, selectSyncScope } from './queries';

// Production enforces these limits and the emulator does not.
const MAX_LOOKUPS_PER_QUERY = 10;
const MAX_LOOKUPS_PER_BATCH = 20;
const MAX_LISTENER_COUNT = 100;
// The company and the caller's member document.
const FIXED_LOOKUP_COUNT = 2;

async function createWorkspaceWithProjects(uid, count, fields) {
  const workspace = await createLocalWorkspace({ uid });
  const projectIds = [];
  while (projectIds.length < count) projectIds.push((await workspace.receiveProject(fields)).id);
  return { ...workspace, projectIds };
}

const listQueries = ({ store }) => listSyncQueries(selectSyncScope(store.getState()));
const listQueriedIds = (query) => query.filters?.find((filter) => filter[1] === 'in')?.[2] ?? [];
const planNextBatch = ({ store }) => planBatch(store, store.getState().outbox);

describe('a collaborator’s queries', () => {
  test('stay within the lookups that rules allow', async () => {
    const workspace = await createWorkspaceWithProjects(COLLABORATOR_ID, PROJECTS_PER_QUERY * 3);

    const projectCounts = listQueries(workspace).map((query) => listQueriedIds(query).length);

    expect(Math.max(...projectCounts) + FIXED_LOOKUP_COUNT).toBe(MAX_LOOKUPS_PER_QUERY);
  });

  test('stay under 100 listeners with 200 open projects', async () => {
    const workspace = await createWorkspaceWithProjects(COLLABORATOR_ID, 200);

    expect(listQueries(workspace).length).toBeLessThan(MAX_LISTENER_COUNT);
  });

  test('cover an open project however many closed ones are loaded', async () => {
    const workspace = await createWorkspaceWithProjects(COLLABORATOR_ID, 100, { stage: 'closed' });
    const openProject = await workspace.receiveProject({}, { serverFields: { createdAt: 1 } });

    await workspace.store.loadAllProjects();

    expect(listQueries(workspace).flatMap(listQueriedIds)).toContain(openProject.id);
  });
});

describe('a batch', () => {
  test('names no more projects than rules can look up before and after it', async () => {
    const workspace = await createWorkspaceWithProjects(
      OWNER_ID,
      MAX_PROJECT_LOOKUPS_PER_BATCH * 2,
    );
    for (const projectId of workspace.projectIds) await commitTask(workspace, projectId);

    const projectCount = planNextBatch(workspace).writes.length;

    expect(projectCount * 2 + FIXED_LOOKUP_COUNT).toBeLessThanOrEqual(MAX_LOOKUPS_PER_BATCH);
  });

  test('changes the list of active projects at most once', async () => {
    const workspace = await createLocalWorkspace();
    await commitProject(workspace, 'First');
    await commitProject(workspace, 'Second');

    expect(planNextBatch(workspace).entries).toHaveLength(1);
  });

  test('never splits a command', async () => {
    const workspace = await createWorkspaceWithProjects(OWNER_ID, 1);
    const fields = { projectId: workspace.projectIds[0], title: 'Task', position: 1 };
    for (const length of [300, 300]) {
      const changes = Array.from({ length }, () => createRecord('tasks', fields));
      await workspace.store.commit({ label: 'Add tasks', changes });
    }

    expect(planNextBatch(workspace).writes).toHaveLength(300);
  });
});
