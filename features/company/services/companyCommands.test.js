import { selectCompany } from '../../../domain/records/selectors';
import { COLLABORATOR_ID, createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { updateCompany } from './companyCommands';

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
