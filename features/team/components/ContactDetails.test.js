import { screen } from '@testing-library/react-native';
import { selectRecords } from '../../../domain/records/selectors';
import { ownerRoutes } from '../../../navigation/routes/teamRoutes';
import { COLLABORATOR_ID } from '../../../tests/support/createLocalWorkspace';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { fillField, pressControl } from '../../../tests/support/userActions';
import { UserError } from '../../../utils/UserError';
import DirectorySection from '../../directory/components/DirectorySection';
import CollaboratorsSection from './CollaboratorsSection';

const INVITED_MEMBER = {
  id: 'invite-1',
  email: 'sam@example.com',
  role: 'collaborator',
  status: 'invited',
  invitedAt: 0,
  hasDeliveryFailed: true,
};

async function renderSection(Section, { plan } = {}) {
  const callFunction = jest.fn(async () => ({ inviteId: INVITED_MEMBER.id, isDelivered: true }));
  const workspace = await createComponentWorkspace({ plan, backend: { callFunction } });
  await workspace.receive('participants', {
    kind: 'client',
    name: 'Adaeze Okonkwo',
    phone: '07700 900412',
  });
  await workspace.receiveRecords('members', [INVITED_MEMBER]);
  await renderWithWorkspace(<Section />, workspace, ownerRoutes);
  return { workspace, callFunction };
}

describe('a client', () => {
  test.each([
    ['Call', 'tel:07700900412'],
    ['Text', 'sms:07700900412'],
  ])('%s opens %s', async (label, url) => {
    const { workspace } = await renderSection(DirectorySection);

    await pressControl(/Adaeze Okonkwo/);
    await pressControl(label);

    expect(workspace.services.device.links.openUrl).toHaveBeenCalledWith(url);
  });

  test('with no projects can be deleted and brought back', async () => {
    await renderSection(DirectorySection);
    await pressControl(/Adaeze Okonkwo/);
    await pressControl('Edit');

    await pressControl('Delete');
    expect(screen.queryByText('Adaeze Okonkwo')).toBeNull();
    await pressControl('Undo');

    expect(await screen.findByText('Adaeze Okonkwo')).toBeOnTheScreen();
  });

  test('who looks like an existing one is flagged, and can still be saved', async () => {
    const { workspace } = await renderSection(DirectorySection);
    await pressControl('Add a contact');

    await fillField('Name', 'okonkwo, adaeze');
    expect(screen.getByText(/Adaeze Okonkwo is already in your directory/)).toBeOnTheScreen();
    await pressControl('Save');

    expect(selectRecords(workspace.store.getState(), 'participants')).toHaveLength(2);
  });
});

describe('a collaborator', () => {
  test('past the free limit opens the upgrade sheet in place of the invite form', async () => {
    await renderSection(CollaboratorsSection, { plan: 'free' });

    await pressControl('Invite');

    expect(await screen.findByText('Upgrade to Pro')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Their email')).toBeNull();
  });

  test('can be invited straight after upgrading', async () => {
    await renderSection(CollaboratorsSection, { plan: 'free' });
    await pressControl('Invite');

    await pressControl('Subscribe to Pro');

    expect(await screen.findByLabelText('Their email')).toBeOnTheScreen();
  });

  test('whose invite was not delivered can be sent it again', async () => {
    const { callFunction } = await renderSection(CollaboratorsSection);

    await pressControl(/Not sent/);
    await pressControl('Resend invite');

    await screen.findByText('Invite sent again');
    expect(callFunction).toHaveBeenCalledWith('inviteCollaborator', { email: 'sam@example.com' });
  });

  test('is removed after a confirmation', async () => {
    const { callFunction } = await renderSection(CollaboratorsSection);
    await pressControl(/Jamie Moss/);

    await pressControl('Remove from team');
    expect(callFunction).not.toHaveBeenCalled();
    await pressControl('Remove from team');

    await screen.findByText('Removed Jamie Moss');
    expect(callFunction).toHaveBeenCalledWith('removeMember', { memberId: COLLABORATOR_ID });
  });

  test('keeps the typed address when the invite is refused', async () => {
    const { callFunction } = await renderSection(CollaboratorsSection);
    callFunction.mockRejectedValue(new UserError('Try again tomorrow.'));
    await pressControl('Invite');

    await fillField('Their email', 'jo@example.com');
    await pressControl('Send invite');

    expect(await screen.findByText('Try again tomorrow.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Their email')).toHaveDisplayValue('jo@example.com');
  });
});
