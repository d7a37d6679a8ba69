import { selectCompany } from '../../../domain/records/selectors';
import { COLLABORATOR_ID, createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { relaunchWorkspace } from '../../../tests/support/relaunchWorkspace';
import { applySetupLogo, createCompany, updateCompany } from './companyCommands';

async function addLogo(workspace) {
  const uri = await workspace.services.device.files.writeTemporaryFile('logo.png', 'logo bytes');
  await updateCompany(workspace, { logo: { uri } });
  return selectCompany(workspace.store.getState()).logoKey;
}

test('a picked logo is queued for upload', async () => {
  const workspace = await createLocalWorkspace();
  const logoKey = await addLogo(workspace);
  expect(workspace.media.uploads.getState().jobs[logoKey]).toMatchObject({ state: 'pending' });
});

test('editing other details keeps the logo', async () => {
  const workspace = await createLocalWorkspace();
  const logoKey = await addLogo(workspace);
  await updateCompany(workspace, { name: 'Ashby & Moss' });
  expect(selectCompany(workspace.store.getState())).toMatchObject({
    name: 'Ashby & Moss',
    logoKey,
  });
});

test('a collaborator cannot edit the company', async () => {
  const workspace = await createLocalWorkspace({ uid: COLLABORATOR_ID });
  await expect(updateCompany(workspace, { name: 'Mine' })).rejects.toThrow(
    'Only the person who added this',
  );
});

describe('the logo picked in Company setup', () => {
  const getLogoKey = ({ store }) => selectCompany(store.getState()).logoKey;

  async function createCompanyWithLostResponse() {
    const callFunction = jest.fn().mockRejectedValueOnce(new Error('functions/deadline-exceeded'));
    const workspace = await createLocalWorkspace({ backend: { callFunction } });
    const uri = await workspace.services.device.files.writeTemporaryFile('logo.png', 'logo bytes');
    await Promise.allSettled([createCompany(workspace, { logo: { uri } })]);
    // The system may clear the cache directory at any time.
    workspace.services.device.files.contents.delete(uri);
    return workspace;
  }

  test('survives a lost response and a restart', async () => {
    const workspace = await relaunchWorkspace(await createCompanyWithLostResponse());

    await applySetupLogo(workspace);

    const uri = await workspace.media.getUri(getLogoKey(workspace));
    expect(workspace.services.device.files.contents.get(uri).toString()).toBe('logo bytes');
  });

  test('is dropped by a retry without it', async () => {
    const workspace = await createCompanyWithLostResponse();

    await createCompany(workspace, { logo: null });
    await applySetupLogo(workspace);

    expect(getLogoKey(workspace)).toBeNull();
  });

  test('does not come back after being removed', async () => {
    const workspace = await createCompanyWithLostResponse();
    await applySetupLogo(workspace);

    await updateCompany(workspace, { logo: null });
    await applySetupLogo(workspace);

    expect(getLogoKey(workspace)).toBeNull();
  });

  test('is erased with the user’s media', async () => {
    const workspace = await createCompanyWithLostResponse();

    await workspace.media.removeAllFiles();

    expect(workspace.services.device.files.contents.size).toBe(0);
  });
});
