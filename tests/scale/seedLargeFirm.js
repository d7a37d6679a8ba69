import { Timestamp } from 'firebase/firestore';
import { createFirm } from '../../dev/seed/createFirm';
import { getDocumentPath } from '../../domain/collections';
import { generateLargeFirm } from '../benchmarks/support/largeFirm';
import { COLLABORATOR_ID, OWNER_ID } from '../support/createLocalWorkspace';

/** Writes `generateLargeFirm()` to the emulators. Its user ids are fixed, so call it once a run. */
export async function seedLargeFirm() {
  const firm = await createFirm({ owner: { uid: OWNER_ID } });
  await firm.addCollaborator({ uid: COLLABORATOR_ID });
  const recordsByCollection = generateLargeFirm();
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    for (const record of records) {
      const path = getDocumentPath(collection, { id: record.id, companyId: firm.companyId });
      const serverUpdatedAt = Timestamp.fromMillis(record.serverUpdatedAt);
      firm.addDocument(path, { ...record, serverUpdatedAt });
    }
  }
  await firm.save();
  return { firm, projects: recordsByCollection.projects };
}
