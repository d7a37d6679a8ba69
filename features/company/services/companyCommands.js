import { createMediaKey } from '../../../domain/mediaKeys';
import { updateRecord } from '../../../domain/records/changes';
import { selectCompany } from '../../../domain/records/selectors';

const LOGO_MAX_SIZE = 600;

// Inside the user's media directory, which deleting the account erases.
const getSetupLogoPath = (uid) => `media/${uid}/setup-logo.png`;

/** Resolves to the URI of the resized logo, or null when the user cancels. */
export async function pickLogo({ services }) {
  const { images } = services.device;
  const [uri] = (await images.pickImages()).uris;
  // PNG keeps a transparent background.
  return uri
    ? (await images.resizeImage(uri, { maxSize: LOGO_MAX_SIZE, format: 'png' })).uri
    : null;
}

/** `logo` is as in LogoField; leave it out to keep the current one. */
export function updateCompany({ store, media }, { logo, ...fields }) {
  const state = store.getState();
  const mediaFiles = logo?.uri
    ? [{ key: createMediaKey(state, { extension: 'png' }), uri: logo.uri, mime: 'image/png' }]
    : [];
  const logoFields = logo === undefined ? {} : { logoKey: mediaFiles[0]?.key ?? logo?.key ?? null };
  const changes = [updateRecord('companies', selectCompany(state), { ...fields, ...logoFields })];
  return media.commitWithFiles({ label: 'Update company details', changes }, mediaFiles);
}

/**
 * A media key needs the company's id, so `logo` stays on disk for `applySetupLogo`. That survives a
 * lost response, or a restart before the company reaches this phone.
 */
export async function createCompany({ uid, services }, { logo, ...fields }) {
  const { backend, device } = services;
  if (logo) await device.files.importFile(logo.uri, getSetupLogoPath(uid));
  else await device.files.remove(getSetupLogoPath(uid));
  await backend.callFunction('createCompany', { ...fields, units: device.locale.units });
}

/** Gives the company the logo that `createCompany` stored, unless it already has one. */
export async function applySetupLogo(workspace) {
  const { files } = workspace.services.device;
  const path = getSetupLogoPath(workspace.uid);
  const uri = await files.getUri(path);
  if (!uri) return;
  if (!selectCompany(workspace.store.getState()).logoKey)
    await updateCompany(workspace, { logo: { uri } });
  await files.remove(path);
}
