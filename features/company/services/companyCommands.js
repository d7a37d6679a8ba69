import { createMediaKey } from '../../../domain/mediaKeys';
import { updateRecord } from '../../../domain/records/changes';
import { selectCompany } from '../../../domain/records/selectors';
import { waitForState } from '../../../utils/waitForState';

const LOGO_MAX_SIZE = 600;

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

export async function createCompany(workspace, { logo, ...fields }) {
  const { backend, device } = workspace.services;
  await backend.callFunction('createCompany', { ...fields, units: device.locale.units });
  await waitForState(workspace.store, selectCompany);
  if (logo) await updateCompany(workspace, { logo });
}
