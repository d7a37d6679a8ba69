import { createFirm } from '../../dev/seed/createFirm';
import { createAccount } from '../../dev/seed/emulatorAdmin';
import { addInvite } from '../../dev/seed/seedTeam';
import { createTeamServer, matchRefusal } from './support/createTeamServer';

async function setUp(existingAccount) {
  const firm = await createFirm();
  const invitee = existingAccount ?? (await createAccount());
  const inviteId = addInvite(firm, invitee.email);
  const project = firm.addProject({ assigneeIds: [inviteId] });
  const task = firm.add('tasks', {
    projectId: project.id,
    title: 'First fix',
    position: 1,
    assigneeId: inviteId,
  });
  const contact = firm.add('participants', { kind: 'team', name: 'Sam', memberId: inviteId });
  await firm.save();
  const server = createTeamServer();
  const accept = (account, claims) =>
    server.call('acceptInvite', account, { inviteId, name: 'Sam Reed', units: 'metric' }, claims);
  return { firm, server, invitee, inviteId, project, task, contact, accept };
}

test('accepting makes the user an active collaborator of the company', async () => {
  const { firm, server, invitee, inviteId, accept } = await setUp();

  await accept(invitee);

  expect(await server.read(`users/${invitee.uid}`)).toMatchObject({ companyId: firm.companyId });
  expect(await server.readRecord(firm, 'members', invitee.uid)).toMatchObject({
    name: 'Sam Reed',
    role: 'collaborator',
    status: 'active',
    inviteId,
  });
});

test('accepting replaces the invite id with the uid wherever it was assigned', async () => {
  const { firm, server, invitee, project, task, contact, accept } = await setUp();

  await accept(invitee);

  expect((await server.readRecord(firm, 'projects', project.id)).assigneeIds).toEqual([
    invitee.uid,
  ]);
  expect((await server.readRecord(firm, 'tasks', task.id)).assigneeId).toBe(invitee.uid);
  expect((await server.readRecord(firm, 'participants', contact.id)).memberId).toBe(invitee.uid);
});

test('accepting deletes the invite and its placeholder member', async () => {
  const { firm, server, invitee, inviteId, accept } = await setUp();

  await accept(invitee);

  expect(await server.read(`invites/${inviteId}`)).toBeUndefined();
  expect(await server.readRecord(firm, 'members', inviteId)).toBeUndefined();
});

test('accepting again after a lost response succeeds', async () => {
  const { firm, invitee, accept } = await setUp();
  await accept(invitee);

  await expect(accept(invitee)).resolves.toEqual({ companyId: firm.companyId });
});

test('an unverified address cannot accept', async () => {
  const { invitee, accept } = await setUp();

  await expect(accept(invitee, { email_verified: false })).rejects.toMatchObject(
    matchRefusal('unverifiedEmail'),
  );
});

test('another verified address cannot accept', async () => {
  const { accept } = await setUp();

  await expect(accept(await createAccount())).rejects.toMatchObject(matchRefusal('inviteNotFound'));
});

test('someone who already belongs to a company is told what to do', async () => {
  const otherFirm = await createFirm();
  await otherFirm.save();
  const { accept } = await setUp(otherFirm.owner);

  await expect(accept(otherFirm.owner)).rejects.toMatchObject({
    details: { reason: 'alreadyInCompany', userMessage: expect.stringContaining('Settings') },
  });
});

test('a lookup tells an unverified address only whether an invite is waiting', async () => {
  const { server, invitee } = await setUp();
  const lookUp = (account) =>
    server.call('acceptInvite', account, { mode: 'lookup' }, { email_verified: false });

  expect(await lookUp(invitee)).toEqual({ hasInvite: true });
  expect(await lookUp(await createAccount())).toEqual({ hasInvite: false });
});
