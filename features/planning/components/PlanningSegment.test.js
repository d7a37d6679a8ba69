import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import ListRow from '../../../components/ListRow';
import ProgressBar from '../../../components/ProgressBar';
import SectionHeader from '../../../components/SectionHeader';
import { selectRecords } from '../../../domain/records/selectors';
import { memberRoutes } from '../../../navigation/routes/planningRoutes';
import { buildServerRecord, COLLABORATOR_ID } from '../../../tests/support/createLocalWorkspace';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { fillField, pressControl } from '../../../tests/support/userActions';
import { addDaysToDate, getCurrentDate, parseDateString } from '../../../utils/dates';
import ProjectSummary from '../../dashboard/components/ProjectSummary';
import PlanningSegment from './PlanningSegment';

// The real components, wrapped so that their renders can be counted.
function mockRenderCounter(modulePath) {
  return { __esModule: true, default: jest.fn(jest.requireActual(modulePath).default) };
}
jest.mock('../../../components/ListRow', () => mockRenderCounter('../../../components/ListRow'));
jest.mock('../../../components/ProgressBar', () =>
  mockRenderCounter('../../../components/ProgressBar'),
);
jest.mock('../../../components/SectionHeader', () =>
  mockRenderCounter('../../../components/SectionHeader'),
);

// Keeps the stack's transition timers inside act(). Gestures reach React in a microtask.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const getDate = (dayCount) => addDaysToDate(getCurrentDate(), dayCount);
const listRenderedRowTitles = () => ListRow.mock.calls.map(([props]) => props.title);

/** Every tenth task is assigned to the collaborator. */
async function renderPlanning({ uid, stage = 'planning', taskCount = 0 } = {}) {
  const workspace = await createComponentWorkspace({ uid });
  const project = await workspace.receiveProject({ stage });
  const projectId = project.id;
  const tasks = Array.from({ length: taskCount }, (_, position) =>
    buildServerRecord('tasks', {
      projectId,
      position,
      title: `Task ${position}`,
      assigneeId: position % 10 === 0 ? COLLABORATOR_ID : null,
    }),
  );
  await workspace.receiveRecords('tasks', tasks);
  await workspace.store.loadProjects([projectId]);
  const dashboard = (
    <>
      <ProjectSummary project={project} />
      <PlanningSegment project={project} />
    </>
  );
  await renderWithWorkspace(dashboard, workspace, memberRoutes);
  const listRecords = (collection) =>
    selectRecords(workspace.store.getState(), collection, projectId);
  return { workspace, listRecords };
}

async function chooseDate(fieldName, date) {
  await pressControl(new RegExp(`^${fieldName}:`));
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'select', parseDateString(date)),
  );
}

describe('tasks', () => {
  test('a status change renders one row and the progress', async () => {
    await renderPlanning({ taskCount: 4 });
    await pressControl('Task 1', 'checkbox');
    jest.clearAllMocks();

    await pressControl('Task 1', 'checkbox');

    expect(listRenderedRowTitles()).toEqual(['Task 1']);
    expect(ProgressBar.mock.calls.map(([props]) => props.percent)).toEqual([25]);
    expect(SectionHeader).not.toHaveBeenCalled();
    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  });

  test('a list of 500 tasks mounts only the rows near the viewport', async () => {
    await renderPlanning({ taskCount: 500 });
    await pressControl('See all 500 tasks');
    const rowCount = screen.getAllByRole('checkbox').length;
    expect(rowCount).toBeGreaterThan(10);
    expect(rowCount).toBeLessThan(40);
  });

  test('a status change among 500 tasks renders one row', async () => {
    await renderPlanning({ taskCount: 500 });
    await pressControl('See all 500 tasks');
    jest.clearAllMocks();
    await pressControl('Task 7', 'checkbox');
    expect(listRenderedRowTitles()).toEqual(['Task 7']);
  });

  test('the Mine filter lists only the user’s tasks', async () => {
    await renderPlanning({ uid: COLLABORATOR_ID, taskCount: 12 });
    await pressControl('See all 12 tasks');
    await pressControl('Mine', 'radio');
    expect(screen.getAllByText(/^Task \d+$/).map(({ props }) => props.children)).toEqual([
      'Task 0',
      'Task 10',
    ]);
  });

  test('the return key adds several tasks in a row with the same due date', async () => {
    const { listRecords } = await renderPlanning();
    await pressControl('Add task');
    await chooseDate('Due', '2027-03-01');
    for (const title of ['Chase walls', 'Fit boxes']) {
      await fillField('Task', title);
      await act(async () => fireEvent(screen.getByLabelText('Task'), 'submitEditing'));
    }
    expect(listRecords('tasks')).toMatchObject([
      { title: 'Chase walls', due: '2027-03-01' },
      { title: 'Fit boxes', due: '2027-03-01' },
    ]);
  });

  test('Undo restores a deleted task', async () => {
    await renderPlanning({ taskCount: 2 });
    await pressControl('Task 1');
    await pressControl('Delete task');
    expect(screen.queryByText('Task 1')).toBeNull();
    await pressControl('Undo');
    expect(screen.getByText('Task 1')).toBeOnTheScreen();
  });

  test('a collaborator has no Add buttons', async () => {
    await renderPlanning({ uid: COLLABORATOR_ID });
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  test('a closed project’s statuses cannot be changed', async () => {
    await renderPlanning({ stage: 'closed', taskCount: 1 });
    expect(screen.getByRole('checkbox', { name: 'Task 0' })).toBeDisabled();
  });
});

test('a permit that expires within 14 days adds a warning to the dashboard', async () => {
  await renderPlanning();
  await pressControl('Add permit');
  await fillField('Type of permit', 'Skip licence');
  await chooseDate('Expires', getDate(8));
  await pressControl('Save');
  expect(screen.getByText('1 permit expiring')).toBeOnTheScreen();
});

describe('bookings', () => {
  test('the form warns of a booking on another project', async () => {
    const { workspace } = await renderPlanning();
    await act(async () => {
      const { id: projectId } = await workspace.receiveProject({ title: 'Loft conversion' });
      const period = { from: getDate(-1), to: getDate(30) };
      await workspace.receive('resources', {
        projectId,
        name: 'Tower',
        kind: 'equipment',
        ...period,
      });
    });
    await pressControl('Add booking');
    await fillField('Name', 'tower');
    expect(screen.getByText(/^Also booked on Loft conversion/)).toBeOnTheScreen();
  });

  test('a last day before the first is refused', async () => {
    await renderPlanning();
    await pressControl('Add booking');
    await fillField('Name', 'Tower');
    await chooseDate('Last day', getDate(-1));
    await pressControl('Save');
    expect(screen.getByText('The last day can’t be before the first.')).toBeOnTheScreen();
  });
});

describe('floorplans', () => {
  /** Opens a new 400 × 300 floorplan in a 200 × 350 viewport, and puts a pin at (0.25, 0.5). */
  async function renderFloorplanWithPin() {
    const scenario = await renderPlanning();
    await pressControl('Add floorplan');
    await pressControl('Choose from library');
    const layout = { width: 200, height: 350 };
    fireEvent(await screen.findByTestId('zoomable-view'), 'layout', { nativeEvent: { layout } });
    await pressControl('Add pin');
    await tapCanvas({ x: 50, y: 175 });
    return scenario;
  }

  async function tapCanvas(point) {
    // Gesture Handler applies a changed configuration asynchronously.
    const getTap = () => getByGestureTestId('zoomable-tap');
    await waitFor(() => expect(getTap().config.enabled).toBe(true));
    await act(async () => fireGestureHandler(getTap(), [{ ...point, state: State.ACTIVE }]));
  }

  test('a tap stores the pin as fractions of the image', async () => {
    const { listRecords } = await renderFloorplanWithPin();
    expect(listRecords('floorplanPins')).toMatchObject([{ number: 1, x: 0.25, y: 0.5 }]);
  });

  test('Move pin saves the note and the next tapped position', async () => {
    const { listRecords } = await renderFloorplanWithPin();
    await fillField('Note', 'Cooker switch');
    await pressControl('Move pin');
    await tapCanvas({ x: 150, y: 100 });
    expect(listRecords('floorplanPins')).toMatchObject([{ note: 'Cooker switch', x: 0.75, y: 0 }]);
  });

  test('a denied camera offers Settings', async () => {
    const { workspace } = await renderPlanning();
    const { takePhoto } = workspace.services.device.images;
    takePhoto.mockResolvedValue({ uris: [], deniedPermission: 'camera' });
    await pressControl('Add floorplan');
    await pressControl('Take a photo');
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});
