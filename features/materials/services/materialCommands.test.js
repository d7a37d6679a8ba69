import { selectRecords } from '../../../domain/records/selectors';
import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { createMediaDevice } from '../../../tests/support/device/createMediaDevice';
import { addMaterial, shareShoppingList, togglePurchased } from './materialCommands';

let workspace;
let project;
const listMaterials = () => selectRecords(workspace.store.getState(), 'materialItems', project.id);

beforeEach(async () => {
  workspace = await createLocalWorkspace({ device: createMediaDevice() });
  project = await workspace.receiveProject();
  await addMaterial(workspace, project, { name: 'Back boxes', qty: 12, unit: '' });
});

test('the shared list has only what is left to buy', async () => {
  await togglePurchased(workspace, listMaterials()[0]);
  await addMaterial(workspace, project, { name: 'Conduit <spare> 3/4"', qty: 4.5, unit: 'm' });

  await shareShoppingList(workspace, project);

  expect(workspace.services.device.sharing.shareText).toHaveBeenCalledWith(
    'Materials for Kitchen rewire\n14 Elm Road, Bristol\n\n• Conduit <spare> 3/4": 4.5 m',
  );
});

test('a second tap puts a material back on the list', async () => {
  const [material] = listMaterials();
  await Promise.all([togglePurchased(workspace, material), togglePurchased(workspace, material)]);
  expect(listMaterials()[0].purchased).toBe(false);
});

test('a quantity of zero is refused', async () => {
  await expect(addMaterial(workspace, project, { name: 'Clips', qty: 0 })).rejects.toThrow(
    'Enter more than 0.',
  );
});
