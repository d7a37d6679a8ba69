import { createMediaKey } from '../../../domain/mediaKeys';
import { createRecord, updateRecord } from '../../../domain/records/changes';
import { selectTable } from '../../../domain/records/selectors';

// Larger than a photo, because the small print of a drawing must survive zooming.
const FLOORPLAN_MAX_SIZE = 3000;

const clampFraction = (fraction) => Math.min(1, Math.max(0, fraction));
const clampPosition = ({ x, y }) => ({ x: clampFraction(x), y: clampFraction(y) });

/** Stores the image at `sourceUri` as a floorplan, and resolves to its id. */
export async function addFloorplan({ store, media, services }, projectId, sourceUri) {
  const { uri, width, height } = await services.device.images.resizeImage(sourceUri, {
    maxSize: FLOORPLAN_MAX_SIZE,
  });
  const state = store.getState();
  const name = `Floorplan ${Object.keys(selectTable(state, 'floorplans', projectId)).length + 1}`;
  const storageKey = createMediaKey(state, { projectId, extension: 'jpg' });
  const change = createRecord('floorplans', { projectId, name, storageKey, width, height });
  await media.commitWithFiles({ label: `Add “${name}”`, changes: [change] }, [
    { key: storageKey, uri, mime: 'image/jpeg' },
  ]);
  return change.id;
}

export function renameFloorplan({ store }, floorplan, name) {
  return store.commit({
    label: `Rename “${floorplan.name}”`,
    changes: [updateRecord('floorplans', floorplan, { name })],
  });
}

/** `position` is `{ x, y }` in fractions of the image. Resolves to the pin's id. */
export async function addPin({ store }, floorplan, position) {
  const { id: floorplanId, projectId } = floorplan;
  const { changes } = await store.commit((state) => {
    // Deleted pins count, so that a number written on a wall never changes its meaning.
    const lastNumber = Object.values(selectTable(state, 'floorplanPins', projectId))
      .filter((pin) => pin.floorplanId === floorplanId)
      .reduce((number, pin) => Math.max(number, pin.number), 0);
    const fields = { projectId, floorplanId, number: lastNumber + 1, ...clampPosition(position) };
    return {
      label: `Add pin ${fields.number} to “${floorplan.name}”`,
      changes: [createRecord('floorplanPins', fields)],
    };
  });
  return changes[0].id;
}

export function movePin({ store }, pin, position) {
  return store.commit({
    label: `Move pin ${pin.number}`,
    changes: [updateRecord('floorplanPins', pin, clampPosition(position))],
  });
}

export function annotatePin({ store }, pin, note) {
  return store.commit({
    label: `Edit the note on pin ${pin.number}`,
    changes: [updateRecord('floorplanPins', pin, { note })],
  });
}
