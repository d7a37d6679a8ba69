import { act, fireEvent, screen } from '@testing-library/react-native';
import Text from '../../../components/Text';
import { selectRecords } from '../../../domain/records/selectors';
import { HOUR_MS, MINUTE_MS } from '../../../domain/timeEntries';
import { applySnapshot } from '../../../services/sync/applySnapshot';
import { registerCleanup } from '../../../tests/support/cleanup';
import { COLLABORATOR_ID } from '../../../tests/support/createLocalWorkspace';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { fillField, pressControl } from '../../../tests/support/userActions';
import OverviewSegment from '../../overview/components/OverviewSegment';
import RunningTimerBar from './RunningTimerBar';
import TimeLog from './TimeLog';
import TimerWatcher from './TimerWatcher';

// Every row, button and panel renders Text, so its calls show what re-rendered.
jest.mock('../../../components/Text', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../../components/Text').default),
}));

const NOW = new Date(2027, 0, 12, 14, 0).getTime();
const AS_COLLABORATOR = { authorId: COLLABORATOR_ID };

let workspace;
let project;
const listEntries = () => selectRecords(workspace.store.getState(), 'timeEntries', project.id);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const receiveTimer = (durationMs, projectId = project.id) =>
  workspace.receive('timeEntries', { projectId, start: NOW - durationMs }, AS_COLLABORATOR);

async function chooseTime(label, hours, minutes) {
  await pressControl(new RegExp(`^${label}`));
  const date = new Date(2027, 0, 12, hours, minutes);
  await act(async () => fireEvent(screen.getByTestId('date-picker'), 'select', date));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  registerCleanup(() => jest.useRealTimers());
  workspace = await createComponentWorkspace({ uid: COLLABORATOR_ID });
  project = await workspace.receiveProject({ assigneeIds: [COLLABORATOR_ID] });
});

test.each([
  ['the overview', OverviewSegment],
  ['the time log', TimeLog],
  ['the tab bar', RunningTimerBar],
])('a running timer re-renders only its clock in %s', async (_, Component) => {
  await receiveTimer(HOUR_MS);
  await renderWithWorkspace(<Component project={project} />, workspace);
  await advanceTime(1000);
  Text.mockClear();

  await advanceTime(1000);

  expect(Text.mock.calls.map(([props]) => props.children)).toEqual(['1:00:02']);
});

test('the bar stops a timer on a project that the user was taken off', async () => {
  await receiveTimer(HOUR_MS);
  await applySnapshot(workspace.store, {
    collection: 'projects',
    records: [],
    completeIds: new Set(),
  });
  await renderWithWorkspace(<RunningTimerBar />, workspace);

  await pressControl('Stop timer');

  expect(listEntries()).toMatchObject([{ end: NOW }]);
});

test('a timer that was stopped at once can be discarded', async () => {
  await receiveTimer(5000);
  await renderWithWorkspace(<RunningTimerBar />, workspace);

  await pressControl('Stop timer');
  await pressControl('Discard');

  expect(listEntries()).toEqual([]);
});

test('the earlier timer ends when one from another device arrives', async () => {
  await receiveTimer(2 * HOUR_MS);
  const otherProject = await workspace.receiveProject();
  await renderWithWorkspace(<TimerWatcher />, workspace);

  await act(() => receiveTimer(HOUR_MS, otherProject.id));

  expect(listEntries()).toMatchObject([{ end: NOW - HOUR_MS }]);
});

describe('a timer left running', () => {
  test('is asked about only after 12 hours', async () => {
    await receiveTimer(12 * HOUR_MS);
    await renderWithWorkspace(<TimerWatcher />, workspace);
    expect(screen.queryByText('When did you finish?')).toBeNull();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('When did you finish?')).toBeOnTheScreen();
  });

  test('ends at the time that the user gives', async () => {
    await receiveTimer(13 * HOUR_MS);
    await renderWithWorkspace(<TimerWatcher />, workspace);

    await chooseTime('End time', 6, 30);
    await pressControl('Stop at this time');

    expect(listEntries()[0].end).toBe(new Date(2027, 0, 12, 6, 30).getTime());
  });

  test('keeps running when the user is still working', async () => {
    await receiveTimer(13 * HOUR_MS);
    await renderWithWorkspace(<TimerWatcher />, workspace);

    await pressControl('I’m still working');

    expect(screen.queryByText('When did you finish?')).toBeNull();
    expect(listEntries()[0].end).toBeNull();
  });
});

describe('adding time by hand', () => {
  beforeEach(async () => {
    await renderWithWorkspace(<TimeLog project={project} />, workspace);
    await pressControl('Add time');
  });

  test('the entry is listed with its note', async () => {
    await chooseTime('Start time', 8, 15);
    await fillField('Note', 'Chasing');
    await pressControl('Save');
    expect(await screen.findByText('08:15 – 14:00 · Chasing')).toBeOnTheScreen();
  });

  test('an end before the start is an inline error', async () => {
    await chooseTime('End time', 9, 0);
    await pressControl('Save');
    expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  });
});
