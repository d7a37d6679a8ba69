import { createFirm } from '../../dev/seed/createFirm';
import { addInvite } from '../../dev/seed/seedTeam';
import { createEmailAddress } from '../support/mailInbox';
import { createTeamServer, matchRefusal } from './support/createTeamServer';

async function setUp() {
  const firm = await createFirm();
  const collaborator = await firm.addCollaborator();
  const inviteId = addInvite(firm, createEmailAddress());
  const project = firm.addProject({ assigneeIds: [collaborator.uid, inviteId] });
  const timer = firm.add(
    'timeEntries',
    { projectId: project.id, start: Date.now() - 60000 },
    { author: collaborator },
  );
  await firm.save();
  const server = createTeamServer();
  const remove = (memberId, account = firm.owner) =>
    server.call('removeMember', account, { memberId });
  return { firm, server, collaborator, inviteId, project, timer, remove };
}

test('a removed collaborator is detached from the company and keeps their name in it', async () => {
  const { firm, server, collaborator, remove } = await setUp();

  await remove(collaborator.uid);

  expect(await server.read(`users/${collaborator.uid}`)).toMatchObject({
    companyId: null,
    departureReason: 'removed',
  });
  expect(await server.readRecord(firm, 'members', collaborator.uid)).toMatchObject({
    status: 'removed',
    name: 'Jamie Moss',
  });
});

test('removal stops the running timer and keeps the entry', async () => {
  const { firm, server, collaborator, timer, remove } = await setUp();

  await remove(collaborator.uid);

  const entry = await server.readRecord(firm, 'timeEntries', timer.id);
  expect(entry).toMatchObject({ ownerId: collaborator.uid, deleted: false });
  expect(entry.end).toBeGreaterThan(timer.start);
});

test('removal unassigns the collaborator, so a later invite does not restore their projects', async () => {
  const { firm, server, collaborator, inviteId, project, remove } = await setUp();

  await remove(collaborator.uid);

  expect((await server.readRecord(firm, 'projects', project.id)).assigneeIds).toEqual([inviteId]);
});

test('cancelling an invite leaves no trace of it', async () => {
  const { firm, server, collaborator, inviteId, project, remove } = await setUp();

  await remove(inviteId);

  expect(await server.read(`invites/${inviteId}`)).toBeUndefined();
  expect(await server.readRecord(firm, 'members', inviteId)).toBeUndefined();
  expect((await server.readRecord(firm, 'projects', project.id)).assigneeIds).toEqual([
    collaborator.uid,
  ]);
});

test('a collaborator can leave', async () => {
  const { server, collaborator, remove } = await setUp();

  await remove(collaborator.uid, collaborator);

  expect(await server.read(`users/${collaborator.uid}`)).toMatchObject({
    companyId: null,
    departureReason: 'left',
  });
});

test('a collaborator cannot remove anyone else', async () => {
  const { collaborator, inviteId, remove } = await setUp();

  await expect(remove(inviteId, collaborator)).rejects.toMatchObject(matchRefusal('notOwner'));
});

test('the owner cannot leave', async () => {
  const { firm, remove } = await setUp();

  await expect(remove(firm.owner.uid)).rejects.toMatchObject(matchRefusal('ownerRemoval'));
});

test('the owner of another company cannot remove the collaborator', async () => {
  const { collaborator, remove } = await setUp();
  const otherFirm = await createFirm();
  await otherFirm.save();

  await expect(remove(collaborator.uid, otherFirm.owner)).rejects.toMatchObject(
    matchRefusal('memberNotFound'),
  );
});
