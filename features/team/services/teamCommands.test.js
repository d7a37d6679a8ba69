import { selectRecord } from '../../../domain/records/selectors';
import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { inviteCollaborator } from './teamCommands';

test('a team contact invited at a new address is linked to the invite', async () => {
  const callFunction = async () => ({ inviteId: 'invite-1', isDelivered: true });
  const workspace = await createLocalWorkspace({ backend: { callFunction } });
  const { id } = await workspace.receive('participants', { kind: 'team', name: 'Pete' });

  await inviteCollaborator(workspace, 'pete@example.com', { participantId: id });

  expect(selectRecord(workspace.store.getState(), 'participants', id)).toMatchObject({
    memberId: 'invite-1',
    email: 'pete@example.com',
  });
});
