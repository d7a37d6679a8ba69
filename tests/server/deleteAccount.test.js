import { formatFakeReceipt } from '../../dev/fakeReceipts';
import { createFirm } from '../../dev/seed/createFirm';
import { accountExists, createAccount } from '../../dev/seed/emulatorAdmin';
import { addInvite } from '../../dev/seed/seedTeam';
import { readDocumentTree } from '../support/firebaseAdmin';
import { createEmailAddress } from '../support/mailInbox';
import { createTeamServer, matchRefusal } from './support/createTeamServer';

async function setUp() {
  const firm = await createFirm();
  const collaborator = await firm.addCollaborator();
  const { uid, name, email } = collaborator;
  const project = firm.addProject({ assigneeIds: [uid] });
  const entry = firm.add(
    'timeEntries',
    { projectId: project.id, start: 1000, end: 61000 },
    { author: collaborator },
  );
  firm.add('memberProfiles', { id: uid, name: 'Jamie Moss-Reid' }, { author: collaborator });
  firm.add('participants', { kind: 'team', memberId: uid, name, email, phone: '07700 900118' });
  firm.add('resources', {
    projectId: project.id,
    kind: 'crew',
    name,
    from: '2027-01-04',
    to: '2027-01-05',
  });
  addInvite(firm, createEmailAddress());
  await firm.save();
  const server = createTeamServer();
  return {
    firm,
    server,
    collaborator,
    entry,
    deleteAccount: (account, claims) => server.call('deleteAccount', account, {}, claims),
    readCompany: () => readDocumentTree(server.firestore.doc(`companies/${firm.companyId}`)),
  };
}

describe('an owner', () => {
  test('leaves nothing of the company', async () => {
    const { firm, server, deleteAccount, readCompany } = await setUp();
    const receipt = formatFakeReceipt({
      purchaseId: firm.companyId,
      expiresAt: Date.now() + 600000,
    });
    await server.call('verifyPurchase', firm.owner, { receipt });

    await deleteAccount(firm.owner);

    expect(await readCompany()).toEqual({});
    for (const collection of ['invites', 'purchases', 'users']) {
      const query = server.firestore
        .collection(collection)
        .where('companyId', '==', firm.companyId);
      expect((await query.get()).size).toBe(0);
    }
    expect(server.mediaStore.removePrefix).toHaveBeenCalledWith(`companies/${firm.companyId}/`);
  });

  test('leaves no user document and no login', async () => {
    const { firm, server, deleteAccount } = await setUp();

    await deleteAccount(firm.owner);

    expect(await server.read(`users/${firm.owner.uid}`)).toBeUndefined();
    expect(await accountExists(firm.owner.email)).toBe(false);
  });

  test('leaves each collaborator their account and the reason', async () => {
    const { firm, server, collaborator, deleteAccount } = await setUp();

    await deleteAccount(firm.owner);

    expect(await server.read(`users/${collaborator.uid}`)).toMatchObject({
      companyId: null,
      departureReason: 'companyDeleted',
    });
  });

  test('can finish a deletion that failed halfway', async () => {
    const { firm, server, deleteAccount } = await setUp();
    server.mediaStore.removePrefix.mockRejectedValueOnce(new Error('Media server is unreachable'));
    await expect(deleteAccount(firm.owner)).rejects.toMatchObject(matchRefusal('incomplete'));
    expect(await accountExists(firm.owner.email)).toBe(true);

    await deleteAccount(firm.owner);

    expect(server.mediaStore.removePrefix).toHaveBeenCalledTimes(2);
    expect(await accountExists(firm.owner.email)).toBe(false);
  });
});

describe('a collaborator', () => {
  test('leaves neither name nor contact details in the company', async () => {
    const { collaborator, deleteAccount, readCompany } = await setUp();

    await deleteAccount(collaborator);

    expect(JSON.stringify(await readCompany())).not.toMatch(
      new RegExp(`Jamie|900118|${collaborator.email}`),
    );
  });

  test('leaves their time entries with the company', async () => {
    const { firm, server, collaborator, entry, deleteAccount } = await setUp();

    await deleteAccount(collaborator);

    expect(await server.readRecord(firm, 'timeEntries', entry.id)).toMatchObject({
      end: 61000,
      deleted: false,
    });
  });

  test('is also erased from a company that removed and then reinvited them', async () => {
    const { firm, server, collaborator, deleteAccount, readCompany } = await setUp();
    await server.call('removeMember', firm.owner, { memberId: collaborator.uid });
    await server.call('inviteCollaborator', firm.owner, { email: collaborator.email });

    await deleteAccount(collaborator);

    expect(JSON.stringify(await readCompany())).not.toMatch(
      new RegExp(`Jamie|${collaborator.email}`),
    );
  });
});

test('the user’s forum posts are deleted', async () => {
  const { firm, server, collaborator, deleteAccount } = await setUp();
  const reply = {
    threadId: firm.companyId,
    authorName: collaborator.name,
    body: 'Agreed',
    postedAt: 1,
  };
  const { id } = firm.add('forumPosts', reply, { author: collaborator });
  await firm.save();

  await deleteAccount(collaborator);

  expect(await server.read(`forumPosts/${id}`)).toBeUndefined();
});

test('a user who never joined a company can delete their account', async () => {
  const account = await createAccount();

  await createTeamServer().call('deleteAccount', account, {});

  expect(await accountExists(account.email)).toBe(false);
});

test('a sign-in older than ten minutes is refused', async () => {
  const claims = { auth_time: Date.now() / 1000 - 601 };

  const result = createTeamServer().call('deleteAccount', await createAccount(), {}, claims);

  await expect(result).rejects.toMatchObject(matchRefusal('staleSignIn'));
});
