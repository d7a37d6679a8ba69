import { createLocalWorkspace } from '../tests/support/createLocalWorkspace';
import { selectConflictingBookings, selectResourceSuggestions } from './bookings';

const BOOKING = { name: 'Mini digger', kind: 'equipment', from: '2027-01-10', to: '2027-01-12' };

/** Returns the state after booking the digger on a project with `projectFields`. */
async function createBookedState(projectFields) {
  const workspace = await createLocalWorkspace();
  const { id } = await workspace.receiveProject({ id: 'booked', ...projectFields });
  await workspace.receive('resources', { ...BOOKING, projectId: id });
  await workspace.store.loadProjects([id]);
  return workspace.store.getState();
}

const countConflicts = (state, fields) =>
  selectConflictingBookings(state, { ...BOOKING, projectId: 'other', ...fields }).length;

test.each([
  ['ends the day before', '2027-01-05', '2027-01-09', 0],
  ['ends on its first day', '2027-01-05', '2027-01-10', 1],
  ['surrounds it', '2027-01-01', '2027-01-31', 1],
  ['starts on its last day', '2027-01-12', '2027-01-15', 1],
  ['starts the day after', '2027-01-13', '2027-01-15', 0],
])('conflicts with a booking when the new one %s', async (_, from, to, expectedCount) => {
  expect(countConflicts(await createBookedState(), { from, to })).toBe(expectedCount);
});

test.each([' mini  DIGGER ', 'Mini-digger', 'Minidigger', 'Míni digger.'])(
  '"%s" is the same resource',
  async (name) => {
    expect(countConflicts(await createBookedState(), { name })).toBe(1);
  },
);

test('a numbered unit is another resource', async () => {
  expect(countConflicts(await createBookedState(), { name: 'Mini digger 2' })).toBe(0);
});

test('a booking on the same project is no conflict', async () => {
  expect(countConflicts(await createBookedState(), { projectId: 'booked' })).toBe(0);
});

test.each([{ stage: 'closed' }, { deleted: true }])(
  'a project with %j releases its bookings',
  async (projectFields) => {
    expect(countConflicts(await createBookedState(projectFields))).toBe(0);
  },
);

test('a partly typed name suggests an earlier booking', async () => {
  expect(selectResourceSuggestions(await createBookedState(), 'dig')).toMatchObject([BOOKING]);
});

test('a fully typed name is not suggested', async () => {
  expect(selectResourceSuggestions(await createBookedState(), 'mini digger')).toEqual([]);
});
