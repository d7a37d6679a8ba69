import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel } from 'firebase/firestore';
import { EMULATOR_PORTS } from '../../../dev/emulators';
import { PROJECT_ID } from '../../../dev/projectId';
import { createFirm } from '../../../dev/seed/createFirm';
import { COLLECTIONS, getDocumentPath } from '../../../domain/collections';
import { createRecordId } from '../../../domain/records/changes';
import { buildRecord } from '../../../domain/records/createPatch';

setLogLevel('silent');

export const ROLES = [
  'signedOut',
  'stranger',
  'otherOwner',
  'unassigned',
  'assigned',
  'removed',
  'owner',
];

/** Resolves to whether the rules allow `operation`. Any other failure rejects. */
export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

let lastTimestamp = Date.now();

/** The `updateDoc` data that sets `fields` and advances their field groups. */
export function buildUpdate(collection, fields) {
  lastTimestamp += 1;
  const groupTimes = Object.entries(COLLECTIONS[collection].fieldNamesByGroup)
    .filter(([, names]) => names.some((name) => name in fields))
    .map(([group]) => [`fieldGroupUpdatedAt.${group}`, Math.max(lastTimestamp, Date.now())]);
  return { ...fields, ...Object.fromEntries(groupTimes), serverUpdatedAt: serverTimestamp() };
}

/** A firm with one project, and a Firestore client for each of ROLES. Call `firm.save()` before use. */
export async function createRulesFirm({ plan } = {}) {
  const environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: '127.0.0.1', port: EMULATOR_PORTS.firestore },
  });
  const [firm, otherFirm] = await Promise.all([createFirm({ plan }), createFirm()]);
  await otherFirm.save();
  const accounts = {
    signedOut: { uid: 'nobody' },
    stranger: { uid: createRecordId() },
    otherOwner: otherFirm.owner,
    unassigned: await firm.addCollaborator(),
    assigned: await firm.addCollaborator(),
    removed: await firm.addCollaborator(),
    owner: firm.owner,
  };
  const { uid: removedId } = accounts.removed;
  firm.addDocument(`companies/${firm.companyId}/members/${removedId}`, {
    userId: removedId,
    role: 'collaborator',
    status: 'removed',
  });
  // The removed member is still listed, so only their status can deny them.
  const project = firm.addProject({ assigneeIds: [accounts.assigned.uid, removedId] });

  const createContext = (role) =>
    role === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(accounts[role].uid);
  const clients = Object.fromEntries(ROLES.map((role) => [role, createContext(role).firestore()]));
  const getPath = (collection, id) =>
    getDocumentPath(collection, { id, companyId: firm.companyId });

  return {
    firm,
    otherFirm,
    project,
    accounts,
    clients,
    getPath,
    getReference: (role, collection, id) => doc(clients[role], getPath(collection, id)),
    /** The `setDoc` data of a valid new record by `role`. */
    buildDocument(role, collection, fields) {
      const { id, ...data } = buildRecord(collection, fields, {
        uid: accounts[role].uid,
        now: Date.now(),
      });
      return { ...data, serverUpdatedAt: serverTimestamp() };
    },
    cleanup: () => environment.cleanup(),
  };
}
