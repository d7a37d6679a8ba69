import { act, fireEvent, screen } from '@testing-library/react-native';
import { deleteRecord } from '../../../domain/records/changes';
import { selectCompany } from '../../../domain/records/selectors';
import { applySnapshot } from '../../../services/sync/applySnapshot';
import { registerCleanup } from '../../../tests/support/cleanup';
import { COLLABORATOR_ID } from '../../../tests/support/createLocalWorkspace';
import { createTestDevice } from '../../../tests/support/device/createTestDevice';
import { createTestLocation } from '../../../tests/support/device/createTestLocation';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { fillField, pressControl } from '../../../tests/support/userActions';
import JobMap from './JobMap';

const SEARCH_LABEL = 'Search jobs, clients, addresses';
const KITCHEN = { title: 'Kitchen rewire', stage: 'execution', clientPhone: '0117 496 0142' };
const LOFT = { title: 'Loft', address: '3 Hill View', lat: 51.4768, lng: -2.6152 };
const GARDEN = { title: 'Garden office', stage: 'closed', lat: 51.45, lng: -2.57 };

async function renderMap({
  projects = [LOFT, KITCHEN, GARDEN],
  device: overrides,
  ...options
} = {}) {
  const device = { ...createTestDevice(), ...overrides };
  const workspace = await createComponentWorkspace({ device, ...options });
  workspace.sync.status.setState({ isLive: true });
  for (const fields of projects) await workspace.receiveProject(fields);
  await renderWithWorkspace(<JobMap />, workspace);
  registerCleanup(screen.unmount);
  // React Query delivers the position in a zero-delay timer.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return { ...workspace, device };
}

const listPinLabels = () => screen.queryAllByTestId('map-pin').map((pin) => pin.props.marker.label);
const getTargetRegion = () => screen.getByTestId('map').props.targetRegion;
const createDeniedDevice = () => ({ location: createTestLocation({ permission: 'denied' }) });

test('the list starts with the nearest job and gives each distance', async () => {
  await renderMap();

  expect(screen.getAllByText(/ km$/).map((caption) => caption.props.children)).toEqual([
    '14 Elm Road · 0.8 km',
    '3 Hill View · 2.2 km',
  ]);
});

test('a stage chip leaves only the pins of its stage', async () => {
  await renderMap();

  await pressControl('Closed 1', 'radio');

  expect(listPinLabels()).toEqual(['Garden office, Closed']);
});

test('a search finds a job outside the chosen stage', async () => {
  await renderMap();
  await pressControl('Quoting 1', 'radio');

  await fillField(SEARCH_LABEL, 'garden');

  expect(listPinLabels()).toEqual(['Garden office, Closed']);
});

test('a search without a match says so', async () => {
  await renderMap();

  await fillField(SEARCH_LABEL, 'plumbing');

  expect(screen.getByText('No jobs match')).toBeOnTheScreen();
});

test('choosing a row centers the map on its job', async () => {
  await renderMap();

  await pressControl(/^Loft, 3 Hill View/);

  expect(getTargetRegion()).toMatchObject({ lat: LOFT.lat, lng: LOFT.lng });
});

test('a synced project does not move a map that the user has touched', async () => {
  const { receiveProject } = await renderMap();
  fireEvent(screen.getByTestId('map'), 'touchStart');
  const expectedRegion = getTargetRegion();

  await act(() => receiveProject({ lat: 51.38, lng: -2.36 }));

  expect(getTargetRegion()).toBe(expectedRegion);
});

test('pressing the selected chip frames its jobs again', async () => {
  await renderMap();
  const expectedRegion = getTargetRegion();
  await pressControl('Loft, Quoting');

  await pressControl('Active 2', 'radio');

  expect(getTargetRegion()).toEqual(expectedRegion);
});

test('deleting the selected job clears the search that found it', async () => {
  const { store, receiveProject } = await renderMap({ projects: [KITCHEN] });
  const project = await act(() => receiveProject(LOFT));
  await fillField(SEARCH_LABEL, 'loft');
  await pressControl('Loft, Quoting');

  await act(() => store.commit({ label: 'Delete', changes: [deleteRecord('projects', project)] }));

  expect(listPinLabels()).toEqual(['Kitchen rewire, Execution']);
});

test('the card’s Directions lead to the pin', async () => {
  const { device } = await renderMap();
  await pressControl('Loft, Quoting');

  await pressControl('Directions');

  expect(device.links.openDirections).toHaveBeenCalledWith({ lat: LOFT.lat, lng: LOFT.lng });
});

test('the card’s Call dials the client', async () => {
  const { device } = await renderMap();
  await pressControl('Kitchen rewire, Execution');

  await pressControl('Call');

  expect(device.links.openUrl).toHaveBeenCalledWith('tel:01174960142');
});

test('Android’s Back closes the card', async () => {
  const { device } = await renderMap();
  await pressControl('Loft, Quoting');

  const [pressBack] = device.backButton.subscribe.mock.lastCall;
  await act(async () => pressBack());

  expect(screen.queryByText('Open project')).not.toBeOnTheScreen();
});

test('a cluster of jobs at one address lists them', async () => {
  await renderMap({ projects: [KITCHEN, { title: 'Bathroom fan' }] });

  await pressControl('2 jobs');

  expect(screen.getByText('2 jobs at this site')).toBeOnTheScreen();
});

test('a cluster of neighbouring jobs zooms in until their pins separate', async () => {
  await renderMap({ projects: [KITCHEN, { title: 'Bathroom fan', lng: -2.5924 }] });

  await pressControl('2 jobs');

  expect(listPinLabels()).toHaveLength(2);
});

test('with location denied, the map centers on the last project', async () => {
  await renderMap({ projects: [LOFT], device: createDeniedDevice() });

  expect(getTargetRegion()).toMatchObject({ lat: LOFT.lat, lng: LOFT.lng });
});

test('with location denied, asking for it leads to Settings', async () => {
  const { device } = await renderMap({ device: createDeniedDevice() });

  await pressControl('Show my location');
  await pressControl('Open Settings');

  expect(device.links.openSettings).toHaveBeenCalled();
});

test('without a map, a row still opens its card', async () => {
  await renderMap({ device: { MapView: null } });

  await pressControl(/^Loft/);

  expect(screen.getByText('Open project')).toBeOnTheScreen();
});

test('a long press at the free plan’s limit opens the upgrade sheet', async () => {
  await renderMap({ plan: 'free', projects: [KITCHEN, LOFT, { title: 'Third' }] });

  await act(async () => fireEvent(screen.getByTestId('map'), 'longPress', { lat: 51, lng: -2 }));

  expect(await screen.findByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
});

test('an owner whose projects have not downloaded is not told to add a first one', async () => {
  const { store, sync } = await renderMap({ projects: [] });
  const company = {
    ...selectCompany(store.getState()),
    activeProjectIds: ['project-1'],
    serverUpdatedAt: Date.now() + 1,
  };
  await act(() => applySnapshot(store, { collection: 'companies', records: [company] }));

  act(() => sync.status.setState({ isLive: false, isOffline: true }));

  expect(screen.getByText('Your jobs aren’t on this phone yet')).toBeOnTheScreen();
});

test('a collaborator without jobs is told to wait for one, and cannot add any', async () => {
  await renderMap({ uid: COLLABORATOR_ID, projects: [] });

  expect(screen.getByText('No jobs for you yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New project' })).not.toBeOnTheScreen();
});
