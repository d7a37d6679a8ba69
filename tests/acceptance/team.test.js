import { screen, waitFor } from '@testing-library/react-native';
import { createFirm } from '../../dev/seed/createFirm';
import { accountExists, readDocument } from '../../dev/seed/emulatorAdmin';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { removeMember } from '../../features/team/services/teamCommands';
import { createEmulatorClient } from '../support/emulatorClient';
import { createEmailAddress, listMail, openVerificationLink } from '../support/mailInbox';
import { renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function openFullFreePlan() {
  const firm = await createFirm({ plan: 'free' });
  for (const title of ['Kitchen rewire', 'Loft conversion', 'Shop lighting'])
    firm.addProject({ title });
  await firm.save();
  await renderApp({ account: firm.owner });
  await waitFor(() => expect(screen.getAllByTestId('map-pin').length).toBeGreaterThan(0));
  return firm;
}

test('check 6: on the free plan with 3 active projects, + opens the upgrade sheet and creates nothing', async () => {
  const firm = await openFullFreePlan();

  await pressControl('New project');

  expect(await screen.findByText('Upgrade to Pro')).toBeOnTheScreen();
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Job title')).toBeNull();
  expect((await readDocument(`companies/${firm.companyId}`)).activeProjectIds).toHaveLength(3);
});

test('buying Pro in the upgrade sheet goes on to the new project', async () => {
  await openFullFreePlan();
  await pressControl('New project');

  await pressControl('Subscribe to Pro');

  expect(await screen.findByLabelText('Job title')).toBeOnTheScreen();
});

test('check 10: a collaborator invited and assigned to 1 of 2 projects sees exactly 1 pin', async () => {
  const firm = await createFirm({ plan: 'free' });
  const assignedProject = firm.addProject({ title: 'Kitchen rewire' });
  firm.addProject({ title: 'Loft conversion', lat: 51.48, lng: -2.62 });
  await firm.save();
  const email = createEmailAddress();

  await renderApp({ account: firm.owner });
  await pressControl('Team', 'tab');
  await pressControl('Invite');
  await fillField('Their email', ` ${email.toUpperCase()} `);
  await pressControl('Send invite');
  await pressControl(/Invited today/);
  await screen.findByText('Their map stays empty until you assign a project.');
  await pressControl('Assign projects');
  await pressControl(/Kitchen rewire/, 'checkbox');
  const projectPath = `companies/${firm.companyId}/projects/${assignedProject.id}`;
  await waitUntil(async () => (await readDocument(projectPath)).assigneeIds.length === 1);
  screen.unmount();

  const [mail] = await listMail(email);
  const [, invitedAddress] = mail.text.match(/with this address: (\S+)/);
  await renderApp();
  await pressControl('Create an account');
  await fillField('Your name', 'Sam Reed');
  await fillField('Email', invitedAddress);
  await fillField('Password', TEST_PASSWORD);
  await pressControl('Create account');
  await screen.findByText(/Link sent/);
  await openVerificationLink(invitedAddress);
  await pressControl('I’ve confirmed it');
  await pressControl('Accept invitation');

  const pins = await screen.findAllByTestId('map-pin');
  expect(pins.map((pin) => pin.props.marker.id)).toEqual([assignedProject.id]);
  expect(screen.queryByRole('tab', { name: 'Team' })).toBeNull();
});

test('a removed collaborator is told, and shown the work that could not be sent', async () => {
  const firm = await createFirm();
  const collaborator = await firm.addCollaborator();
  firm.addProject({ assigneeIds: [collaborator.uid] });
  await firm.save();
  const { settings } = await renderApp({ account: collaborator });
  await screen.findByTestId('map-pin');
  settings.setState({ isOffline: true });
  await pressControl('Settings');
  await pressControl(/Jamie Moss/);
  await fillField('Your name', 'Jamie Reid');
  await pressControl('Save');

  await removeMember(await createEmulatorClient({ account: firm.owner }), collaborator.uid);
  settings.setState({ isOffline: false });

  expect(await screen.findByText('You’re off the team')).toBeOnTheScreen();
  await pressControl('Review');
  expect(await screen.findByText('Change your name')).toBeOnTheScreen();
});

test('deleting the account removes the login and wipes the phone', async () => {
  const firm = await createFirm();
  firm.addProject();
  await firm.save();
  const { services } = await renderApp({ account: firm.owner });
  await screen.findByTestId('map-pin');

  await pressControl('Settings');
  await pressControl('Delete account');
  await fillField('Your password', TEST_PASSWORD);
  await pressControl('Delete for good');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect([...services.asyncStorage.values.keys()]).toEqual([]));
  expect(await accountExists(firm.owner.email)).toBe(false);
});
