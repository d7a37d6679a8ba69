import { deleteRecord } from '../../../domain/records/changes';
import { selectRecord } from '../../../domain/records/selectors';
import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { createHeadlessDevice } from '../../../tests/support/device/createHeadlessDevice';
import { addFloorplan, addPin, movePin } from './floorplanCommands';

const CENTRE = { x: 0.5, y: 0.5 };

async function createScenario() {
  const images = { resizeImage: async (uri) => ({ uri, width: 3000, height: 2000 }) };
  const device = { ...createHeadlessDevice(), images };
  const workspace = await createLocalWorkspace({ device });
  const project = await workspace.receiveProject();
  const getRecord = (collection, id) =>
    selectRecord(workspace.store.getState(), collection, id, project.id);

  async function createFloorplan() {
    const uri = await device.files.writeTemporaryFile('plan.jpg', 'image bytes');
    return getRecord('floorplans', await addFloorplan(workspace, project.id, uri));
  }
  const createPin = async (floorplan) =>
    getRecord('floorplanPins', await addPin(workspace, floorplan, CENTRE));
  return { workspace, getRecord, createFloorplan, createPin };
}

test('a new floorplan is pending, with the size of the resized image', async () => {
  const { createFloorplan } = await createScenario();
  expect(await createFloorplan()).toMatchObject({
    name: 'Floorplan 1',
    width: 3000,
    height: 2000,
    uploadState: 'pending',
  });
});

test('a new floorplan’s image is readable before it uploads', async () => {
  const { workspace, createFloorplan } = await createScenario();
  const { storageKey } = await createFloorplan();
  expect(await workspace.media.getUri(storageKey)).toMatch(/^file:\/\/\/documents\//);
});

test('each floorplan numbers its pins from 1', async () => {
  const { createFloorplan, createPin } = await createScenario();
  const [first, second] = [await createFloorplan(), await createFloorplan()];
  const pins = [await createPin(first), await createPin(first), await createPin(second)];
  expect(pins.map((pin) => pin.number)).toEqual([1, 2, 1]);
});

test('a deleted pin’s number is not used again', async () => {
  const { workspace, createFloorplan, createPin } = await createScenario();
  const floorplan = await createFloorplan();
  const changes = [deleteRecord('floorplanPins', await createPin(floorplan))];
  await workspace.store.commit({ label: 'Delete pin', changes });
  expect((await createPin(floorplan)).number).toBe(2);
});

test('a pin dragged off the image stops at its edge', async () => {
  const { workspace, getRecord, createFloorplan, createPin } = await createScenario();
  const pin = await createPin(await createFloorplan());
  await movePin(workspace, pin, { x: -0.2, y: 1.4 });
  expect(getRecord('floorplanPins', pin.id)).toMatchObject({ x: 0, y: 1 });
});
