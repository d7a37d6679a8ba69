import { createDevServices } from '../../dev/createDevServices';
import { createDevSettings } from '../../dev/devSettings';
import { createRecordId } from '../../domain/records/changes';
import { buildRecord } from '../../domain/records/createPatch';
import { openWorkspace } from '../../services/session/openWorkspace';
import { applySnapshot } from '../../services/sync/applySnapshot';
import { registerCleanup } from './cleanup';
import { createMemoryStorage } from './createMemoryStorage';
import { createHeadlessDevice } from './device/createHeadlessDevice';

export const COMPANY_ID = 'company-1';
export const OWNER_ID = 'owner-1';
export const COLLABORATOR_ID = 'collaborator-1';

const COMPANY = {
  id: COMPANY_ID,
  name: 'Ashby Electrical',
  trades: ['electrical'],
  country: 'GB',
  currency: 'GBP',
  taxRatePct: 20,
};
const PROJECT = {
  title: 'Kitchen rewire',
  address: '14 Elm Road, Bristol',
  lat: 51.4672,
  lng: -2.5931,
  clientId: 'client-1',
  clientName: 'Elm Road Lettings',
  startDate: '2027-01-04',
};
const MEMBERS = [
  {
    id: OWNER_ID,
    userId: OWNER_ID,
    name: 'Robin Ashby',
    email: 'robin@example.com',
    role: 'owner',
    status: 'active',
    inviteId: null,
  },
  {
    id: COLLABORATOR_ID,
    userId: COLLABORATOR_ID,
    name: 'Jamie Moss',
    email: 'jamie@example.com',
    role: 'collaborator',
    status: 'active',
    inviteId: null,
  },
];

/** A complete record as the server would deliver it. */
export function buildServerRecord(collection, fields, { authorId = OWNER_ID, serverFields } = {}) {
  const now = Date.now();
  return {
    ...buildRecord(collection, { id: createRecordId(), ...fields }, { uid: authorId, now }),
    serverUpdatedAt: now,
    ...serverFields,
  };
}

/**
 * A real workspace that never syncs, for tests and benchmarks without the emulators.
 * `receive(collection, fields, options)` and `receiveProject(fields)` deliver a server record.
 */
export async function createLocalWorkspace({
  uid = OWNER_ID,
  plan = 'pro',
  company,
  backend = {},
  device = createHeadlessDevice(),
  asyncStorage = createMemoryStorage(),
} = {}) {
  const settings = createDevSettings();
  const services = createDevServices({
    backend,
    asyncStorage,
    device,
    settings,
    getSampleUrl: () => null,
  });
  const workspace = await openWorkspace(services, uid);
  registerCleanup(workspace.close);

  const receiveRecords = (collection, records) =>
    applySnapshot(workspace.store, { collection, records });
  async function receive(collection, fields, options) {
    const record = buildServerRecord(collection, fields, options);
    await receiveRecords(collection, [record]);
    return record;
  }

  const { name } = MEMBERS.find((member) => member.id === uid);
  await receive(
    'users',
    { id: uid, name },
    { authorId: uid, serverFields: { companyId: COMPANY_ID } },
  );
  await receive(
    'companies',
    { ...COMPANY, ...company },
    { serverFields: { plan, planExpiresAt: null } },
  );
  await receiveRecords('members', MEMBERS);

  const receiveProject = (fields, options) =>
    receive('projects', { ...PROJECT, ...fields }, options);
  return { ...workspace, settings, receive, receiveRecords, receiveProject };
}
