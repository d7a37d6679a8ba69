import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { COLLECTIONS } from '../../domain/collections';
import { createRecordId } from '../../domain/records/changes';
import { COLLECTION_FIXTURES } from './support/collectionFixtures';
import { buildUpdate, createRulesFirm, isAllowed, ROLES } from './support/createRulesFirm';

// Every role attempts the same operation, so the allowed roles are the controls of the denied ones.

const ACTIVE_MEMBERS = ['unassigned', 'assigned', 'owner'];
let rules;
const storedIds = {};

async function listAllowedRoles(attempt) {
  const allowedRoles = [];
  for (const role of ROLES) if (await isAllowed(attempt(role))) allowedRoles.push(role);
  return allowedRoles;
}

function createFields(name, role) {
  const fields = { ...COLLECTION_FIXTURES[name].fields, id: createRecordId() };
  if (COLLECTIONS[name].fields.projectId) fields.projectId = rules.project.id;
  if (name === 'projects') fields.assigneeIds = rules.project.assigneeIds;
  if (name === 'statusUpdates')
    Object.assign(fields, { recordId: fields.id, id: `${fields.id}_${rules.accounts[role].uid}` });
  return fields;
}

function createDocument(name, role, overrides) {
  const fields = createFields(name, role);
  return setDoc(rules.getReference(role, name, fields.id), {
    ...rules.buildDocument(role, name, fields),
    ...overrides,
  });
}

function listDocuments(role, name, ...filters) {
  return getDocs(
    query(collection(rules.clients[role], `companies/${rules.firm.companyId}/${name}`), ...filters),
  );
}

/** The narrowest query that the app makes for a collaborator. */
function getCollaboratorFilter(name) {
  if (name === 'projects')
    return where('assigneeIds', 'array-contains', rules.accounts.assigned.uid);
  if (name === 'timeEntries') return where('ownerId', '==', rules.accounts.assigned.uid);
  return where('projectId', 'in', [rules.project.id]);
}

beforeAll(async () => {
  rules = await createRulesFirm();
  for (const [name, { author }] of Object.entries(COLLECTION_FIXTURES)) {
    storedIds[name] = rules.firm.add(name, createFields(name, author), {
      author: rules.accounts[author],
    }).id;
  }
  rules.firm.add(
    'memberProfiles',
    { id: rules.accounts.assigned.uid, name: 'Jamie' },
    { author: rules.accounts.assigned },
  );
  await rules.firm.save();
});

afterAll(() => rules.cleanup());

test('every collection is in this matrix or in the community rules tests', () => {
  const testedNames = [
    ...Object.keys(COLLECTION_FIXTURES),
    'users',
    'companies',
    'members',
    'memberProfiles',
    'forumPosts',
    'reports',
  ];
  expect(testedNames.sort()).toEqual(Object.keys(COLLECTIONS).sort());
});

describe.each(Object.entries(COLLECTION_FIXTURES))(
  '%s',
  (name, { readers, creators, author, edit }) => {
    const getStored = (role) => rules.getReference(role, name, storedIds[name]);
    const updateStored = (data) =>
      updateDoc(getStored(author), { ...buildUpdate(name, edit), ...data });

    test(`get: ${readers}`, async () => {
      expect(await listAllowedRoles((role) => getDoc(getStored(role)))).toEqual(readers);
    });

    test(`filtered list: ${readers}`, async () => {
      expect(
        await listAllowedRoles((role) => listDocuments(role, name, getCollaboratorFilter(name))),
      ).toEqual(readers);
    });

    test('unfiltered list: owner', async () => {
      expect(await listAllowedRoles((role) => listDocuments(role, name))).toEqual(['owner']);
    });

    test(`create: ${creators}`, async () => {
      expect(await listAllowedRoles((role) => createDocument(name, role))).toEqual(creators);
    });

    test(`update: ${author}`, async () => {
      expect(
        await listAllowedRoles((role) => updateDoc(getStored(role), buildUpdate(name, edit))),
      ).toEqual([author]);
    });

    test('delete: nobody, not even the author who can update it', async () => {
      expect(await listAllowedRoles((role) => deleteDoc(getStored(role)))).toEqual([]);
      expect(await isAllowed(updateStored())).toBe(true);
    });

    const textFieldName = Object.keys(edit)[0] ?? 'quoteId';
    test.each([
      ['a forged ownerId', { ownerId: 'someone-else' }],
      ['an unknown key', { isAdmin: true }],
      ['an oversized string', { [textFieldName]: 'x'.repeat(5001) }],
      ['a value of the wrong type', { [textFieldName]: 7 }],
      ['a client-chosen server time', { serverUpdatedAt: new Date(0) }],
    ])('denies a create with %s', async (_, overrides) => {
      expect(await isAllowed(createDocument(name, author, overrides))).toBe(false);
      expect(await isAllowed(createDocument(name, author))).toBe(true);
    });

    test.each(['ownerId', 'projectId'])('denies an update that changes %s', async (fieldName) => {
      expect(await isAllowed(updateStored({ [fieldName]: 'another-id' }))).toBe(false);
      expect(await isAllowed(updateStored())).toBe(true);
    });
  },
);

describe('documents that Cloud Functions create', () => {
  const MEMBER = { role: 'owner', status: 'active' };
  const getCompany = (role) => rules.getReference(role, 'companies', rules.firm.companyId);
  const getAssigned = (name) => (role) =>
    rules.getReference(role, name, rules.accounts.assigned.uid);
  const getOwn = (role, name) => rules.getReference(role, name, rules.accounts[role].uid);
  const listRoot = (name) => (role) => getDocs(collection(rules.clients[role], name));
  const renameAssigned = (name) => (role) =>
    updateDoc(getAssigned(name)(role), buildUpdate(name, { name: 'Jay' }));

  test.each([
    ['companies get', ACTIVE_MEMBERS, (role) => getDoc(getCompany(role))],
    ['companies list', [], listRoot('companies')],
    [
      'companies create',
      [],
      (role) =>
        setDoc(
          doc(rules.clients[role], 'companies/new'),
          rules.buildDocument(role, 'companies', {
            name: 'A',
            trades: ['masonry'],
            country: 'GB',
            currency: 'GBP',
            taxRatePct: 0,
          }),
        ),
    ],
    [
      'companies update',
      ['owner'],
      (role) => updateDoc(getCompany(role), buildUpdate('companies', { name: 'New' })),
    ],
    ['companies delete', [], (role) => deleteDoc(getCompany(role))],
    ['members get', ACTIVE_MEMBERS, (role) => getDoc(getAssigned('members')(role))],
    ['members get of their own', ROLES.slice(1), (role) => getDoc(getOwn(role, 'members'))],
    ['members list', ACTIVE_MEMBERS, (role) => listDocuments(role, 'members')],
    ['members create', [], (role) => setDoc(rules.getReference(role, 'members', 'new'), MEMBER)],
    [
      'members write of their own role',
      [],
      (role) => setDoc(getOwn(role, 'members'), MEMBER, { merge: true }),
    ],
    ['members update', [], (role) => updateDoc(getAssigned('members')(role), MEMBER)],
    ['members delete', [], (role) => deleteDoc(getAssigned('members')(role))],
    ['memberProfiles get', ACTIVE_MEMBERS, (role) => getDoc(getAssigned('memberProfiles')(role))],
    ['memberProfiles list', ACTIVE_MEMBERS, (role) => listDocuments(role, 'memberProfiles')],
    ['memberProfiles update', ['assigned'], renameAssigned('memberProfiles')],
    [
      'memberProfiles create of the owner’s',
      ['owner'],
      (role) =>
        setDoc(
          rules.getReference(role, 'memberProfiles', rules.accounts.owner.uid),
          rules.buildDocument(role, 'memberProfiles', { name: 'Rob' }),
        ),
    ],
    ['memberProfiles delete', [], (role) => deleteDoc(getAssigned('memberProfiles')(role))],
    ['users get', ['assigned'], (role) => getDoc(getAssigned('users')(role))],
    ['users list', [], listRoot('users')],
    [
      'users create',
      [],
      (role) =>
        setDoc(
          rules.getReference(role, 'users', rules.accounts.stranger.uid),
          rules.buildDocument(role, 'users', { name: 'New' }),
        ),
    ],
    ['users update', ['assigned'], renameAssigned('users')],
    ['users delete', [], (role) => deleteDoc(getAssigned('users')(role))],
    ['purchases get', [], (role) => getDoc(doc(rules.clients[role], 'purchases/any'))],
    [
      'purchases create',
      [],
      (role) => setDoc(doc(rules.clients[role], 'purchases/any'), { companyId: 'any' }),
    ],
    ['inviteQuotas list', [], (role) => listDocuments(role, 'inviteQuotas')],
  ])('%s: %j', async (_, expectedRoles, attempt) => {
    expect(await listAllowedRoles(attempt)).toEqual(expectedRoles);
  });

  test.each([
    ['plan', 'free'],
    ['planExpiresAt', new Date('2099-01-01')],
    ['ownerId', 'someone-else'],
  ])('the owner cannot write the company’s %s', async (fieldName, value) => {
    const updateCompany = (data) =>
      updateDoc(getCompany('owner'), { ...buildUpdate('companies', { name: 'New' }), ...data });
    expect(await isAllowed(updateCompany({ [fieldName]: value }))).toBe(false);
    expect(await isAllowed(updateCompany())).toBe(true);
  });

  test('a user cannot move themselves to another company', async () => {
    const updateUser = (data) =>
      updateDoc(getOwn('assigned', 'users'), { ...buildUpdate('users', { name: 'Jay' }), ...data });
    expect(await isAllowed(updateUser({ companyId: rules.otherFirm.companyId }))).toBe(false);
    expect(await isAllowed(updateUser())).toBe(true);
  });
});
