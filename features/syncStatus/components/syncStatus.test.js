import { act, screen, waitFor } from '@testing-library/react-native';
import { SessionContext } from '../../../hooks/useSession';
import { syncRoutes } from '../../../navigation/routes/syncRoutes';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { commitPhoto, commitProject, commitTask } from '../../../tests/support/sampleCommands';
import { pressControl } from '../../../tests/support/userActions';
import SignOutButton from './SignOutButton';
import SyncAlerts from './SyncAlerts';

let workspace;
let projectId;

const getOutbox = () => workspace.store.getState().outbox;
const failFirstEntry = (failure = 'refused') =>
  workspace.store.setEntryFailure(getOutbox()[0], failure);
const renderSyncStatus = () => renderWithWorkspace(<syncRoutes.SyncStatus />, workspace);

beforeEach(async () => {
  workspace = await createComponentWorkspace();
  projectId = (await workspace.receiveProject()).id;
});

describe('Sync status', () => {
  test('lists a waiting change in the user’s words', async () => {
    await commitTask(workspace, projectId);

    await renderSyncStatus();

    expect(screen.getByText('Add task “Chase walls”')).toBeOnTheScreen();
  });

  test('Retry queues a failed change again', async () => {
    await commitTask(workspace, projectId);
    await failFirstEntry();
    await renderSyncStatus();

    await pressControl(/Add task/);
    await pressControl('Retry');

    expect(getOutbox()[0].failure).toBeNull();
  });

  test('upgrading retries a project that was over the limit', async () => {
    workspace = await createComponentWorkspace({
      plan: 'free',
      backend: { callFunction: async () => undefined },
    });
    await commitProject(workspace);
    await failFirstEntry('planLimit');
    await renderSyncStatus();

    await pressControl(/Add project/);
    await pressControl('See Pro');
    await pressControl('Subscribe to Pro');

    await waitFor(() => expect(getOutbox()[0].failure).toBeNull());
  });

  test('Discard names the dependent changes before it removes them', async () => {
    await commitTask(workspace, (await commitProject(workspace)).id);
    await failFirstEntry('planLimit');
    await renderSyncStatus();

    await pressControl(/Add project/);
    await pressControl('Discard');
    expect(screen.getByText(/go with it[^]*Add task “Chase walls”/)).toBeOnTheScreen();

    await pressControl('Discard');
    expect(getOutbox()).toEqual([]);
  });

  test('a photo that cannot be sent can be shared', async () => {
    await commitPhoto(workspace, projectId);
    await failFirstEntry();
    await renderSyncStatus();

    await pressControl(/Add photo/);
    await pressControl(/Share photo/);

    expect(workspace.services.device.sharing.shareFile).toHaveBeenCalledWith(expect.any(String), {
      mime: 'image/jpeg',
      title: 'Photo.jpg',
    });
  });

  test('an unreadable change offers no Retry', async () => {
    await commitTask(workspace, projectId);
    await failFirstEntry('unreadable');
    await renderSyncStatus();

    await pressControl(/Couldn’t be read/);

    expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
  });

  test('says what to do when storage is full', async () => {
    workspace.sync.status.setState({ isStorageFull: true });

    await renderSyncStatus();

    expect(screen.getByText(/Delete some photos, videos or apps/)).toBeOnTheScreen();
  });

  test('says that media stay on the phone when there is no MediaStore', async () => {
    workspace.services.mediaStore = null;

    await renderSyncStatus();

    expect(screen.getByText(/Photos and files stay on this phone/)).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  const session = { signOut: jest.fn() };

  async function pressSignOut() {
    session.signOut.mockClear();
    const element = (
      <SessionContext value={session}>
        <SignOutButton />
      </SessionContext>
    );
    await renderWithWorkspace(element, workspace);
    await pressControl('Sign out');
  }

  test('does not ask when everything is synced', async () => {
    await pressSignOut();

    expect(session.signOut).toHaveBeenCalled();
  });

  test('warns first when there is unsynced work', async () => {
    await commitTask(workspace, projectId);

    await pressSignOut();

    expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
    expect(session.signOut).not.toHaveBeenCalled();
  });
});

test('a refusal shows a toast that leads to Sync status', async () => {
  await commitTask(workspace, projectId);
  await renderWithWorkspace(<SyncAlerts />, workspace, syncRoutes);

  await act(() => failFirstEntry());
  await pressControl('Review');

  expect(await screen.findByText('The change was refused')).toBeOnTheScreen();
});
