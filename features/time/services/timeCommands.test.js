import { selectRecords } from '../../../domain/records/selectors';
import { HOUR_MS } from '../../../domain/timeEntries';
import { selectRunningEntries, selectRunningEntry } from '../../../domain/timers';
import { openWorkspace } from '../../../services/session/openWorkspace';
import { registerCleanup } from '../../../tests/support/cleanup';
import { COLLABORATOR_ID, createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import {
  addTimeEntry,
  endSupersededTimers,
  startTimer,
  stopTimer,
  updateTimeEntry,
} from './timeCommands';
import { listMemberTotals } from './timeLog';

const NOW = Date.now();
const getHoursAgo = (hourCount) => NOW - hourCount * HOUR_MS;
const getPeriod = (fromHoursAgo, toHoursAgo) => ({
  start: getHoursAgo(fromHoursAgo),
  end: toHoursAgo === null ? null : getHoursAgo(toHoursAgo),
});

let workspace;
let kitchen;
let loft;
const listEntries = (project) =>
  selectRecords(workspace.store.getState(), 'timeEntries', project.id);
const receiveEntry = (project, fields, options) =>
  workspace.receive('timeEntries', { projectId: project.id, ...fields }, options);

beforeEach(async () => {
  workspace = await createLocalWorkspace();
  kitchen = await workspace.receiveProject();
  loft = await workspace.receiveProject({ title: 'Loft conversion' });
});

describe('the timer', () => {
  test('starting one ends the running one in the same command', async () => {
    await receiveEntry(kitchen, getPeriod(1, null));

    await startTimer(workspace, loft);

    expect(listEntries(kitchen)[0].end).toBe(listEntries(loft)[0].start);
    expect(workspace.store.getState().outbox).toHaveLength(1);
  });

  test('a double tap starts one entry', async () => {
    await Promise.all([startTimer(workspace, kitchen), startTimer(workspace, kitchen)]);
    expect(listEntries(kitchen)).toHaveLength(1);
  });

  test('a colleague’s timer keeps running', async () => {
    await receiveEntry(kitchen, getPeriod(1, null), { authorId: COLLABORATOR_ID });
    await startTimer(workspace, loft);
    expect(listEntries(kitchen)[0].end).toBeNull();
  });

  test('it ends after its start even when the clock was set back', async () => {
    const entry = await receiveEntry(kitchen, getPeriod(-1, null));
    await stopTimer(workspace, entry);
    expect(listEntries(kitchen)[0].end).toBeGreaterThan(entry.start);
  });

  test('stopping keeps the end that another device already set', async () => {
    const entry = await receiveEntry(kitchen, getPeriod(3, 2));
    await stopTimer(workspace, { ...entry, end: null });
    expect(listEntries(kitchen)[0].end).toBe(entry.end);
  });

  test.each([
    ['active', {}],
    ['closed', { stage: 'closed' }],
    ['deleted', { deleted: true, deletedAt: NOW }],
  ])('it is still running after a restart when its project is %s', async (_, fields) => {
    const entry = await receiveEntry(await workspace.receiveProject(fields), getPeriod(1, null));

    const restarted = await openWorkspace(workspace.services, workspace.uid);
    registerCleanup(restarted.close);

    expect(selectRunningEntry(restarted.store.getState()).id).toBe(entry.id);
  });
});

describe('timers that two devices started offline', () => {
  test.each([
    ['is still running', null],
    ['has been stopped', 1],
  ])('the earlier ends at the start of a later one that %s', async (_, laterEnd) => {
    await receiveEntry(kitchen, getPeriod(3, null));
    const later = await receiveEntry(loft, getPeriod(2, laterEnd));

    await endSupersededTimers(workspace);

    expect(listEntries(kitchen)[0].end).toBe(later.start);
    expect(listEntries(loft)).toEqual([later]);
  });

  describe('when the earlier has been stopped', () => {
    const receiveTimer = (project, period) =>
      receiveEntry(project, { ...period, isFromTimer: true });

    test.each([
      ['is still running', null],
      ['has been stopped', 1],
    ])('it ends at the start of a later one that %s', async (_, laterEnd) => {
      await receiveTimer(kitchen, getPeriod(5, 2));
      const later = await receiveTimer(loft, getPeriod(3, laterEnd));
      await endSupersededTimers(workspace);
      expect(listEntries(kitchen)[0].end).toBe(later.start);
    });

    test('it is unchanged by a timer that started after its end', async () => {
      const earlier = await receiveTimer(kitchen, getPeriod(5, 4));
      await receiveTimer(loft, getPeriod(3, 1));
      await endSupersededTimers(workspace);
      expect(listEntries(kitchen)).toEqual([earlier]);
    });

    test('it is unchanged when the user typed it', async () => {
      const earlier = await receiveEntry(kitchen, getPeriod(5, 2));
      await receiveTimer(loft, getPeriod(3, 1));
      await endSupersededTimers(workspace);
      expect(listEntries(kitchen)).toEqual([earlier]);
    });
  });

  test('one keeps running when both started in the same millisecond', async () => {
    await receiveEntry(kitchen, getPeriod(2, null));
    await receiveEntry(loft, getPeriod(2, null));
    await endSupersededTimers(workspace);
    expect(selectRunningEntries(workspace.store.getState())).toHaveLength(1);
  });
});

describe('a manual entry', () => {
  test.each([
    ['ends at its start', getPeriod(2, 2), 'The end must be after the start.'],
    ['ends before its start', getPeriod(2, 3), 'The end must be after the start.'],
    ['starts in the future', getPeriod(-1, -2), 'The start can’t be in the future.'],
  ])('is refused when it %s', async (_, period, message) => {
    await expect(addTimeEntry(workspace, kitchen, period)).rejects.toThrow(message);
  });

  test.each([
    ['finished', getPeriod(4, 2)],
    ['running', getPeriod(4, null)],
  ])('names the %s entry that it overlaps', async (_, period) => {
    await receiveEntry(loft, period);
    await expect(addTimeEntry(workspace, kitchen, getPeriod(3, 1))).rejects.toThrow(
      'This overlaps your time on “Loft conversion”',
    );
  });

  test('may start when another ends', async () => {
    await receiveEntry(loft, getPeriod(4, 2));
    await addTimeEntry(workspace, kitchen, { ...getPeriod(2, 1), note: 'Chasing' });
    expect(listEntries(kitchen)).toMatchObject([{ ...getPeriod(2, 1), note: 'Chasing' }]);
  });

  test('keeps its start when its end is edited', async () => {
    const entry = await receiveEntry(kitchen, getPeriod(4, 2));
    await updateTimeEntry(workspace, entry, { end: getHoursAgo(1) });
    expect(listEntries(kitchen)).toMatchObject([getPeriod(4, 1)]);
  });

  test('cannot be edited by the owner when a colleague logged it', async () => {
    const entry = await receiveEntry(kitchen, getPeriod(4, 2), { authorId: COLLABORATOR_ID });
    await expect(updateTimeEntry(workspace, entry, { note: 'Mine' })).rejects.toThrow(
      'Only the person who added this',
    );
  });
});

test('totals are per person, longest first, without running timers', () => {
  const totals = listMemberTotals([
    { ownerId: 'robin', ...getPeriod(9, 8) },
    { ownerId: 'jamie', ...getPeriod(9, 8) },
    { ownerId: 'jamie', ...getPeriod(7, 5) },
    { ownerId: 'robin', ...getPeriod(6, null) },
  ]);
  expect(totals).toEqual([
    { memberId: 'jamie', durationMinutes: 180 },
    { memberId: 'robin', durationMinutes: 60 },
  ]);
});
