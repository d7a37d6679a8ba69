import { createRecord, updateRecord } from './changes';
import { buildRecord, createPatch } from './createPatch';
import { mergeRecord, mergeServerRecord } from './mergeRecord';

const uid = 'owner-1';
const TASK = buildRecord(
  'tasks',
  { id: 't', projectId: 'p', title: 'Old', position: 1 },
  { uid, now: 100 },
);
const editTask = (fields, now) =>
  createPatch(updateRecord('tasks', TASK, fields), TASK, { uid, now }).record;
const mergeEdits = (...edits) =>
  edits.reduce((task, edit) => mergeRecord('tasks', task, edit), TASK);

test('edits to different field groups both survive', () => {
  const merged = mergeEdits(editTask({ title: 'New' }, 300), editTask({ due: '2027-02-01' }, 200));

  expect(merged).toMatchObject({ title: 'New', due: '2027-02-01' });
});

test('the newest edit of a field group wins in either order', () => {
  const [older, newer] = [editTask({ title: 'Older' }, 200), editTask({ title: 'Newer' }, 300)];

  expect([mergeEdits(older, newer).title, mergeEdits(newer, older).title]).toEqual([
    'Newer',
    'Newer',
  ]);
});

test('an edit on a slow clock beats the value that its author saw', () => {
  expect(mergeEdits(editTask({ title: 'New' }, 5)).title).toBe('New');
});

test('a purged record takes no edit', () => {
  const tombstone = { ...TASK, purged: true };

  expect(mergeRecord('tasks', tombstone, editTask({ title: 'New' }, 300))).toBe(tombstone);
});

test('an older server version does not replace a newer one', () => {
  const stored = { ...TASK, serverUpdatedAt: 20 };

  expect(mergeServerRecord('tasks', stored, { ...TASK, title: 'Old', serverUpdatedAt: 10 })).toBe(
    stored,
  );
});

test('the defaults of a second create do not overwrite the values of the first', () => {
  const createFeedback = (fields, now) =>
    createPatch(createRecord('feedback', { id: 'p', projectId: 'p', ...fields }), undefined, {
      uid,
      now,
    }).record;

  const merged = mergeRecord(
    'feedback',
    createFeedback({ rating: 5 }, 100),
    createFeedback({ reviewNotes: 'Late' }, 200),
  );

  expect(merged).toMatchObject({ rating: 5, reviewNotes: 'Late' });
});
