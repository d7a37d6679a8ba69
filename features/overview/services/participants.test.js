import { selectRecord } from '../../../domain/records/selectors';
import { COLLABORATOR_ID, createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { toggleAssignee } from './overviewCommands';
import { selectParticipants } from './participants';

const SAM = { name: 'Sam Reed', email: 'sam@example.com', role: 'collaborator' };

async function setUpProject({ assigneeIds = [], member, ...options }) {
  const workspace = await createLocalWorkspace(options);
  if (member) await workspace.receiveRecords('members', [{ ...SAM, ...member }]);
  const project = await workspace.receiveProject({ assigneeIds });
  function listTeam() {
    const state = workspace.store.getState();
    return selectParticipants(state, selectRecord(state, 'projects', project.id)).slice(1);
  }
  return { workspace, project, listTeam };
}

test('someone who is only invited can be assigned', async () => {
  const { workspace, project, listTeam } = await setUpProject({
    member: { id: 'invite-1', status: 'invited' },
  });
  await toggleAssignee(workspace, project, 'invite-1');
  expect(listTeam()).toMatchObject([{ name: 'Sam Reed', role: 'Invited' }]);
});

test('a member who was assigned under their invite id can be taken off', async () => {
  const { workspace, project, listTeam } = await setUpProject({
    assigneeIds: ['invite-1'],
    member: { id: 'sam', userId: 'sam', inviteId: 'invite-1', status: 'active' },
  });
  await toggleAssignee(workspace, project, 'sam');
  expect(listTeam()).toEqual([]);
});

test('a removed member is not listed', async () => {
  const { listTeam } = await setUpProject({
    assigneeIds: ['sam'],
    member: { id: 'sam', status: 'removed' },
  });
  expect(listTeam()).toEqual([]);
});

test('the owner gets a member’s phone number from the directory', async () => {
  const { workspace, listTeam } = await setUpProject({ assigneeIds: [COLLABORATOR_ID] });
  const contact = { kind: 'team', name: 'Jamie', phone: '07700 900111', memberId: COLLABORATOR_ID };
  await workspace.receive('participants', contact);
  expect(listTeam()).toMatchObject([{ name: 'Jamie Moss', phone: '07700 900111' }]);
});

test('a collaborator reaches the owner on the company’s number', async () => {
  const { listTeam } = await setUpProject({
    uid: COLLABORATOR_ID,
    assigneeIds: [COLLABORATOR_ID],
    company: { phone: '0117 496 0010' },
  });
  expect(listTeam()).toMatchObject([{ name: 'Robin Ashby', phone: '0117 496 0010' }]);
});
