import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFirm } from '../../dev/seed/createFirm';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createRecordId } from '../../domain/records/changes';
import { selectRecords } from '../../domain/records/selectors';
import { createTestDevice } from '../support/device/createTestDevice';
import { openSyncedWorkspace } from '../support/emulatorClient';
import { renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

const ELM_ROAD = { lat: 51.4672, lng: -2.5931 };
const QUEEN_SQUARE = { lat: 51.4507, lng: -2.5949 };

async function renderFirm({ project, ...options } = {}) {
  const firm = await createFirm({ plan: 'free' });
  if (project) firm.addProject(project);
  await firm.save();
  return { firm, ...(await renderApp({ account: firm.owner, ...options })) };
}

async function fillTitleAndClient() {
  await fillField('Job title', 'Car charger');
  await pressControl(/^Client/);
  await fillField('Client name', 'Adaeze Okonkwo');
  await pressControl('Add client');
}

const emitMapEvent = (name, value) =>
  act(async () => fireEvent(screen.getByTestId('map'), name, value));

/** The firm's only project as a second device receives it, once `isExpected(project)` holds. */
async function waitForSyncedProject(firm, isExpected = Boolean) {
  const { store } = await openSyncedWorkspace(firm.owner);
  return waitUntil(() => selectRecords(store.getState(), 'projects').find(isExpected));
}

test('check 1: after sign-up and company setup, the map shows its empty state and +', async () => {
  await renderApp();
  await pressControl('Create an account');
  await fillField('Your name', 'Robin Ashby');
  await fillField('Email', `${createRecordId()}@example.com`);
  await fillField('Password', TEST_PASSWORD);
  await pressControl('Create account');
  await fillField('Company name', 'Ashby Electrical');
  await pressControl('Electrical', 'checkbox');
  await fillField('Tax rate', '20');
  await pressControl('Create company');

  expect(await screen.findByText('No projects yet – add your first job site.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
});

test('check 2: a project created by typing an address has a Quoting pin at that spot', async () => {
  const { firm } = await renderFirm();
  await pressControl('New project');
  await fillTitleAndClient();
  await fillField('Site address', '14 elm');
  await pressControl('14 Elm Road, Bristol');
  await pressControl('Create project');

  const pin = await screen.findByRole('button', { name: 'Car charger, Quoting' });

  expect(pin.props.marker).toMatchObject(ELM_ROAD);
  expect(await waitForSyncedProject(firm)).toMatchObject({ ...ELM_ROAD, stage: 'quoting' });
});

test('a long press on the map fills in the address of that spot', async () => {
  await renderFirm();

  await emitMapEvent('longPress', QUEEN_SQUARE);

  expect(await screen.findByDisplayValue('5 Queen Square, Bristol')).toBeOnTheScreen();
});

test('with the geocoder failing, a project saves from a dropped pin', async () => {
  const { firm, settings } = await renderFirm();
  settings.setState({ geocoderMode: 'failing' });
  await pressControl('New project');
  await fillTitleAndClient();
  await fillField('Site address', 'Plot 7');
  await pressControl('Create project');
  await screen.findByText('Drop a pin to say where the job is.');

  await pressControl('Drop a pin');
  await emitMapEvent('regionChange', { ...QUEEN_SQUARE, lngSpan: 0.004 });
  await pressControl('Use this spot');
  await pressControl('Create project');

  expect(await waitForSyncedProject(firm)).toMatchObject({ ...QUEEN_SQUARE, address: 'Plot 7' });
});

test('without a map, a project is placed by its coordinates', async () => {
  const { firm } = await renderFirm({ device: { ...createTestDevice(), MapView: null } });
  await pressControl('New project');
  await fillTitleAndClient();

  await pressControl('Drop a pin');
  await fillField('Latitude and longitude', '51.4507, -2.5949');
  await pressControl('Use this spot');
  await pressControl('Create project');

  expect(await waitForSyncedProject(firm)).toMatchObject(QUEEN_SQUARE);
});

test('adjusting the pin of a project keeps its address', async () => {
  const { firm } = await renderFirm({ project: { address: 'Rear of 14 Elm Road' } });
  await pressControl('Kitchen rewire, Quoting');
  await pressControl('Open project');
  await pressControl('Project options');
  await pressControl('Edit project');

  await pressControl('Adjust pin');
  await emitMapEvent('press', QUEEN_SQUARE);
  await pressControl('Use this spot');
  await pressControl('Save');

  const project = await waitForSyncedProject(firm, ({ lat }) => lat !== ELM_ROAD.lat);
  expect(project).toMatchObject({ ...QUEEN_SQUARE, address: 'Rear of 14 Elm Road' });
});
