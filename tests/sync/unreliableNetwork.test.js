import { Timestamp } from 'firebase/firestore';
import { EMULATOR_PORTS } from '../../dev/emulators';
import { createFirm } from '../../dev/seed/createFirm';
import { readDocument } from '../../dev/seed/emulatorAdmin';
import { selectCompany, selectRecords } from '../../domain/records/selectors';
import { createTcpProxy } from '../support/createTcpProxy';
import {
  createEmulatorClient,
  openSyncedWorkspace,
  waitUntilSynced,
} from '../support/emulatorClient';
import { relaunchWorkspace } from '../support/relaunchWorkspace';
import { commitTask, commitUpdate } from '../support/sampleCommands';
import { waitUntil } from '../support/waitUntil';

let firm;
let oldTask;
let proxy;
let workspace;

const readTask = ({ id }) => readDocument(`companies/${firm.companyId}/tasks/${id}`);

/** Opens the stored data with a new SDK instance, as after the app was killed. */
async function restartApp(firestorePort) {
  const { services } = await createEmulatorClient({ account: firm.owner, firestorePort });
  workspace = await relaunchWorkspace(workspace, { backend: services.backend });
  workspace.sync.start();
}

beforeEach(async () => {
  firm = await createFirm();
  const projectId = firm.addProject().id;
  const serverFields = { serverUpdatedAt: Timestamp.fromMillis(Date.now() - 3600000) };
  oldTask = firm.add(
    'tasks',
    { projectId, title: 'Older than the cursor', position: 1 },
    { serverFields },
  );
  firm.add('tasks', { projectId, title: 'Recent', position: 2 });
  await firm.save();
  proxy = await createTcpProxy(EMULATOR_PORTS.firestore);
  workspace = await openSyncedWorkspace(firm.owner, { firestorePort: proxy.port });
});

test('a launch on a network that hangs keeps the local data, reports offline and then recovers', async () => {
  proxy.holds.requests = true;
  await restartApp(proxy.port);
  const task = await commitTask(workspace, oldTask.projectId);

  await waitUntil(() => workspace.sync.status.getState().isOffline);
  expect(selectCompany(workspace.store.getState())).toBeDefined();

  proxy.release();
  await waitUntilSynced(workspace);
  expect(await readTask(task)).toMatchObject({ title: 'Chase walls' });
});

test('a command whose acknowledgement was lost is not written again after a kill', async () => {
  await commitUpdate(workspace, 'tasks', oldTask, { title: 'Opens the write stream' });
  await waitUntilSynced(workspace);
  proxy.holds.responses = true;
  const task = await commitTask(workspace, oldTask.projectId);
  const firstVersion = await waitUntil(() => readTask(task));

  await restartApp();
  await waitUntilSynced(workspace);

  expect(workspace.store.getState().outbox).toEqual([]);
  expect(await readTask(task)).toEqual(firstVersion);
});

test('editing a record that the SDK has not cached never stores a partial copy of it', async () => {
  await restartApp();
  await waitUntilSynced(workspace);

  await commitUpdate(workspace, 'tasks', oldTask, { due: '2027-02-01' });

  const listTasks = (projectId) => selectRecords(workspace.store.getState(), 'tasks', projectId);
  const isEditReceived = (task) => task.due && task.serverUpdatedAt > Date.now() - 60000;
  const task = await waitUntil(() => listTasks(oldTask.projectId).find(isEditReceived));
  expect(task).toMatchObject({ title: oldTask.title, ownerId: oldTask.ownerId });
  expect(listTasks(undefined)).toEqual([]);
});

test('a backlog of several batches syncs around one refused command', async () => {
  workspace.settings.setState({ isOffline: true });
  for (let index = 0; index < 120; index += 1)
    await commitTask(workspace, index === 10 ? 'missing-project' : oldTask.projectId);

  workspace.settings.setState({ isOffline: false });
  await waitUntilSynced(workspace);

  const { outbox } = workspace.store.getState();
  expect(outbox.map((entry) => entry.patches[0].partitionId)).toEqual(['missing-project']);
});
