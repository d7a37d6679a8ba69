import {
  COLLABORATOR_ID,
  createLocalWorkspace,
  OWNER_ID,
} from '../../../tests/support/createLocalWorkspace';
import { setTaskStatus } from '../../tasks/services/taskCommands';
import { selectCloseWarnings } from './closeWarnings';

let workspace;
let projectId;

const listWarnings = () => selectCloseWarnings(workspace.store.getState(), projectId);
const addTask = () => workspace.receive('tasks', { projectId, title: 'Make good', position: 1 });
const addTimeEntry = (authorId, end) =>
  workspace.receive('timeEntries', { projectId, start: 1, end }, { authorId });

beforeEach(async () => {
  workspace = await createLocalWorkspace();
  ({ id: projectId } = await workspace.receiveProject({ stage: 'completion' }));
});

test('unfinished tasks are counted', async () => {
  await addTask();
  await addTask();
  await setTaskStatus(workspace, await addTask(), 'done');
  expect(listWarnings()).toEqual(['2 tasks aren’t done.']);
});

test('a collaborator’s running timer is named', async () => {
  await addTimeEntry(COLLABORATOR_ID, null);
  expect(listWarnings()).toEqual(['Jamie Moss still has a timer running.']);
});

test.each([
  ['the owner’s running timer', OWNER_ID, null],
  ['a collaborator’s stopped timer', COLLABORATOR_ID, 2],
])('%s needs no warning', async (_, uid, end) => {
  await addTimeEntry(uid, end);
  expect(listWarnings()).toEqual([]);
});
