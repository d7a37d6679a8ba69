import { createFirm } from '../../dev/seed/createFirm';
import { createDefaultPeriod } from '../../domain/events';
import { selectProjectStage } from '../../domain/projectProgress';
import { selectRecords } from '../../domain/records/selectors';
import { selectCalendarEntries } from '../../features/calendar/services/calendarEntries';
import { addEvent, updateEvent } from '../../features/calendar/services/eventCommands';
import * as floorplans from '../../features/floorplans/services/floorplanCommands';
import { addPermit, updatePermit } from '../../features/permits/services/permitCommands';
import { addBooking, updateBooking } from '../../features/resources/services/bookingCommands';
import { addTask, advanceTaskStatus, updateTask } from '../../features/tasks/services/taskCommands';
import { createHeadlessDevice } from '../support/device/createHeadlessDevice';
import { openSyncedWorkspace, waitUntilSynced } from '../support/emulatorClient';
import { waitUntil } from '../support/waitUntil';

const DATE = '2027-02-01';
const EVENT = { title: 'Site visit', ...createDefaultPeriod(DATE) };

/** A firm whose collaborator is on `project` and not on `otherProject`. */
async function createScenario() {
  const firm = await createFirm();
  const collaborator = await firm.addCollaborator();
  const project = firm.addProject({ stage: 'planning', assigneeIds: [collaborator.uid] });
  const otherProject = firm.addProject({ title: 'Loft conversion' });
  await firm.save();
  return { firm, collaborator, project, otherProject };
}

const getFirstRecord = ({ store }, collection, projectId) =>
  selectRecords(store.getState(), collection, projectId)[0];

async function expectAccepted(workspace) {
  await waitUntilSynced(workspace);
  expect(workspace.store.getState().outbox).toEqual([]);
}

test('the rules accept each of the owner’s planning and calendar commands', async () => {
  const { firm, collaborator, otherProject } = await createScenario();
  const images = { resizeImage: async (uri) => ({ uri, width: 400, height: 300 }) };
  const device = { ...createHeadlessDevice(), images };
  const owner = await openSyncedWorkspace(firm.owner, { device });
  const { id } = otherProject;
  const getRecord = (collection) => getFirstRecord(owner, collection, id);

  await addTask(owner, id, { title: 'Chase walls', assigneeId: collaborator.uid });
  await updateTask(owner, getRecord('tasks'), { due: DATE, status: 'done' });
  await addPermit(owner, id, { type: 'Skip licence' });
  await updatePermit(owner, getRecord('permits'), { status: 'granted', expiry: DATE });
  await addBooking(owner, id, { name: 'Tower', kind: 'equipment', from: DATE, to: DATE });
  await updateBooking(owner, getRecord('resources'), { to: '2027-02-03' });
  await floorplans.addFloorplan(owner, id, await device.files.writeTemporaryFile('plan.jpg', 'x'));
  await floorplans.renameFloorplan(owner, getRecord('floorplans'), 'Ground floor');
  await floorplans.addPin(owner, getRecord('floorplans'), { x: 0, y: 1 });
  await floorplans.movePin(owner, getRecord('floorplanPins'), { x: 0.25, y: 0.5 });
  await floorplans.annotatePin(owner, getRecord('floorplanPins'), 'Cooker switch');
  await addEvent(owner, EVENT);
  const changedValues = { projectId: id, allDay: true };
  await updateEvent(
    owner,
    getFirstRecord(owner, 'events'),
    { ...EVENT, ...changedValues },
    changedValues,
  );

  await expectAccepted(owner);
});

test('a collaborator who starts a task moves the owner’s project to Execution', async () => {
  const { firm, collaborator, project } = await createScenario();
  const task = firm.add('tasks', { projectId: project.id, title: 'Chase walls', position: 1 });
  await firm.save();
  const [owner, member] = await Promise.all(
    [firm.owner, collaborator].map((account) => openSyncedWorkspace(account)),
  );

  await advanceTaskStatus(member, task);

  await waitUntil(() => getFirstRecord(owner, 'statusUpdates', project.id));
  expect(selectProjectStage(owner.store.getState(), project)).toBe('execution');
});

test('the rules accept a collaborator’s own event', async () => {
  const { collaborator, project } = await createScenario();
  const member = await openSyncedWorkspace(collaborator);
  await waitUntil(() => getFirstRecord(member, 'projects'));

  await addEvent(member, { ...EVENT, projectId: project.id });
  await updateEvent(member, getFirstRecord(member, 'events', project.id), EVENT, {
    notes: 'Ladder',
  });

  await expectAccepted(member);
});

test('a collaborator’s calendar has only their projects’ entries', async () => {
  const { firm, collaborator, project, otherProject } = await createScenario();
  for (const projectId of [null, otherProject.id, project.id])
    firm.add('events', { ...EVENT, projectId });
  await firm.save();

  const member = await openSyncedWorkspace(collaborator);
  await waitUntil(() => getFirstRecord(member, 'events', project.id));

  const entries = selectCalendarEntries(member.store.getState(), DATE);
  expect(entries.map((entry) => entry.projectId)).toEqual([project.id, project.id]);
});
