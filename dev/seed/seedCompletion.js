import { Timestamp } from 'firebase/firestore';
import { createHandoverChecklistChanges } from '../../domain/handover';
import { getRelativeDate } from './createFirm';

const DAY_MS = 86400000;
const ITEM_TEXTS = ['Site cleaned', 'Walk-through with client', 'Certificates handed over'];

/** `authors` tick the first items, one each. */
function seedChecklist(firm, project, { authors, daysAgo }) {
  const [, ...items] = createHandoverChecklistChanges(project.id, ITEM_TEXTS).map(
    ({ collection, id, fields }) => firm.add(collection, { id, ...fields }),
  );
  authors.forEach((author, index) =>
    firm.setStatus(items[index], 'done', { author, changedAt: Date.now() - daysAgo * DAY_MS }),
  );
}

export function seedCompletion({ firm, crew, clients, projects }) {
  const { owner } = firm;
  const { shopLighting, gardenOffice } = projects;
  seedChecklist(firm, shopLighting, { authors: [crew[0], owner], daysAgo: 1 });
  seedChecklist(firm, gardenOffice, { authors: [crew[1], owner, owner], daysAgo: 52 });
  firm.add('feedback', {
    id: gardenOffice.id,
    projectId: gardenOffice.id,
    rating: 5,
    comment: 'Tidy, on time, and you can’t tell where the trench was.',
    reviewNotes: 'Trench took a day longer than quoted. Allow for tree roots next time.',
    signerName: 'Priya Marsh',
    signedDate: getRelativeDate(-52),
    storageKey: `companies/${firm.companyId}/projects/${gardenOffice.id}/${owner.uid}/sample-signature.png`,
    uploadState: 'uploaded',
  });
  firm.addProject(
    {
      title: 'Garage sockets',
      client: clients.okonkwo,
      address: '27 Cotham Vale, Bristol',
      deleted: true,
    },
    { serverFields: { deletedAt: Timestamp.fromMillis(Date.now() - 6 * DAY_MS) } },
  );
}
