import { COLLABORATOR_ID } from '../../../tests/support/createLocalWorkspace';
import { createSharingWorkspace } from '../../../tests/support/createSharingWorkspace';
import { loadProjectsClosedSince, shareTimesheets } from './timesheetCommands';
import { createTimesheetsSelector, getWeekStart, selectTimesheets } from './timesheetSelectors';

const WEEK_START = '2026-03-02';

async function setUp(projectFields) {
  const workspace = await createSharingWorkspace();
  const project = await workspace.receiveProject(projectFields);
  // Times have no offset, so they are in the device zone.
  const addEntry = (start, end, fields) =>
    workspace.receive(
      'timeEntries',
      { projectId: project.id, start: Date.parse(start), end: end && Date.parse(end), ...fields },
      { authorId: COLLABORATOR_ID },
    );
  const getTimesheet = (weekStart = WEEK_START) =>
    selectTimesheets(workspace.store.getState(), weekStart).find(
      ({ memberId }) => memberId === COLLABORATOR_ID,
    );
  return { workspace, addEntry, getTimesheet };
}

test.each([
  ['2026-03-08', 1, '2026-03-02'],
  ['2026-03-02', 1, '2026-03-02'],
  ['2026-03-08', 0, '2026-03-08'],
  ['2026-01-02', 6, '2025-12-27'],
])('the week of %s, with first weekday %i, starts on %s', (date, firstWeekday, expected) => {
  expect(getWeekStart(date, firstWeekday)).toBe(expected);
});

test('a day’s entries are summed by project', async () => {
  const { workspace, addEntry, getTimesheet } = await setUp();
  const otherProject = await workspace.receiveProject({ title: 'Shop lighting' });
  await addEntry('2026-03-03T08:00', '2026-03-03T10:00');
  await addEntry('2026-03-03T10:30', '2026-03-03T12:00', { projectId: otherProject.id });
  await addEntry('2026-03-03T13:00', '2026-03-03T13:45');

  expect(getTimesheet().days[1]).toMatchObject({
    durationMinutes: 255,
    projects: [
      { title: 'Kitchen rewire', durationMinutes: 165 },
      { title: 'Shop lighting', durationMinutes: 90 },
    ],
  });
});

test('a night shift across the end of the week is split between the weeks', async () => {
  const { addEntry, getTimesheet } = await setUp();

  await addEntry('2026-03-01T22:00', '2026-03-02T06:00');

  expect([getTimesheet('2026-02-23').durationMinutes, getTimesheet().durationMinutes]).toEqual([
    120, 360,
  ]);
});

test('a running timer is flagged and not counted', async () => {
  const { addEntry, getTimesheet } = await setUp();

  await addEntry('2026-03-03T08:00', null);

  expect(getTimesheet()).toMatchObject({ durationMinutes: 0, hasRunningTimer: true });
});

test('a removed member’s hours stay under their name', async () => {
  const { workspace, addEntry, getTimesheet } = await setUp();
  await addEntry('2026-03-03T08:00', '2026-03-03T09:00');

  await workspace.receiveRecords('members', [
    { id: COLLABORATOR_ID, name: 'Jamie Moss', status: 'removed' },
  ]);

  expect(getTimesheet()).toMatchObject({ name: 'Jamie Moss', durationMinutes: 60 });
});

test('a project closed during the week is counted once loaded', async () => {
  const { workspace, addEntry, getTimesheet } = await setUp({ stage: 'closed' });
  await addEntry('2026-03-03T08:00', '2026-03-03T09:00');

  await loadProjectsClosedSince(workspace, WEEK_START);

  expect(getTimesheet().durationMinutes).toBe(60);
});

test('a subscribed selector sees a new entry', async () => {
  const { workspace, addEntry } = await setUp();
  const selectWeek = createTimesheetsSelector(WEEK_START);
  selectWeek(workspace.store.getState());

  await addEntry('2026-03-03T08:00', '2026-03-03T09:00');

  expect(selectWeek(workspace.store.getState())).toContainEqual(
    expect.objectContaining({ memberId: COLLABORATOR_ID, durationMinutes: 60 }),
  );
});

test('the shared CSV has a row per person, day and project, with notes kept as text', async () => {
  const { workspace, addEntry, getTimesheet } = await setUp({ title: 'Smith & Sons, 3/4"' });
  await addEntry('2026-03-03T08:00', '2026-03-03T09:20', { note: '=1+1' });

  await shareTimesheets(workspace, { timesheets: [getTimesheet()], weekStart: WEEK_START });

  const { uri, bytes } = workspace.readSharedFile();
  expect(uri).toMatch(/Timesheet 2026-03-02 Jamie Moss\.csv$/);
  expect(bytes.toString()).toBe(
    '\uFEFFPerson,Date,Project,Hours,Minutes,Notes\r\n' +
      'Jamie Moss,2026-03-03,"Smith & Sons, 3/4""",1.33,80,"\'=1+1"\r\n',
  );
});
