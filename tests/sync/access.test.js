import { createFirm } from '../../dev/seed/createFirm';
import { createRecord } from '../../domain/records/changes';
import { selectCompany, selectRecord, selectRecords } from '../../domain/records/selectors';
import { PROJECTS_PER_QUERY } from '../../services/sync/queries';
import { openSyncedWorkspace, waitUntilSynced } from '../support/emulatorClient';
import { commitPhoto, commitProject, commitTask, commitUpdate } from '../support/sampleCommands';
import { waitUntil } from '../support/waitUntil';

const listRecords = ({ store }, collection, projectId) =>
  selectRecords(store.getState(), collection, projectId);
const listFailures = ({ store }) => store.getState().outbox.map((entry) => entry.failure);
const isStored = ({ services }, text) =>
  [...services.asyncStorage.values.values()].some((value) => value.includes(text));

/** Runs `task` while `workspace` is offline, then waits until it has synced. */
async function runOffline(workspace, task) {
  workspace.settings.setState({ isOffline: true });
  const result = await task();
  workspace.settings.setState({ isOffline: false });
  await waitUntilSynced(workspace);
  return result;
}

async function saveUpdate(workspace, project, fields) {
  await commitUpdate(workspace, 'projects', project, fields);
  await waitUntilSynced(workspace);
}

describe('a collaborator', () => {
  let firm;
  let account;
  let project;
  let owner;
  let collaborator;

  const unassign = () => saveUpdate(owner, project, { assigneeIds: [] });

  beforeEach(async () => {
    firm = await createFirm();
    account = await firm.addCollaborator();
    project = firm.addProject({ assigneeIds: [account.uid] });
    firm.add('tasks', { projectId: project.id, title: 'Private task', position: 1 });
    await firm.save();
    [owner, collaborator] = await Promise.all([
      openSyncedWorkspace(firm.owner),
      openSyncedWorkspace(account),
    ]);
  });

  test('loses the records of a project that they were taken off while offline', async () => {
    expect(isStored(collaborator, 'Private task')).toBe(true);

    await runOffline(collaborator, unassign);

    expect(listRecords(collaborator, 'projects')).toEqual([]);
    expect(isStored(collaborator, 'Private task')).toBe(false);
  });

  test('gets a project’s earlier records back when assigned again', async () => {
    await unassign();
    await waitUntil(() => listRecords(collaborator, 'projects').length === 0);

    await saveUpdate(owner, project, { assigneeIds: [account.uid] });

    const task = await waitUntil(() => listRecords(collaborator, 'tasks', project.id)[0]);
    expect(task.title).toBe('Private task');
  });

  test('receives the children of more projects than one query holds', async () => {
    const projectIds = Array.from(
      { length: PROJECTS_PER_QUERY },
      () => firm.addProject({ assigneeIds: [account.uid] }).id,
    );
    for (const projectId of projectIds)
      firm.add('tasks', { projectId, title: 'Task', position: 1 });

    await firm.save();

    const listTasks = () => projectIds.flatMap((id) => listRecords(collaborator, 'tasks', id));
    await waitUntil(() => listTasks().length >= projectIds.length);
    expect(listTasks()).toHaveLength(PROJECTS_PER_QUERY);
  });

  test('still syncs the hours worked on a project that they were taken off', async () => {
    const change = createRecord('timeEntries', { projectId: project.id, start: 1, end: 2 });

    await runOffline(collaborator, async () => {
      await collaborator.store.commit({ label: 'Log time', changes: [change] });
      await unassign();
    });

    const entry = await waitUntil(() => listRecords(owner, 'timeEntries', project.id)[0]);
    expect(entry.ownerId).toBe(account.uid);
  });

  test('who is removed loses the company’s records but keeps an unsent photo', async () => {
    const photo = await runOffline(collaborator, async () => {
      await owner.services.backend.callFunction('removeMember', { memberId: account.uid });
      return commitPhoto(collaborator, project.id);
    });

    expect(selectCompany(collaborator.store.getState())).toBeUndefined();
    expect(isStored(collaborator, 'Private task')).toBe(false);
    expect(listFailures(collaborator)).toEqual(['refused']);
    expect(await collaborator.media.getUri(photo.storageKey)).not.toBeNull();
  });
});

test('a purge drops the project’s records and marks unsent work under it failed', async () => {
  const firm = await createFirm();
  const project = firm.addProject();
  firm.add('tasks', { projectId: project.id, title: 'Purged task', position: 1 });
  await firm.save();
  const owner = await openSyncedWorkspace(firm.owner);

  await runOffline(owner, async () => {
    await commitTask(owner, project.id);
    const tombstone = { ownerId: project.ownerId, deleted: true, purged: true };
    firm.addDocument(`companies/${firm.companyId}/projects/${project.id}`, tombstone);
    await firm.save();
  });

  expect(isStored(owner, 'Purged task')).toBe(false);
  expect(listFailures(owner)).toEqual(['refused']);
});

describe('on the free plan with three open projects', () => {
  let firm;
  let projects;
  let owner;

  beforeEach(async () => {
    firm = await createFirm({ plan: 'free' });
    projects = [firm.addProject(), firm.addProject(), firm.addProject()];
    await firm.save();
    owner = await openSyncedWorkspace(firm.owner);
  });

  test('a fourth is refused as over the limit and stays on the phone', async () => {
    const project = await commitProject(owner);
    await waitUntilSynced(owner);

    expect(listFailures(owner)).toEqual(['planLimit']);
    expect(selectRecord(owner.store.getState(), 'projects', project.id)).toBeDefined();
  });

  test('a refused fourth syncs on retry after one is closed', async () => {
    await commitTask(owner, (await commitProject(owner)).id);
    await waitUntil(() => listFailures(owner)[0]);
    await commitUpdate(owner, 'projects', projects[0], { stage: 'closed' });

    await waitUntil(() => listFailures(owner).length === 2);
    await owner.store.setEntryFailure(owner.store.getState().outbox[0], null);

    await waitUntilSynced(owner);
    expect(listFailures(owner)).toEqual([]);
  });

  test('a closed project that a race left listed as open does not use up the plan', async () => {
    await runOffline(owner, () => {
      const path = `companies/${firm.companyId}/projects/${projects[0].id}`;
      firm.addDocument(path, { ...projects[0], stage: 'closed' });
      return firm.save();
    });

    await commitProject(owner);
    await waitUntilSynced(owner);

    expect(listFailures(owner)).toEqual([]);
  });
});
