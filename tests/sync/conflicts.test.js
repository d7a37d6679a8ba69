import { createFirm } from '../../dev/seed/createFirm';
import { createRecord } from '../../domain/records/changes';
import { selectTable } from '../../domain/records/selectors';
import { openSyncedWorkspace, waitUntilSynced } from '../support/emulatorClient';
import { commitUpdate } from '../support/sampleCommands';
import { waitUntil } from '../support/waitUntil';

let task;
let phone;
let tablet;

const getRecord = ({ store }, collection = 'tasks', id = task.id) =>
  selectTable(store.getState(), collection, task.projectId)[id];

/** Reconnects the devices one after the other. Resolves to the record once both agree on it. */
async function reconnectInOrder(devices, collection, id) {
  for (const device of devices) {
    device.settings.setState({ isOffline: false });
    await waitUntilSynced(device);
  }
  const listRecords = () => devices.map((device) => getRecord(device, collection, id));
  await waitUntil(() => listRecords().every((record) => record.serverUpdatedAt > 0));
  await waitUntil(() => new Set(listRecords().map(describeFields)).size === 1);
  expect(devices.flatMap(({ store }) => store.getState().outbox)).toEqual([]);
  return listRecords()[0];
}

const describeFields = ({ fieldGroupUpdatedAt, ...fields }) =>
  JSON.stringify(Object.entries(fields).sort());

async function editAtTime(device, time, fields) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(time);
  await commitUpdate(device, 'tasks', task, fields);
  clock.mockRestore();
}

beforeEach(async () => {
  const firm = await createFirm();
  task = firm.add('tasks', { projectId: firm.addProject().id, title: 'Original', position: 1 });
  await firm.save();
  [phone, tablet] = await Promise.all([
    openSyncedWorkspace(firm.owner),
    openSyncedWorkspace(firm.owner),
  ]);
  for (const device of [phone, tablet]) device.settings.setState({ isOffline: true });
});

test('offline edits to different field groups both survive', async () => {
  await commitUpdate(phone, 'tasks', task, { title: 'Renamed' });
  await commitUpdate(tablet, 'tasks', task, { due: '2027-02-01' });

  expect(await reconnectInOrder([phone, tablet])).toMatchObject({
    title: 'Renamed',
    due: '2027-02-01',
  });
});

test('the newest edit wins although the older one syncs last', async () => {
  await editAtTime(phone, Date.now() - 60000, { title: 'Older' });
  await editAtTime(tablet, Date.now(), { title: 'Newer' });

  expect((await reconnectInOrder([tablet, phone])).title).toBe('Newer');
});

test('edits with equal timestamps settle on the first to arrive', async () => {
  const time = Date.now();
  await editAtTime(phone, time, { title: 'First' });
  await editAtTime(tablet, time, { title: 'Second' });

  expect((await reconnectInOrder([phone, tablet])).title).toBe('First');
});

test('a later edit does not undo a deletion', async () => {
  await commitUpdate(phone, 'tasks', task, { deleted: true });
  await commitUpdate(tablet, 'tasks', task, { title: 'Renamed' });

  expect(await reconnectInOrder([phone, tablet])).toMatchObject({
    deleted: true,
    title: 'Renamed',
  });
});

test('two devices that create the same record at once keep each other’s fields', async () => {
  const { projectId } = task;
  const createFeedback = (fields) => ({
    label: 'Feedback',
    changes: [createRecord('feedback', { id: projectId, projectId, ...fields })],
  });
  await phone.store.commit(createFeedback({ rating: 5 }));
  await tablet.store.commit(createFeedback({ reviewNotes: 'Ran late' }));

  tablet.settings.setState({ isOffline: false });
  const feedback = await reconnectInOrder([phone, tablet], 'feedback', projectId);

  expect(feedback).toMatchObject({ rating: 5, reviewNotes: 'Ran late' });
});
