import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { createRecordId } from '../../domain/records/changes';
import { addPostBy } from '../support/forumFixtures';
import { buildUpdate, createRulesFirm, isAllowed, ROLES } from './support/createRulesFirm';

// The author is a collaborator, which shows that their company's owner has no power over a post.
const AUTHOR = 'assigned';
const SIGNED_IN_ROLES = ROLES.filter((role) => role !== 'signedOut');
const OTHER_ROLES = SIGNED_IN_ROLES.filter((role) => role !== AUTHOR);
const ROLES_WITH_PROFILE = SIGNED_IN_ROLES.filter((role) => role !== 'stranger');

let rules;
let thread;

const getReference = (role, path) => doc(rules.clients[role], path);
const getPostPath = (post) => `forumPosts/${post.id}`;
const getReportPath = (role, post) => `${getPostPath(post)}/reports/${rules.accounts[role].uid}`;
const getUserReference = (role) => getReference(role, `users/${rules.accounts[role].uid}`);

async function listAllowedRoles(operate) {
  const results = await Promise.all(ROLES.map((role) => isAllowed(operate(role))));
  return ROLES.filter((_, index) => results[index]);
}

function listPosts(role, ...filters) {
  const constraints = filters.map((filter) => where(...filter));
  return getDocs(query(collection(rules.clients[role], 'forumPosts'), ...constraints));
}

async function seedPost(fields, serverFields) {
  const post = addPostBy(rules.firm, rules.accounts[AUTHOR], fields, serverFields);
  await rules.firm.save();
  return post;
}

const seedReply = (serverFields) => seedPost({ threadId: thread.id }, serverFields);

function buildPostDocument(role, overrides) {
  const authorName = rules.accounts[role].name ?? 'No profile';
  const fields = { threadId: thread.id, authorName, body: 'An answer', postedAt: 1 };
  return {
    ...rules.buildDocument(role, 'forumPosts', fields),
    postedAt: serverTimestamp(),
    ...overrides,
  };
}

const createPost = (role, overrides) =>
  setDoc(getReference(role, `forumPosts/${createRecordId()}`), buildPostDocument(role, overrides));

const updatePost = (role, post, fields) =>
  updateDoc(getReference(role, getPostPath(post)), buildUpdate('forumPosts', fields));

function createReport(role, post, { path = getReportPath(role, post), ...overrides } = {}) {
  const data = rules.buildDocument(role, 'reports', { reason: 'spam' });
  return setDoc(getReference(role, path), { ...data, ...overrides });
}

const updateUser = (role, fields) =>
  updateDoc(getUserReference(role), buildUpdate('users', fields));

beforeAll(async () => {
  rules = await createRulesFirm();
  thread = await seedPost();
  await Promise.all(
    ROLES_WITH_PROFILE.map((role) => updateUser(role, { guidelinesAcceptedAt: 1 })),
  );
});

afterAll(() => rules.cleanup());

describe('reading posts', () => {
  test('any signed-in user gets a visible post', async () => {
    const getPost = (role) => getDoc(getReference(role, getPostPath(thread)));
    expect(await listAllowedRoles(getPost)).toEqual(SIGNED_IN_ROLES);
  });

  test('only its author gets a hidden post', async () => {
    const post = await seedReply({ hidden: true });
    const getPost = (role) => getDoc(getReference(role, getPostPath(post)));
    expect(await listAllowedRoles(getPost)).toEqual([AUTHOR]);
  });

  test('any signed-in user lists visible posts', async () => {
    const listVisible = (role) =>
      listPosts(role, ['hidden', '==', false], ['threadId', '==', thread.id]);
    expect(await listAllowedRoles(listVisible)).toEqual(SIGNED_IN_ROLES);
  });

  test('no one lists a thread without excluding hidden posts', async () => {
    const listAll = (role) => listPosts(role, ['threadId', '==', thread.id]);
    expect(await listAllowedRoles(listAll)).toEqual([]);
  });

  test('only the author lists all of their posts', async () => {
    const listByAuthor = (role) => listPosts(role, ['authorId', '==', thread.authorId]);
    expect(await listAllowedRoles(listByAuthor)).toEqual([AUTHOR]);
  });
});

describe('creating a post', () => {
  test('is allowed for any user with a profile', async () => {
    expect(await listAllowedRoles(createPost)).toEqual(ROLES_WITH_PROFILE);
  });

  test.each([
    ['another authorName', { authorName: 'Robin Ashby' }, { authorName: 'Jamie Moss' }],
    ['another authorId', { authorId: 'someone-else' }, {}],
    ['hidden set', { hidden: true }, { hidden: false }],
    ['a reportCount', { reportCount: 1 }, { reportCount: 0 }],
    ['a negative reportCount', { reportCount: -3 }, { reportCount: 0 }],
    ['a chosen postedAt', { postedAt: Timestamp.fromDate(new Date('2099-01-01')) }, {}],
    ['a createdAt that is not a time', { createdAt: 'x'.repeat(100) }, { createdAt: 1 }],
    ['an unknown key', { isPinned: true }, {}],
    ['an empty body', { body: '' }, { body: 'x' }],
    ['a blank body', { body: ' \n ' }, { body: ' x ' }],
    ['a body of 5,001 characters', { body: 'x'.repeat(5001) }, { body: 'x'.repeat(5000) }],
    ['a body of 5,002 UTF-16 units', { body: '🔧'.repeat(2501) }, { body: '🔧'.repeat(2500) }],
    [
      'a title of 151 characters',
      { threadId: null, title: 'x'.repeat(151) },
      { threadId: null, title: 'x'.repeat(150) },
    ],
    ['a title on a reply', { title: 'Title' }, { title: '' }],
    ['a thread that does not exist', { threadId: 'missing' }, {}],
    ['text in a deleted post', { deleted: true }, { deleted: true, body: '' }],
  ])('is denied with %s', async (_, invalidFields, validFields) => {
    expect(await isAllowed(createPost(AUTHOR, invalidFields))).toBe(false);
    expect(await isAllowed(createPost(AUTHOR, validFields))).toBe(true);
  });

  test('is denied under a reply', async () => {
    const reply = await seedReply();
    expect(await isAllowed(createPost(AUTHOR, { threadId: reply.id }))).toBe(false);
    expect(await isAllowed(createPost(AUTHOR, { threadId: thread.id }))).toBe(true);
  });

  test('is denied until the guidelines are accepted', async () => {
    await updateUser('owner', { guidelinesAcceptedAt: null });
    expect(await isAllowed(createPost('owner'))).toBe(false);

    await updateUser('owner', { guidelinesAcceptedAt: 1 });
    expect(await isAllowed(createPost('owner'))).toBe(true);
  });

  test.each([
    ['old', true],
    ['new', true],
    ['unrelated', false],
  ])('in a batch with a rename, the %s name is allowed: %s', async (nameKey, expected) => {
    const role = 'unassigned';
    const names = { old: createRecordId(), new: createRecordId(), unrelated: createRecordId() };
    await updateUser(role, { name: names.old });

    const batch = writeBatch(rules.clients[role]);
    batch.update(getUserReference(role), buildUpdate('users', { name: names.new }));
    batch.set(
      getReference(role, `forumPosts/${createRecordId()}`),
      buildPostDocument(role, { authorName: names[nameKey] }),
    );

    expect(await isAllowed(batch.commit())).toBe(expected);
  });
});

describe('changing a post', () => {
  test('only its author edits it', async () => {
    const post = await seedReply();
    const editPost = (role) => updatePost(role, post, { body: `Edited by ${role}` });
    expect(await listAllowedRoles(editPost)).toEqual([AUTHOR]);
  });

  test('only its author marks it deleted', async () => {
    const post = await seedReply();
    const markDeleted = (role) => updatePost(role, post, { deleted: true, body: '' });
    expect(await listAllowedRoles(markDeleted)).toEqual([AUTHOR]);
  });

  test('no one deletes its document', async () => {
    const deletePost = (role) => deleteDoc(getReference(role, getPostPath(thread)));
    expect(await listAllowedRoles(deletePost)).toEqual([]);
  });

  test.each([
    ['hidden', { hidden: false }],
    ['reportCount', { reportCount: 0 }],
    ['authorName', { authorName: 'Robin Ashby' }],
    ['authorId', { authorId: 'someone-else' }],
    ['threadId', { threadId: null }],
    ['postedAt', { postedAt: serverTimestamp() }],
    ['createdAt', { createdAt: 1 }],
    ['an unknown key', { isPinned: true }],
    ['the body to 5,001 characters', { body: 'x'.repeat(5001) }],
    ['the body to nothing', { body: '' }],
    ['deleted while keeping the text', { deleted: true }],
  ])('the author of a hidden post cannot set %s', async (_, fields) => {
    const post = await seedReply({ hidden: true, reportCount: 3 });
    expect(await isAllowed(updatePost(AUTHOR, post, { body: 'Edited', ...fields }))).toBe(false);
    expect(await isAllowed(updatePost(AUTHOR, post, { body: 'Edited' }))).toBe(true);
  });
});

describe('reports', () => {
  test('any signed-in user but the author creates one', async () => {
    const post = await seedReply();
    expect(await listAllowedRoles((role) => createReport(role, post))).toEqual(OTHER_ROLES);
  });

  test('a user reports a post only once', async () => {
    const post = await seedReply();
    expect(await isAllowed(createReport('owner', post))).toBe(true);
    expect(await isAllowed(createReport('owner', post, { reason: 'abuse' }))).toBe(false);
  });

  test.each([
    ['another user’s id', (post) => ({ path: getReportPath('stranger', post) })],
    ['another ownerId', () => ({ ownerId: 'someone-else' })],
    ['a post that does not exist', () => ({ path: getReportPath('owner', { id: 'missing' }) })],
    ['an unlisted reason', () => ({ reason: 'x'.repeat(1000) })],
    ['an unknown key', () => ({ weight: 3 })],
  ])('one with %s is denied', async (_, getOverrides) => {
    const post = await seedReply();
    expect(await isAllowed(createReport('owner', post, getOverrides(post)))).toBe(false);
    expect(await isAllowed(createReport('owner', post))).toBe(true);
  });

  test.each([
    ['get', getDoc, ['owner']],
    ['list', (reference) => getDocs(reference.parent), []],
    ['list across posts', ({ firestore }) => getDocs(collectionGroup(firestore, 'reports')), []],
    ['update', (reference) => updateDoc(reference, { serverUpdatedAt: serverTimestamp() }), []],
    ['delete', deleteDoc, []],
  ])('%s is allowed for the expected roles', async (_, operate, expectedRoles) => {
    const post = await seedReply();
    await createReport('owner', post);
    const path = getReportPath('owner', post);
    const allowedRoles = await listAllowedRoles((role) => operate(getReference(role, path)));
    expect(allowedRoles).toEqual(expectedRoles);
  });
});

describe('articles', () => {
  const article = { kind: 'draft', title: 'An article' };

  test.each([
    ['get', getDoc, SIGNED_IN_ROLES],
    ['list', (reference) => getDocs(reference.parent), SIGNED_IN_ROLES],
    ['create', (reference) => setDoc(doc(reference.parent), article), []],
    ['update', (reference) => updateDoc(reference, { title: 'Edited' }), []],
    ['delete', deleteDoc, []],
  ])('%s is allowed for the expected roles', async (_, operate, expectedRoles) => {
    const path = `articles/${createRecordId()}`;
    rules.firm.addDocument(path, article);
    await rules.firm.save();
    const allowedRoles = await listAllowedRoles((role) => operate(getReference(role, path)));
    expect(allowedRoles).toEqual(expectedRoles);
  });
});
