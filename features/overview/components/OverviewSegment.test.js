import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Text from '../../../components/Text';
import { deleteRecord } from '../../../domain/records/changes';
import { selectRecords } from '../../../domain/records/selectors';
import { memberRoutes } from '../../../navigation/routes/overviewRoutes';
import { buildServerRecord, COLLABORATOR_ID } from '../../../tests/support/createLocalWorkspace';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { fillField, pressControl } from '../../../tests/support/userActions';
import OverviewSegment from './OverviewSegment';

// Keeps the stack's transition timers inside act(). Gestures reach React in a microtask.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const ContactStub = ({ route }) => <Text>Contact {route.params.contactId}</Text>;
const ROUTES = { ...memberRoutes, Contact: ContactStub };

/** Renders the overview of a project with one checklist item and `photoCount` photos by the owner. */
async function renderOverview({ uid, stage, clientPhone = '0117 496 0142', photoCount = 0 } = {}) {
  const workspace = await createComponentWorkspace({ uid });
  const project = await workspace.receiveProject({ stage, clientPhone });
  const projectId = project.id;
  await workspace.store.loadProjects([projectId]);
  const { id } = await workspace.receive('checklists', {
    projectId,
    kind: 'general',
    title: 'Fix',
  });
  const item = { projectId, checklistId: id, text: 'Grommets in', position: 0 };
  await workspace.receive('checklistItems', item);
  const photos = Array.from({ length: photoCount }, (_, index) =>
    buildServerRecord('photos', {
      projectId,
      storageKey: `${index}.jpg`,
      thumbnailKey: `${index}-small.jpg`,
      takenAt: Date.now() - index * 1000,
      caption: `Wall ${index}`,
      uploadState: 'uploaded',
    }),
  );
  await workspace.receiveRecords('photos', photos);
  await renderWithWorkspace(<OverviewSegment project={project} />, workspace, ROUTES);
  return {
    workspace,
    device: workspace.services.device,
    listRecords: (collection) => selectRecords(workspace.store.getState(), collection, projectId),
  };
}

const PAGE_SIZE = { width: 390, height: 600 };

async function layOutPage(testId) {
  const view = await screen.findByTestId(testId);
  await act(async () => fireEvent(view, 'layout', { nativeEvent: { layout: PAGE_SIZE } }));
}

test('the client can be texted', async () => {
  const { device } = await renderOverview();
  await pressControl('Client');
  await pressControl(/^Text/);
  expect(device.links.openUrl).toHaveBeenCalledWith('sms:01174960142');
});

test('the owner opens an unreachable client in the directory', async () => {
  await renderOverview({ clientPhone: '' });
  await pressControl(/No phone or email/);
  expect(await screen.findByText('Contact client-1')).toBeOnTheScreen();
});

describe('with the camera denied', () => {
  let overview;

  beforeEach(async () => {
    overview = await renderOverview();
    overview.device.images.takePhoto.mockResolvedValue({ uris: [], deniedPermission: 'camera' });
    await pressControl('Take a photo');
  });

  test('the explanation links to Settings', async () => {
    await pressControl('Open Settings');
    expect(overview.device.links.openSettings).toHaveBeenCalled();
  });

  test('the library still works', async () => {
    await pressControl('Close');
    await pressControl('Choose from library');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('a gallery of 1,000 mounts only those near the screen', async () => {
    await renderOverview({ photoCount: 1000 });
    await pressControl('See all photos');
    const tiles = await screen.findAllByLabelText(/^Photo: /);
    expect(tiles.length).toBeLessThan(100);
  });

  test('swiping shows the next photo’s caption', async () => {
    await renderOverview({ photoCount: 2 });
    await pressControl('Photo: Wall 0');
    await layOutPage('photo-pager');

    await act(async () =>
      fireEvent.scroll(screen.getByLabelText('Photos'), {
        nativeEvent: {
          contentOffset: { x: 390 },
          contentSize: PAGE_SIZE,
          layoutMeasurement: PAGE_SIZE,
        },
      }),
    );

    expect(screen.getByText('Wall 1')).toBeOnTheScreen();
  });

  test('Try again loads a photo whose download failed', async () => {
    const { workspace } = await renderOverview({ photoCount: 1 });
    const getUri = jest.spyOn(workspace.media, 'getUri').mockResolvedValue(null);
    await pressControl('Photo: Wall 0');
    await layOutPage('photo-pager');
    await screen.findByText('Couldn’t load this photo.');

    getUri.mockResolvedValue('file:///documents/0.jpg');
    await pressControl('Try again');

    expect(await screen.findByTestId('zoomable-view')).toBeOnTheScreen();
  });

  test('a caption is saved', async () => {
    await renderOverview({ photoCount: 1 });
    await pressControl('Photo: Wall 0');
    await pressControl('Caption');
    await fillField('What it shows', 'Cooker point');
    await pressControl('Save');
    expect(await screen.findByText('Cooker point')).toBeOnTheScreen();
  });

  test('a deleted photo comes back with Undo', async () => {
    await renderOverview({ photoCount: 1 });
    await pressControl('Photo: Wall 0');
    await pressControl('Delete');
    await screen.findByText('No photos left');
    await pressControl('Undo');
    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  test('someone else’s photo can be shared but not deleted', async () => {
    await renderOverview({ uid: COLLABORATOR_ID, photoCount: 1 });
    await pressControl('Photo: Wall 0');
    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

describe('the viewer’s pager', () => {
  const isPagerEnabled = () => screen.getByLabelText('Photos').props.scrollEnabled;
  const getPinch = () => getByGestureTestId('zoomable-pinch');

  function pinchToScale(scale) {
    const touches = { numberOfPointers: 2, focalX: 100, focalY: 100 };
    const events = [1, scale].map((value) => ({ ...touches, state: State.ACTIVE, scale: value }));
    return act(async () => fireGestureHandler(getPinch(), events));
  }

  beforeEach(async () => {
    await renderOverview();
    await pressControl('Choose from library');
    await pressControl(/^Photo: /);
    await layOutPage('photo-pager');
    await layOutPage('zoomable-view');
  });

  test('stops scrolling as soon as a second finger lands', async () => {
    await act(async () => getPinch().handlers.onTouchesDown({ numberOfTouches: 2 }));
    expect(isPagerEnabled()).toBe(false);
  });

  test('stops scrolling while the photo is zoomed', async () => {
    await pinchToScale(2);
    expect(isPagerEnabled()).toBe(false);
  });

  test('scrolls again once the photo is zoomed out', async () => {
    await pinchToScale(2);
    await pinchToScale(0.3);
    expect(isPagerEnabled()).toBe(true);
  });
});

test('the item form closes when its checklist is deleted', async () => {
  const { workspace, listRecords } = await renderOverview();
  await pressControl(/^Checklists/);
  await pressControl('Add to Fix');

  const [checklist] = listRecords('checklists');
  await act(() =>
    workspace.store.commit({ label: 'Delete', changes: [deleteRecord('checklists', checklist)] }),
  );

  expect(screen.queryByLabelText('What needs checking')).toBeNull();
});

test('an item that a collaborator ticks shows who and when', async () => {
  await renderOverview({ uid: COLLABORATOR_ID });
  await pressControl(/^Checklists/);
  await pressControl('Grommets in', 'checkbox');
  expect(await screen.findByText(/^Jamie Moss · Today, \d\d:\d\d$/)).toBeOnTheScreen();
});

test('several materials are added in a row, each starting from an empty form', async () => {
  const { listRecords } = await renderOverview();
  await pressControl(/^Materials/);
  await pressControl('Add material');

  await fillField('Material', 'LED strip');
  await fillField('Quantity', '4,5');
  await pressControl('m');
  await pressControl('Add to list');
  await fillField('Material', 'Cooker switch');
  await pressControl('Add to list');

  expect(listRecords('materialItems')).toMatchObject([
    { name: 'LED strip', qty: 4.5, unit: 'm' },
    { name: 'Cooker switch', qty: 1, unit: 'each' },
  ]);
});

test.each([
  ['Checklists', 'New checklist'],
  ['Materials', 'Add material'],
  ['Files', 'Add files'],
])('a collaborator’s %s screen has no “%s”', async (title, buttonName) => {
  await renderOverview({ uid: COLLABORATOR_ID });
  await pressControl(new RegExp(`^${title}`));
  await screen.findByRole('heading', { name: title });
  expect(screen.queryByRole('button', { name: buttonName })).toBeNull();
});

test('a closed project offers no timer, camera or edit', async () => {
  await renderOverview({ stage: 'closed' });
  const name = /Start timer|Take a photo|Assign team|Edit job notes/;
  expect(screen.queryAllByRole('button', { name })).toEqual([]);
});
