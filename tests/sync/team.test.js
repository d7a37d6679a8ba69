import { createFirm } from '../../dev/seed/createFirm';
import { createAccount, readDocument } from '../../dev/seed/emulatorAdmin';
import { addInvite } from '../../dev/seed/seedTeam';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { selectMemberName } from '../../domain/members';
import { selectRecord, selectRecords } from '../../domain/records/selectors';
import { updateContact } from '../../features/directory/services/contactCommands';
import { selectContact } from '../../features/directory/services/contactSelectors';
import { acceptInvite } from '../../features/invitations/services/invitationCommands';
import { toggleAssignee } from '../../features/overview/services/overviewCommands';
import { renameUser, setUnits } from '../../features/settings/services/settingsCommands';
import { inviteCollaborator } from '../../features/team/services/teamCommands';
import {
  createEmulatorClient,
  openSyncedWorkspace,
  waitUntilSynced,
} from '../support/emulatorClient';
import { createEmailAddress } from '../support/mailInbox';
import { waitUntil } from '../support/waitUntil';

test('an assignment made offline survives the invite being accepted meanwhile', async () => {
  const firm = await createFirm();
  const invitee = await createAccount();
  const inviteId = addInvite(firm, invitee.email);
  const project = firm.addProject();
  await firm.save();
  const owner = await openSyncedWorkspace(firm.owner);
  owner.settings.setState({ isOffline: true });
  await toggleAssignee(owner, project, inviteId);
  await acceptInvite(await createEmulatorClient({ account: invitee }), { inviteId, name: 'Sam' });

  owner.settings.setState({ isOffline: false });
  await waitUntilSynced(owner);

  const saved = await readDocument(`companies/${firm.companyId}/projects/${project.id}`);
  expect(saved.assigneeIds).toEqual([invitee.uid]);
});

test('a client’s new phone number reaches the assignee’s copy on the project', async () => {
  const firm = await createFirm();
  const collaborator = await firm.addCollaborator();
  const project = firm.addProject({ assigneeIds: [collaborator.uid] });
  await firm.save();
  const owner = await openSyncedWorkspace(firm.owner);

  await updateContact(owner, selectContact(owner.store.getState(), project.clientId), {
    phone: '0117 496 0999',
  });
  await waitUntilSynced(owner);

  const { store } = await openSyncedWorkspace(collaborator);
  expect(selectRecord(store.getState(), 'projects', project.id).clientPhone).toBe('0117 496 0999');
});

test('inviting a team contact links them to the invite', async () => {
  const firm = await createFirm();
  const contact = firm.add('participants', {
    kind: 'team',
    name: 'Pete',
    email: createEmailAddress(),
  });
  await firm.save();
  const owner = await openSyncedWorkspace(firm.owner);

  const { inviteId } = await inviteCollaborator(owner, contact.email);
  await waitUntilSynced(owner);

  const saved = await readDocument(`companies/${firm.companyId}/participants/${contact.id}`);
  expect(saved.memberId).toBe(inviteId);
});

test('someone who joined by invite can change their settings, and the owner sees the name', async () => {
  const firm = await createFirm();
  const invitee = await createAccount();
  const inviteId = addInvite(firm, invitee.email);
  await firm.save();
  await acceptInvite(await createEmulatorClient({ account: invitee }), { inviteId, name: 'Sam' });
  const collaborator = await openSyncedWorkspace(invitee);

  await setUnits(collaborator, 'imperial');
  await renameUser(collaborator, 'Samantha Reed');
  await waitUntilSynced(collaborator);

  const { store } = await openSyncedWorkspace(firm.owner);
  await waitUntil(() => selectRecords(store.getState(), 'memberProfiles').length > 0);
  expect(selectMemberName(store.getState(), invitee.uid)).toBe('Samantha Reed');
  expect(await readDocument(`users/${invitee.uid}`)).toMatchObject({ units: 'imperial' });
});

describe('changing the password', () => {
  const newPassword = `${TEST_PASSWORD}-changed`;

  test('lets the user sign in with the new one', async () => {
    const account = await createAccount();
    const { backend } = (await createEmulatorClient({ account })).services;

    await backend.account.changePassword({ currentPassword: TEST_PASSWORD, newPassword });

    await expect(
      backend.auth.signIn({ email: account.email, password: newPassword }),
    ).resolves.toBeDefined();
  });

  test('requires the current one', async () => {
    const { backend } = (await createEmulatorClient({ account: await createAccount() })).services;

    const result = backend.account.changePassword({
      currentPassword: 'not the password',
      newPassword,
    });

    await expect(result).rejects.toThrow('That isn’t your current password.');
  });
});
