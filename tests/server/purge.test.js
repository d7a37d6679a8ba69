import { Timestamp } from 'firebase/firestore';
import { createFirm } from '../../dev/seed/createFirm';
import { COLLECTIONS } from '../../domain/collections';
import { selectDeletedProjects } from '../../domain/deletedProjects';
import { selectTable } from '../../domain/records/selectors';
import { restoreProject } from '../../features/lifecycle/services/lifecycleCommands';
import { addMaterial } from '../../features/materials/services/materialCommands';
import { createPurgeFunctions } from '../../functions/purge';
import { openSyncedWorkspace, waitUntilSynced } from '../support/emulatorClient';
import { createAdminClient } from '../support/firebaseAdmin';
import { waitUntil } from '../support/waitUntil';

const DAY_MS = 86400000;
const CHILD_COLLECTIONS = Object.keys(COLLECTIONS).filter(
  (name) => COLLECTIONS[name].isProjectChild,
);

async function createScenario() {
  const firm = await createFirm();
  const { firestore } = createAdminClient();
  const companyPath = `companies/${firm.companyId}`;
  const mediaStore = { secrets: [], removePrefix: jest.fn() };

  function addProject(deletedDayCount) {
    if (deletedDayCount === undefined) return firm.addProject();
    const deletedAt = Timestamp.fromMillis(Date.now() - deletedDayCount * DAY_MS);
    return firm.addProject({ deleted: true }, { serverFields: { deletedAt } });
  }

  const addChild = (collection, project, id = project.id) =>
    firm.addDocument(`${companyPath}/${collection}/${id}`, { projectId: project.id });

  function addProjectWithChildren(deletedDayCount) {
    const project = addProject(deletedDayCount);
    CHILD_COLLECTIONS.forEach((collection) => addChild(collection, project));
    return project;
  }

  async function countChildren(project, collections = CHILD_COLLECTIONS) {
    const snapshots = await Promise.all(
      collections.map((name) =>
        firestore.collection(`${companyPath}/${name}`).where('projectId', '==', project.id).get(),
      ),
    );
    return snapshots.reduce((sum, snapshot) => sum + snapshot.size, 0);
  }

  return {
    firm,
    mediaStore,
    addProject,
    addChild,
    addProjectWithChildren,
    countChildren,
    getMediaPrefix: (project) => `${companyPath}/projects/${project.id}/`,
    readProject: async ({ id }) =>
      (await firestore.doc(`${companyPath}/projects/${id}`).get()).data(),
    async runPurge() {
      await firm.save();
      await createPurgeFunctions({ firestore, mediaStore }).purgeDeletedProjects.run({});
    },
  };
}

describe('a project deleted 31 days ago', () => {
  test('loses every kind of record', async () => {
    const { addProjectWithChildren, runPurge, countChildren } = await createScenario();
    const project = addProjectWithChildren(31);
    await runPurge();
    expect(await countChildren(project)).toBe(0);
  });

  test('loses more records than fit in one batch', async () => {
    const { addProject, addChild, runPurge, countChildren } = await createScenario();
    const project = addProject(31);
    for (let index = 0; index < 401; index += 1) addChild('photos', project, index);
    await runPurge();
    expect(await countChildren(project, ['photos'])).toBe(0);
  });

  test('loses its media', async () => {
    const { addProject, runPurge, mediaStore, getMediaPrefix } = await createScenario();
    const project = addProject(31);
    await runPurge();
    expect(mediaStore.removePrefix).toHaveBeenCalledWith(getMediaPrefix(project));
  });

  test('leaves a tombstone without personal data', async () => {
    const { firm, addProject, runPurge, readProject } = await createScenario();
    const project = addProject(31);
    await runPurge();
    expect(await readProject(project)).toEqual({
      purged: true,
      deleted: true,
      assigneeIds: [],
      ownerId: firm.owner.uid,
      serverUpdatedAt: expect.anything(),
    });
  });

  test('keeps the claim on its quote number', async () => {
    const { addProject, addChild, runPurge, countChildren } = await createScenario();
    const project = addProject(31);
    addChild('quoteNumbers', project, 'Q-0007');
    await runPurge();
    expect(await countChildren(project, ['quoteNumbers'])).toBe(1);
  });
});

test.each([
  ['deleted 29 days ago', 29],
  ['that is not deleted', undefined],
])('a project %s is untouched while another is purged', async (description, deletedDayCount) => {
  const scenario = await createScenario();
  const project = scenario.addProjectWithChildren(deletedDayCount);
  scenario.addProjectWithChildren(31);
  await scenario.runPurge();
  expect((await scenario.readProject(project)).title).toBe(project.title);
  expect(await scenario.countChildren(project)).toBe(CHILD_COLLECTIONS.length);
  expect(scenario.mediaStore.removePrefix).not.toHaveBeenCalledWith(
    scenario.getMediaPrefix(project),
  );
});

test('a run that failed halfway is finished by the next', async () => {
  const { addProject, runPurge, mediaStore, getMediaPrefix } = await createScenario();
  const project = addProject(31);
  mediaStore.removePrefix.mockRejectedValue(new Error('Media server answered 503'));
  await expect(runPurge()).rejects.toThrow('Media server answered 503');
  mediaStore.removePrefix.mockReset();
  await runPurge();
  expect(mediaStore.removePrefix).toHaveBeenCalledWith(getMediaPrefix(project));
});

test('one project’s failure does not stop the others', async () => {
  const { addProject, runPurge, mediaStore, readProject } = await createScenario();
  const failingProject = addProject(40);
  const project = addProject(31);
  mediaStore.removePrefix.mockImplementation(async (prefix) => {
    if (prefix.includes(failingProject.id)) throw new Error('Media server answered 503');
  });
  await expect(runPurge()).rejects.toThrow(failingProject.id);
  expect(await readProject(project)).not.toHaveProperty('deletedAt');
});

test('a finished purge is not repeated', async () => {
  const { addProject, runPurge, mediaStore, getMediaPrefix } = await createScenario();
  const project = addProject(31);
  await runPurge();
  mediaStore.removePrefix.mockClear();
  await runPurge();
  expect(mediaStore.removePrefix).not.toHaveBeenCalledWith(getMediaPrefix(project));
});

test('a project restored while the run is under way is spared', async () => {
  const { firm, addProject, runPurge, mediaStore, readProject } = await createScenario();
  addProject(40);
  const project = addProject(31);
  await firm.save();
  const workspace = await openSyncedWorkspace(firm.owner);
  mediaStore.removePrefix.mockImplementationOnce(async () => {
    await restoreProject(workspace, project);
    await waitUntilSynced(workspace);
  });
  await runPurge();
  expect(await readProject(project)).toMatchObject({ title: project.title, deleted: false });
});

describe('a device that holds the project', () => {
  async function openDevice() {
    const scenario = await createScenario();
    const project = scenario.addProject(31);
    scenario.firm.add('tasks', { projectId: project.id, title: 'Chase walls', position: 0 });
    await scenario.firm.save();
    const workspace = await openSyncedWorkspace(scenario.firm.owner);
    await workspace.store.loadProjects([project.id]);
    const countTasks = () =>
      Object.keys(selectTable(workspace.store.getState(), 'tasks', project.id)).length;
    await waitUntil(() => countTasks() === 1);
    return { ...scenario, project, workspace, countTasks };
  }

  test('drops its copy', async () => {
    const { workspace, runPurge, countTasks } = await openDevice();
    await runPurge();
    await waitUntil(() => countTasks() === 0);
    expect(selectDeletedProjects(workspace.store.getState())).toEqual([]);
  });

  test('cannot bring it back with late offline edits', async () => {
    const { workspace, project, runPurge, readProject, countChildren } = await openDevice();
    workspace.settings.setState({ isOffline: true });
    await waitUntil(() => !workspace.sync.status.getState().isLive);
    await restoreProject(workspace, project);
    await addMaterial(workspace, project, { name: 'Cable', qty: 1, unit: 'm' });
    await runPurge();
    workspace.settings.setState({ isOffline: false });
    await waitUntilSynced(workspace);
    expect(await readProject(project)).toMatchObject({ purged: true, deleted: true });
    expect(await countChildren(project)).toBe(0);
  });
});
