import { deleteRecord, updateRecord } from '../../../domain/records/changes';
import { selectRecords } from '../../../domain/records/selectors';
import { COLLABORATOR_ID, createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { createMemoryStorage } from '../../../tests/support/createMemoryStorage';
import { createEventSchema } from './createEventSchema';
import { addEvent, updateEvent } from './eventCommands';

const getTime = (day, hour) => new Date(2027, 0, day, hour).getTime();
const VALUES = {
  title: 'Site visit',
  notes: 'Bring the ladder',
  projectId: null,
  start: getTime(11, 10),
  end: getTime(11, 11),
  allDay: false,
};

async function createScenario(options) {
  const workspace = await createLocalWorkspace(options);
  const project = await workspace.receiveProject();
  const event = await workspace.receive('events', VALUES);
  return {
    workspace,
    project,
    event,
    listEvents: (projectId) => selectRecords(workspace.store.getState(), 'events', projectId),
    saveEdit: (changed) => updateEvent(workspace, event, { ...VALUES, ...changed }, changed),
    commitChange: (change) => workspace.store.commit({ label: 'Edit', changes: [change] }),
  };
}

test('switching All day on stores the date as UTC midnight', async () => {
  const { saveEdit, listEvents } = await createScenario();
  await saveEdit({ allDay: true });
  const midnight = Date.parse('2027-01-11');
  expect(listEvents()).toMatchObject([{ start: midnight, end: midnight, allDay: true }]);
});

test('changing the project replaces the event in one command', async () => {
  const { workspace, project, saveEdit, listEvents } = await createScenario();
  await saveEdit({ projectId: project.id });
  expect(listEvents()).toEqual([]);
  expect(listEvents(project.id)).toMatchObject([{ ...VALUES, projectId: project.id }]);
  expect(workspace.store.getState().outbox).toHaveLength(1);
});

test('a moved event keeps an edit that arrived while the form was open', async () => {
  const { project, event, saveEdit, listEvents, commitChange } = await createScenario();
  await commitChange(updateRecord('events', event, { notes: 'Gate code 1234' }));
  await saveEdit({ projectId: project.id });
  expect(listEvents(project.id)[0].notes).toBe('Gate code 1234');
});

test('saving an event that was deleted meanwhile says so', async () => {
  const { event, saveEdit, commitChange } = await createScenario();
  await commitChange(deleteRecord('events', event));
  await expect(saveEdit({ title: 'Survey' })).rejects.toThrow(/was deleted/);
});

test('a collaborator cannot edit the owner’s event', async () => {
  const { saveEdit } = await createScenario({ uid: COLLABORATOR_ID });
  await expect(saveEdit({ title: 'Survey' })).rejects.toThrow(/Only the person/);
});

test('a collaborator’s event needs a project', async () => {
  const { workspace } = await createScenario({ uid: COLLABORATOR_ID });
  await expect(addEvent(workspace, VALUES)).rejects.toThrow(/current projects/);
});

test('a future event of a closed project is readable after a restart', async () => {
  const asyncStorage = createMemoryStorage();
  const workspace = await createLocalWorkspace({ asyncStorage });
  const { id: projectId } = await workspace.receiveProject({ stage: 'closed' });
  const start = Date.now() + 86400000;
  await workspace.receive('events', { ...VALUES, projectId, start, end: start + 1000 });
  const restarted = await createLocalWorkspace({ asyncStorage });
  expect(selectRecords(restarted.store.getState(), 'events', projectId)).toHaveLength(1);
});

test.each([
  ['a timed event that ends at its start', { end: VALUES.start }, false],
  ['an all-day event of one day', { allDay: true, end: getTime(11, 8) }, true],
  ['an all-day event that ends the day before', { allDay: true, end: getTime(10, 12) }, false],
])('form validation of %s', (_, fields, expected) => {
  const result = createEventSchema({ isOwner: true }).safeParse({ ...VALUES, ...fields });
  expect(result.success).toBe(expected);
});

test('a closed project takes no new event', async () => {
  const workspace = await createLocalWorkspace();
  const project = await workspace.receiveProject({ stage: 'closed' });
  await expect(addEvent(workspace, { ...VALUES, projectId: project.id })).rejects.toThrow(
    'Choose one of your current projects',
  );
});
