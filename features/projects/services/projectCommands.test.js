import { selectRecord, selectRecords } from '../../../domain/records/selectors';
import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { createProject, updateProject } from './projectCommands';
import { getNewProjectValues } from './projectFormSchema';

const NEW_CLIENT = { name: 'Adaeze Okonkwo', phone: '07700 900412', email: '' };
const VALUES = {
  ...getNewProjectValues({ lat: 51.45, lng: -2.6 }),
  title: 'Car charger',
  client: NEW_CLIENT,
};

const getProject = ({ store }, id) => selectRecord(store.getState(), 'projects', id);
const listClients = ({ store }) => selectRecords(store.getState(), 'participants');

describe('createProject', () => {
  test('starts the project at its pin, in Quoting', async () => {
    const workspace = await createLocalWorkspace();

    const id = await createProject(workspace, VALUES);

    expect(getProject(workspace, id)).toMatchObject({ lat: 51.45, lng: -2.6, stage: 'quoting' });
  });

  test('saves a new client and the project as one command', async () => {
    const workspace = await createLocalWorkspace();

    const id = await createProject(workspace, VALUES);

    expect(workspace.store.getState().outbox).toHaveLength(1);
    expect(listClients(workspace)).toMatchObject([
      { ...NEW_CLIENT, kind: 'client', id: getProject(workspace, id).clientId },
    ]);
  });

  test('copies the current details of an existing client', async () => {
    const workspace = await createLocalWorkspace();
    const client = await workspace.receive('participants', { kind: 'client', ...NEW_CLIENT });

    const id = await createProject(workspace, {
      ...VALUES,
      client: { ...NEW_CLIENT, id: client.id, phone: 'outdated' },
    });

    expect(getProject(workspace, id).clientPhone).toBe('07700 900412');
  });

  test('saves nothing past the free plan’s limit', async () => {
    const workspace = await createLocalWorkspace({ plan: 'free' });
    for (const title of ['A', 'B', 'C']) await workspace.receiveProject({ title });

    await expect(createProject(workspace, VALUES)).rejects.toThrow(/room for 3 active projects/);
    expect(workspace.store.getState().outbox).toEqual([]);
  });
});

describe('updateProject', () => {
  test('moving the pin keeps the other fields', async () => {
    const workspace = await createLocalWorkspace();
    const { id, address, clientId } = await workspace.receiveProject();

    await updateProject(workspace, id, { coordinate: { lat: 1, lng: 2 } });

    expect(getProject(workspace, id)).toMatchObject({ lat: 1, lng: 2, address, clientId });
  });

  test('changing the client replaces the contact details', async () => {
    const workspace = await createLocalWorkspace();
    const { id } = await workspace.receiveProject({ clientEmail: 'office@example.com' });

    await updateProject(workspace, id, { client: NEW_CLIENT });

    expect(getProject(workspace, id)).toMatchObject({
      clientId: listClients(workspace)[0].id,
      clientName: 'Adaeze Okonkwo',
      clientEmail: '',
    });
  });

  test.each([
    [{ stage: 'closed' }, /is closed/],
    [{ deleted: true }, /has been deleted/],
  ])('refuses a project with %j', async (fields, expectedMessage) => {
    const workspace = await createLocalWorkspace();
    const { id } = await workspace.receiveProject(fields);

    await expect(updateProject(workspace, id, { title: 'New' })).rejects.toThrow(expectedMessage);
  });
});
