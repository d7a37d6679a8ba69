import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectRecords } from '../../../domain/records/selectors';
import * as calendarRoutes from '../../../navigation/routes/calendarRoutes';
import * as planningRoutes from '../../../navigation/routes/planningRoutes';
import { COLLABORATOR_ID } from '../../../tests/support/createLocalWorkspace';
import { TEST_LOCALE } from '../../../tests/support/device/createHeadlessDevice';
import { createTestDevice } from '../../../tests/support/device/createTestDevice';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { fillField, pressControl } from '../../../tests/support/userActions';
import CalendarTab from './CalendarTab';

const ROUTES = { ...calendarRoutes.memberRoutes, ...planningRoutes.memberRoutes };
const getTime = (day, hour) => new Date(2027, 0, day, hour).getTime();

beforeEach(() => {
  const offsetMs = getTime(11, 8) - Date.now();
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
});
afterEach(() => Date.now.mockRestore());

/** Monday 11 January 2027, with the owner's event today and a task that was due on the 8th. */
async function renderCalendar({ uid, locale } = {}) {
  const device = { ...createTestDevice(), locale: { ...TEST_LOCALE, ...locale } };
  const workspace = await createComponentWorkspace({ uid, device });
  const { id: projectId } = await workspace.receiveProject({ dueDate: '2027-02-12' });
  const period = { start: getTime(11, 10), end: getTime(11, 11), allDay: false };
  await workspace.receive('events', { projectId, title: 'Site visit', ...period });
  await workspace.receive('tasks', {
    projectId,
    title: 'Fit boxes',
    due: '2027-01-08',
    position: 1,
  });
  await renderWithWorkspace(<CalendarTab />, workspace, ROUTES);
  return { listEvents: () => selectRecords(workspace.store.getState(), 'events', projectId) };
}

async function chooseTime(fieldName, time) {
  await pressControl(new RegExp(`^${fieldName}:`));
  await act(async () => fireEvent(screen.getByTestId('date-picker'), 'select', new Date(time)));
}

const listTexts = (elements) => elements.map(({ props }) => props.children);

test('the month opens on today’s entries', async () => {
  await renderCalendar();
  expect(screen.getByText('10:00–11:00 · Kitchen rewire')).toBeOnTheScreen();
});

test('a day of the next month lists its entries', async () => {
  await renderCalendar();
  await pressControl('Next month');
  await pressControl(/12 February, 1 entry$/, 'radio');
  expect(screen.getByText('Project due · Elm Road Lettings')).toBeOnTheScreen();
});

test.each([
  ['MTWTFSS', { firstWeekday: 1 }],
  ['SMTWTFS', { firstWeekday: 0 }],
  ['MDMDFSS', { firstWeekday: 1, languageTag: 'de-DE' }],
])('the weekdays read %s for %j', async (expected, locale) => {
  await renderCalendar({ locale });
  const letters = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
  expect(listTexts(letters).join('')).toBe(expected);
});

test('the agenda starts with today and what is overdue', async () => {
  await renderCalendar();
  await pressControl('Agenda', 'tab');
  expect(listTexts(screen.getAllByRole('heading')).slice(1, 3)).toEqual(['Today', 'Overdue']);
});

test('a task entry opens its task', async () => {
  await renderCalendar();
  await pressControl('Agenda', 'tab');
  await pressControl(/^Fit boxes/);
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Fit boxes');
});

test('a new event is on the selected day', async () => {
  await renderCalendar();
  await pressControl(/20 January$/, 'radio');
  await pressControl('New event');
  await fillField('Title', 'Van service');
  await pressControl('Save');
  expect(await screen.findByRole('radio', { name: /20 January, 1 entry$/ })).toBeChecked();
});

test('moving the start keeps the event’s length', async () => {
  const { listEvents } = await renderCalendar();
  await pressControl(/^Site visit/);
  await pressControl('Edit');
  await chooseTime('Start time', getTime(11, 14));
  await pressControl('Save');
  expect(listEvents()).toMatchObject([{ start: getTime(11, 14), end: getTime(11, 15) }]);
});

test('an end before the start shows an error', async () => {
  await renderCalendar();
  await pressControl('New event');
  await chooseTime('End time', getTime(11, 6));
  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});

test('the author deletes an event', async () => {
  const { listEvents } = await renderCalendar();
  await pressControl(/^Site visit/);
  await pressControl('Delete');
  expect(listEvents()).toEqual([]);
});

test('a collaborator cannot edit another person’s event', async () => {
  await renderCalendar({ uid: COLLABORATOR_ID });
  await pressControl(/^Site visit/);
  expect(screen.getByText('Robin Ashby')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
});
