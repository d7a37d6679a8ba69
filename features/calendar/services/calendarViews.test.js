import fc from 'fast-check';
import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { relaunchWorkspace } from '../../../tests/support/relaunchWorkspace';
import { addDaysToDate, getCurrentDate } from '../../../utils/dates';
import { setTaskStatus } from '../../tasks/services/taskCommands';
import { selectCalendarEntries } from './calendarEntries';
import { addMonths, buildAgenda, listDayEntries, summarizeMonth } from './calendarViews';

const CURRENT_DATE = '2027-01-11';
const listKinds = (entries) => entries.map((entry) => entry.kind);
const listTitles = (entries) => entries.map((entry) => entry.record.title);

async function createScenario(projectFields) {
  const workspace = await createLocalWorkspace();
  const project = await workspace.receiveProject({ startDate: '2026-06-01', ...projectFields });
  await workspace.store.loadProjects([project.id]);
  const add = (collection, fields) =>
    workspace.receive(collection, { projectId: project.id, ...fields });
  return {
    workspace,
    add,
    addTask: (title, due) => add('tasks', { title, due, position: 1 }),
    addAllDayEvent: (title, date, fields) =>
      add('events', {
        title,
        start: Date.parse(date),
        end: Date.parse(date),
        allDay: true,
        ...fields,
      }),
    getEntries: () => selectCalendarEntries(workspace.store.getState(), CURRENT_DATE),
  };
}

describe('entries', () => {
  test('a day lists every kind of dated record', async () => {
    const date = CURRENT_DATE;
    const { add, addTask, addAllDayEvent, getEntries } = await createScenario({
      stage: 'planning',
      startDate: date,
      dueDate: date,
    });
    await add('resources', { name: 'Tower', kind: 'equipment', from: date, to: date });
    await add('permits', { type: 'Skip licence', expiry: date });
    await addTask('Chase walls', date);
    await addAllDayEvent('Site visit', date);
    expect(listKinds(listDayEntries(getEntries(), date))).toEqual([
      'event',
      'projectStart',
      'projectDue',
      'task',
      'permit',
      'booking',
    ]);
  });

  test('events are ordered by start time after the all-day ones', async () => {
    const { add, addAllDayEvent, getEntries } = await createScenario();
    for (const hour of [15, 8]) {
      const start = new Date(2027, 0, 11, hour).getTime();
      await add('events', { title: `At ${hour}`, start, end: start + 1000, allDay: false });
    }
    await addAllDayEvent('All day', CURRENT_DATE, { projectId: null });
    expect(listTitles(listDayEntries(getEntries(), CURRENT_DATE))).toEqual([
      'All day',
      'At 8',
      'At 15',
    ]);
  });

  test('a rejected permit has no entry', async () => {
    const { add, getEntries } = await createScenario();
    await add('permits', { type: 'Skip licence', status: 'rejected', expiry: CURRENT_DATE });
    expect(listDayEntries(getEntries(), CURRENT_DATE)).toEqual([]);
  });

  test('a deleted project has no entries', async () => {
    const { addAllDayEvent, getEntries } = await createScenario({ deleted: true });
    await addAllDayEvent('Site visit', '2027-02-01');
    expect(getEntries()).toEqual([]);
  });

  test('a closed project keeps only the events that have not ended', async () => {
    const { addTask, addAllDayEvent, getEntries } = await createScenario({ stage: 'closed' });
    await addTask('Chase walls', '2027-02-01');
    await addAllDayEvent('Handover', '2027-01-05');
    await addAllDayEvent('Return visit', '2027-02-01');
    expect(listTitles(getEntries())).toEqual(['Return visit']);
  });

  test('an event under way on a closed project is still listed after a relaunch', async () => {
    const date = getCurrentDate();
    const { workspace, addAllDayEvent } = await createScenario({ stage: 'closed' });
    await addAllDayEvent('Snagging', addDaysToDate(date, -2), { end: Date.parse(date) });
    const { store } = await relaunchWorkspace(workspace);
    expect(listTitles(selectCalendarEntries(store.getState(), date))).toEqual(['Snagging']);
  });

  test.each([
    ['quoting', 0, []],
    ['quoting', 7, ['projectStart']],
    ['planning', 0, ['projectStart']],
  ])('a new project in %s that starts in %d days lists %j', async (stage, dayCount, expected) => {
    const startDate = addDaysToDate(getCurrentDate(), dayCount);
    const { getEntries } = await createScenario({ stage, startDate });
    expect(listKinds(getEntries())).toEqual(expected);
  });
});

describe('month', () => {
  test.each([
    ['2026-12', 1, '2027-01'],
    ['2027-01', -1, '2026-12'],
  ])('%s plus %d months is %s', (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected);
  });

  test('February of a leap year has 29 days', () => {
    expect(Object.keys(summarizeMonth([], '2028-02'))).toHaveLength(29);
  });

  test('each day’s count equals the length of its list', () => {
    const entryArbitrary = fc.tuple(fc.nat(120), fc.nat(70)).map(([offset, dayCount]) => {
      const firstDate = addDaysToDate('2026-12-01', offset);
      const lastDate = addDaysToDate(firstDate, dayCount);
      return { kind: 'booking', record: { createdAt: 0 }, firstDate, lastDate };
    });
    fc.assert(
      fc.property(fc.array(entryArbitrary), (entries) =>
        Object.entries(summarizeMonth(entries, '2027-02')).every(
          ([date, { entryCount }]) => entryCount === listDayEntries(entries, date).length,
        ),
      ),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('agenda', () => {
  test('missed deadlines are overdue, the latest first', async () => {
    const { add, addTask, getEntries } = await createScenario({ dueDate: '2027-01-02' });
    await addTask('Chase walls', '2027-01-08');
    await add('permits', { type: 'Skip licence', expiry: '2027-01-10' });
    const { overdue } = buildAgenda(getEntries(), CURRENT_DATE, 30);
    expect(listKinds(overdue)).toEqual(['permit', 'task', 'projectDue']);
  });

  test('a past event is not overdue', async () => {
    const { addAllDayEvent, getEntries } = await createScenario();
    await addAllDayEvent('Site visit', '2027-01-08');
    expect(buildAgenda(getEntries(), CURRENT_DATE, 30).overdue).toEqual([]);
  });

  test('finishing a task removes it', async () => {
    const { workspace, addTask, getEntries } = await createScenario();
    const task = await addTask('Chase walls', '2027-01-08');
    expect(buildAgenda(getEntries(), CURRENT_DATE, 30).overdue).toHaveLength(1);
    await setTaskStatus(workspace, task, 'done');
    expect(buildAgenda(getEntries(), CURRENT_DATE, 30).overdue).toEqual([]);
  });

  test('a booking in progress is listed once, under today', async () => {
    const { add, getEntries } = await createScenario();
    await add('resources', {
      name: 'Tower',
      kind: 'equipment',
      from: '2027-01-04',
      to: '2027-01-20',
    });
    expect(buildAgenda(getEntries(), CURRENT_DATE, 30)).toMatchObject({
      today: [{ kind: 'booking' }],
      upcomingDays: [],
    });
  });

  test('upcoming days are paged in date order', async () => {
    const { addTask, getEntries } = await createScenario();
    for (const due of ['2027-03-01', '2027-01-12', '2027-02-01']) await addTask('Task', due);
    expect(buildAgenda(getEntries(), CURRENT_DATE, 2)).toMatchObject({
      upcomingDays: [{ date: '2027-01-12' }, { date: '2027-02-01' }],
      hasMoreDays: true,
    });
  });
});
