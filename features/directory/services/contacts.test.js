import { selectRecord, selectTable } from '../../../domain/records/selectors';
import { COLLABORATOR_ID, createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { updateContact } from './contactCommands';
import {
  filterContacts,
  selectContact,
  selectContactProjects,
  selectContacts,
} from './contactSelectors';

async function setUp() {
  const workspace = await createLocalWorkspace();
  await workspace.receive('participants', {
    id: 'client-1',
    kind: 'client',
    name: 'Café Rénard',
    phone: '0117 496 0301',
    email: 'luc@caferenard.example',
  });
  const getState = workspace.store.getState;
  return { workspace, getState, getContact: (id) => selectContact(getState(), id) };
}

const listNames = (contacts) => contacts.map((contact) => contact.name);

test('the directory lists clients and members by name', async () => {
  const { getState } = await setUp();

  expect(listNames(selectContacts(getState()))).toEqual([
    'Café Rénard',
    'Jamie Moss',
    'Robin Ashby',
  ]);
});

test.each(['RENARD cafe', '01174960301', '496 0301', 'luc@'])(
  'searching for %j finds the client',
  async (query) => {
    const { getState } = await setUp();

    expect(listNames(filterContacts(selectContacts(getState()), { kind: 'all', query }))).toEqual([
      'Café Rénard',
    ]);
  },
);

test('a member given a phone number is still listed once', async () => {
  const { workspace, getState, getContact } = await setUp();

  await updateContact(workspace, getContact(COLLABORATOR_ID), { phone: '07700 900118' });

  expect(filterContacts(selectContacts(getState()), { kind: 'team' })).toMatchObject([
    { name: 'Jamie Moss', phone: '07700 900118' },
    { name: 'Robin Ashby' },
  ]);
});

test('an invite id still finds the person and their projects after they accept', async () => {
  const { workspace, getState, getContact } = await setUp();
  const project = await workspace.receiveProject({ assigneeIds: ['invite-1'] });

  await workspace.receiveRecords('members', [
    {
      id: 'sam',
      userId: 'sam',
      name: 'Sam',
      role: 'collaborator',
      status: 'active',
      inviteId: 'invite-1',
    },
  ]);

  expect(selectContactProjects(getState(), getContact('invite-1'))).toEqual([project]);
});

test('a client’s active projects come before closed ones, without deleted ones', async () => {
  const { workspace, getState, getContact } = await setUp();
  await workspace.receiveProject({ title: 'Active' });
  await workspace.receiveProject({ title: 'Closed', stage: 'closed' });
  await workspace.receiveProject({ title: 'Deleted', deleted: true });

  const projects = selectContactProjects(getState(), getContact('client-1'));

  expect(projects.map((project) => project.title)).toEqual(['Active', 'Closed']);
});

test('editing a client refreshes the copy on each of their projects in one command', async () => {
  const { workspace, getState, getContact } = await setUp();
  for (const fields of [{}, { stage: 'closed' }, { deleted: true }])
    await workspace.receiveProject(fields);

  await updateContact(workspace, getContact('client-1'), { name: 'Rénard Bistro' });

  const copy = { clientName: 'Rénard Bistro', clientPhone: '0117 496 0301' };
  expect(Object.values(selectTable(getState(), 'projects'))).toMatchObject([copy, copy, copy]);
  expect(getState().outbox).toHaveLength(1);
});

test('editing a client leaves another client’s project alone', async () => {
  const { workspace, getState, getContact } = await setUp();
  const project = await workspace.receiveProject({ clientId: 'client-2' });

  await updateContact(workspace, getContact('client-1'), { name: 'Rénard Bistro' });

  expect(selectRecord(getState(), 'projects', project.id)).toEqual(project);
});

test('a change to a project does not rebuild the directory', async () => {
  const { workspace, getState } = await setUp();
  const contacts = selectContacts(getState());

  await workspace.receiveProject();

  expect(selectContacts(getState())).toBe(contacts);
});
