import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectRecords } from '../../../domain/records/selectors';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { fillField, pressControl } from '../../../tests/support/userActions';
import { GeocoderError } from '../../../utils/GeocoderError';
import NewProjectForm from './NewProjectForm';

async function renderForm(options) {
  const workspace = await createComponentWorkspace(options);
  const client = await workspace.receive('participants', { kind: 'client', name: 'Café Rénard' });
  await renderWithWorkspace(<NewProjectForm onCreated={jest.fn()} />, workspace);
  await fillField('Job title', 'Car charger');
  const listProjects = () => selectRecords(workspace.store.getState(), 'projects');
  return { ...workspace, client, listProjects };
}

async function fillAddressAndClient() {
  await fillField('Site address', '14 Elm Road');
  await pressControl(/^Client/);
  await pressControl('Café Rénard', 'checkbox');
}

test('an address typed in full is located without choosing its suggestion', async () => {
  const { listProjects } = await renderForm();
  await fillAddressAndClient();

  await pressControl('Create project');

  expect(listProjects()).toMatchObject([
    { address: '14 Elm Road, Bristol', lat: 51.4672, lng: -2.5931 },
  ]);
});

test('a due date before the start date is an inline error', async () => {
  await renderForm();
  await pressControl(/^Due date/);
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'select', new Date(2020, 0, 1)),
  );

  await pressControl('Create project');

  expect(screen.getByText('The due date can’t be before the start date.')).toBeOnTheScreen();
});

test('a new client who already exists can be swapped for the existing one', async () => {
  const { client, listProjects } = await renderForm();
  await fillField('Site address', '14 Elm Road');
  await pressControl(/^Client/);
  await pressControl('New client');
  await fillField('Client name', 'cafe renard');

  await pressControl('Use that client');
  await pressControl('Create project');

  expect(listProjects()).toMatchObject([{ clientId: client.id }]);
});

test('a search that needs location permission runs again once it is allowed', async () => {
  const { services } = await renderForm();
  jest.spyOn(services.geocoder, 'search').mockRejectedValueOnce(new GeocoderError('permission'));
  await fillField('Site address', '14 Elm');

  await pressControl('Allow location');

  expect(await screen.findByText('14 Elm Road, Bristol')).toBeOnTheScreen();
});

test('being on site pins the user’s position and fills in its address', async () => {
  await renderForm();

  await pressControl('I’m on site');

  expect(await screen.findByDisplayValue('33 St Michael’s Hill, Bristol')).toBeOnTheScreen();
});

test('reaching the free plan’s limit while the form is open offers the upgrade', async () => {
  const { receiveProject } = await renderForm({ plan: 'free' });
  await fillAddressAndClient();
  for (const title of ['A', 'B', 'C']) await act(() => receiveProject({ title }));

  await pressControl('Create project');

  expect(await screen.findByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
});
