import { selectProjectStage } from '../../../domain/projectProgress';
import { selectRecord, selectRecords } from '../../../domain/records/selectors';
import { selectStatus } from '../../../domain/statusUpdates';
import { COLLABORATOR_ID, createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { isOwnTask, listAssigneeOptions } from './taskAssignees';
import { addTask, advanceTaskStatus, setTaskStatus, updateTask } from './taskCommands';

async function createScenario(options) {
  const workspace = await createLocalWorkspace(options);
  const project = await workspace.receiveProject({ stage: 'planning' });
  const task = await workspace.receive('tasks', {
    projectId: project.id,
    title: 'Chase walls',
    position: 7,
  });
  return { workspace, project, task, getState: workspace.store.getState };
}

function acceptInvite(workspace, inviteId) {
  const member = { id: COLLABORATOR_ID, userId: COLLABORATOR_ID, status: 'active', inviteId };
  return workspace.receiveRecords('members', [member]);
}

test('tasks added in quick succession follow the existing ones in order', async () => {
  const { workspace, project, getState } = await createScenario();
  await Promise.all(['One', 'Two'].map((title) => addTask(workspace, project.id, { title })));
  const positions = selectRecords(getState(), 'tasks', project.id).map((task) => task.position);
  expect(positions).toEqual([7, 8, 9]);
});

test('a blank title is refused with its reason', async () => {
  const { workspace, project } = await createScenario();
  await expect(addTask(workspace, project.id, { title: '  ' })).rejects.toThrow(
    'Say what needs doing.',
  );
});

test.each([
  [1, 'doing'],
  [2, 'done'],
  [3, 'todo'],
])('%d quick taps set the status to %s', async (tapCount, expectedStatus) => {
  const { workspace, task, getState } = await createScenario();
  await Promise.all(Array.from({ length: tapCount }, () => advanceTaskStatus(workspace, task)));
  expect(selectStatus(getState(), task)).toBe(expectedStatus);
});

test('a collaborator who starts a task moves the project to Execution', async () => {
  const { workspace, project, task, getState } = await createScenario({ uid: COLLABORATOR_ID });
  await advanceTaskStatus(workspace, task);
  expect(selectProjectStage(getState(), project)).toBe('execution');
});

test('setting the current status again writes nothing', async () => {
  const { workspace, task, getState } = await createScenario();
  await setTaskStatus(workspace, task, 'todo');
  expect(getState().outbox).toEqual([]);
});

test('a collaborator cannot edit a task', async () => {
  const { workspace, task } = await createScenario({ uid: COLLABORATOR_ID });
  await expect(updateTask(workspace, task, { title: 'Other' })).rejects.toThrow(/Only the person/);
});

test('an edit saves fields and status as one command', async () => {
  const { workspace, task, getState } = await createScenario();
  await updateTask(workspace, task, { due: '2027-02-01', status: 'done' });
  const collections = getState().outbox.map(({ patches }) =>
    patches.map((patch) => patch.collection),
  );
  expect(collections).toEqual([['tasks', 'statusUpdates']]);
});

test('assigning a task puts the assignee on the project', async () => {
  const { workspace, project, task, getState } = await createScenario();
  await updateTask(workspace, task, { assigneeId: COLLABORATOR_ID });
  expect(selectRecord(getState(), 'projects', project.id).assigneeIds).toEqual([COLLABORATOR_ID]);
});

test('a member who is on the project by invite id is not added twice', async () => {
  const { workspace, getState } = await createScenario();
  const { id } = await workspace.receiveProject({ assigneeIds: ['invite-1'] });
  await acceptInvite(workspace, 'invite-1');
  await addTask(workspace, id, { title: 'Fit boxes', assigneeId: COLLABORATOR_ID });
  expect(selectRecord(getState(), 'projects', id).assigneeIds).toHaveLength(1);
});

test('a task assigned before the invite was accepted is the member’s own', async () => {
  const { workspace, getState } = await createScenario({ uid: COLLABORATOR_ID });
  await acceptInvite(workspace, 'invite-1');
  expect(isOwnTask(getState(), { assigneeId: 'invite-1' })).toBe(true);
});

test('the assignee picker says who would be added to the project', async () => {
  const { project, getState } = await createScenario();
  expect(listAssigneeOptions(getState(), project, null)).toMatchObject([
    { label: 'Robin Ashby', subtitle: 'You' },
    { label: 'Jamie Moss', subtitle: 'Will be added to this project' },
  ]);
});
