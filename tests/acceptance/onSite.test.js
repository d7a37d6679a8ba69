import { screen, waitFor } from '@testing-library/react-native';
import { createFirm } from '../../dev/seed/createFirm';
import { selectRecords } from '../../domain/records/selectors';
import { openSyncedWorkspace } from '../support/emulatorClient';
import { renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function setUpTwoDevices() {
  const firm = await createFirm();
  const kitchen = firm.addProject({ stage: 'execution' });
  const loft = firm.addProject({ title: 'Loft conversion', stage: 'execution' });
  await firm.save();
  const { settings } = await renderApp({ account: firm.owner });
  const secondDevice = await openSyncedWorkspace(firm.owner);
  const listOnSecondDevice = (collection, project) =>
    selectRecords(secondDevice.store.getState(), collection, project.id);
  return { kitchen, loft, settings, listOnSecondDevice };
}

async function selectJob({ title }) {
  await fillField('Search jobs, clients, addresses', title);
  await pressControl(new RegExp(`^${title}`));
}

test('check 7: a photo and a task added offline reach a second device after reconnecting', async () => {
  const { kitchen, settings, listOnSecondDevice } = await setUpTwoDevices();
  await selectJob(kitchen);
  await pressControl('Open project');
  settings.setState({ isOffline: true });
  await screen.findByText('Offline – changes will sync');

  await pressControl('Planning', 'tab');
  await pressControl('Add task');
  await fillField('Task', 'Chase walls');
  await pressControl('Add task');
  expect(await screen.findByText('Chase walls')).toBeOnTheScreen();
  await pressControl('Close');
  await pressControl('Overview', 'tab');
  await pressControl('Take a photo');
  expect(await screen.findByLabelText(/^Photo: .*upload pending$/)).toBeOnTheScreen();
  expect(listOnSecondDevice('tasks', kitchen)).toEqual([]);

  settings.setState({ isOffline: false });

  await waitUntil(() => listOnSecondDevice('photos', kitchen)[0]?.uploadState === 'uploaded');
  await waitUntil(() => listOnSecondDevice('tasks', kitchen).length > 0);
  expect(listOnSecondDevice('tasks', kitchen)).toMatchObject([{ title: 'Chase walls' }]);
  await waitFor(() => expect(screen.queryByLabelText(/upload pending$/)).toBeNull());
});

test('check 8: starting a timer on another project ends the first entry at that moment', async () => {
  const { kitchen, loft, listOnSecondDevice } = await setUpTwoDevices();
  await selectJob(kitchen);
  await pressControl('Timer');
  await screen.findByLabelText('On the clock at Kitchen rewire');

  await selectJob(loft);
  await pressControl('Timer');

  expect(await screen.findByLabelText('On the clock at Loft conversion')).toBeOnTheScreen();
  const runningEntry = await waitUntil(() => listOnSecondDevice('timeEntries', loft)[0]);
  expect(runningEntry.end).toBeNull();
  expect(listOnSecondDevice('timeEntries', kitchen)).toMatchObject([{ end: runningEntry.start }]);
});
