import { serverTimestamp } from 'firebase/firestore';
import { getDocumentPath } from '../../domain/collections';
import { createRecordId } from '../../domain/records/changes';
import { buildRecord } from '../../domain/records/createPatch';
import { isProjectActive } from '../../domain/stages';
import { addDaysToDate, getCurrentDate } from '../../utils/dates';
import { createAccount, writeDocuments } from './emulatorAdmin';

const DEFAULT_COMPANY = {
  name: 'Ashby Electrical',
  trades: ['electrical'],
  country: 'GB',
  currency: 'GBP',
  taxRatePct: 20,
};
const DEFAULT_PROJECT = {
  title: 'Kitchen rewire',
  address: '14 Elm Road, Bristol',
  lat: 51.4672,
  lng: -2.5931,
};

/** The date `dayCount` days from today. */
export const getRelativeDate = (dayCount) => addDaysToDate(getCurrentDate(), dayCount);

/**
 * Builds a company for the emulators. Nothing reaches Firestore until `save()`, which writes what
 * was added since the last call. `owner` and `company` override the defaults.
 */
export async function createFirm({
  owner: ownerFields,
  company: companyFields,
  plan = 'pro',
} = {}) {
  const companyId = createRecordId();
  const owner = await createAccount({ name: 'Robin Ashby', ...ownerFields });
  const activeProjectIds = [];
  let documents = [];
  // Distinct creation times keep the sample records in a stable order.
  let creationTime = Date.now() - 30 * 86400000;

  function addDocument(path, { id, ...data }) {
    documents.push([path, { serverUpdatedAt: serverTimestamp(), ...data }]);
  }

  /** Adds a validated record written by `author`. `serverFields` are stored without validation. */
  function add(
    collection,
    { id = createRecordId(), ...fields },
    { author = owner, serverFields } = {},
  ) {
    creationTime += 1000;
    const record = {
      ...buildRecord(collection, { id, ...fields }, { uid: author.uid, now: creationTime }),
      ...serverFields,
    };
    addDocument(getDocumentPath(collection, { id, companyId, uid: author.uid }), record);
    return record;
  }

  function addMember({ uid, name, email }, role) {
    add('users', { id: uid, name }, { author: { uid }, serverFields: { companyId } });
    addDocument(`companies/${companyId}/members/${uid}`, {
      userId: uid,
      name,
      email,
      role,
      status: 'active',
      inviteId: null,
    });
  }

  async function addCollaborator(accountFields) {
    const account = await createAccount({ name: 'Jamie Moss', ...accountFields });
    addMember(account, 'collaborator');
    return account;
  }

  /** `client` is a participant record; without one, a client is added too. */
  function addProject(
    { client = add('participants', { kind: 'client', name: 'Elm Road Lettings' }), ...fields } = {},
    options,
  ) {
    const clientFields = {
      clientId: client.id,
      clientName: client.name,
      clientPhone: client.phone,
      clientEmail: client.email,
    };
    const project = add(
      'projects',
      { ...DEFAULT_PROJECT, startDate: getCurrentDate(), ...clientFields, ...fields },
      options,
    );
    if (isProjectActive(project)) activeProjectIds.push(project.id);
    return project;
  }

  /** Sets the status of a task or checklist item. */
  function setStatus(record, status, { author = owner, changedAt = Date.now() } = {}) {
    const fields = {
      projectId: record.projectId,
      recordId: record.id,
      status,
      changedAt,
      startedAt: status === 'doing' ? changedAt : null,
    };
    return add('statusUpdates', { id: `${record.id}_${author.uid}`, ...fields }, { author });
  }

  const company = buildRecord(
    'companies',
    { id: companyId, ...DEFAULT_COMPANY, ...companyFields },
    { uid: owner.uid, now: creationTime },
  );

  async function save() {
    addDocument(`companies/${companyId}`, {
      ...company,
      plan,
      planExpiresAt: null,
      activeProjectIds,
    });
    await writeDocuments(documents);
    documents = [];
  }

  addMember(owner, 'owner');
  return {
    companyId,
    company,
    owner,
    add,
    addDocument,
    addCollaborator,
    addProject,
    setStatus,
    save,
  };
}
