const OWNER = ['owner'];
const PROJECT_TEAM = ['assigned', 'owner'];
const ACTIVE_MEMBERS = ['unassigned', 'assigned', 'owner'];

// Who may read and create, and who wrote the stored document. Only that author may update it.
const PRIVATE = { readers: OWNER, creators: OWNER, author: 'owner' };
const SHARED_BY_OWNER = { readers: PROJECT_TEAM, creators: OWNER, author: 'owner' };
const CONTRIBUTED = { readers: PROJECT_TEAM, creators: PROJECT_TEAM, author: 'assigned' };

const LINE = { kind: 'service', description: 'First fix', unitPrice: 45 };

/** For each company collection: its access, valid `fields`, and a valid `edit`. */
export const COLLECTION_FIXTURES = {
  participants: { ...PRIVATE, fields: { kind: 'client', name: 'Ada' }, edit: { name: 'Ada L' } },
  priceBookItems: { ...PRIVATE, fields: LINE, edit: { description: 'Second fix' } },
  quotes: {
    ...PRIVATE,
    fields: { number: 'Q-0001', currency: 'GBP', taxRatePct: 20, validUntil: '2027-02-10' },
    edit: { notes: 'Includes parking' },
  },
  quoteLines: {
    ...PRIVATE,
    fields: { ...LINE, quoteId: 'quote', qty: 1, position: 1 },
    edit: { description: 'Second fix' },
  },
  quoteNumbers: { ...PRIVATE, fields: { quoteId: 'quote' }, edit: {} },
  feedback: { ...PRIVATE, fields: {}, edit: { reviewNotes: 'Underpriced' } },
  projects: {
    ...SHARED_BY_OWNER,
    fields: {
      title: 'Job',
      lat: 1,
      lng: 2,
      clientId: 'client',
      clientName: 'Ada',
      startDate: '2027-01-04',
      stage: 'closed',
    },
    edit: { title: 'Renamed' },
  },
  tasks: {
    ...SHARED_BY_OWNER,
    fields: { title: 'Chase walls', position: 1 },
    edit: { title: 'Fill walls' },
  },
  checklists: {
    ...SHARED_BY_OWNER,
    fields: { kind: 'general', title: 'Safety' },
    edit: { title: 'Tests' },
  },
  checklistItems: {
    ...SHARED_BY_OWNER,
    fields: { checklistId: 'list', text: 'Isolate', position: 1 },
    edit: { text: 'Lock off' },
  },
  files: {
    ...SHARED_BY_OWNER,
    fields: { storageKey: 'key', mime: 'application/pdf', size: 1, name: 'Plan' },
    edit: { name: 'Old plan' },
  },
  materialItems: { ...SHARED_BY_OWNER, fields: { name: 'Cable', qty: 50 }, edit: { name: 'Flex' } },
  permits: { ...SHARED_BY_OWNER, fields: { type: 'Skip licence' }, edit: { reference: 'SK-1' } },
  resources: {
    ...SHARED_BY_OWNER,
    fields: { name: 'Tower', kind: 'equipment', from: '2027-01-04', to: '2027-01-05' },
    edit: { name: 'Van' },
  },
  floorplans: {
    ...SHARED_BY_OWNER,
    fields: { storageKey: 'key', width: 4, height: 3, name: 'Ground' },
    edit: { name: 'First' },
  },
  floorplanPins: {
    ...SHARED_BY_OWNER,
    fields: { floorplanId: 'plan', number: 1, x: 0.5, y: 0.5 },
    edit: { note: 'Socket' },
  },
  photos: {
    ...CONTRIBUTED,
    fields: { storageKey: 'key', thumbnailKey: 'key', takenAt: 1 },
    edit: { caption: 'Before' },
  },
  events: {
    ...CONTRIBUTED,
    fields: { title: 'Visit', start: 1, end: 2, allDay: false },
    edit: { title: 'Survey' },
  },
  statusUpdates: {
    ...CONTRIBUTED,
    fields: { recordId: 'task', status: 'doing', changedAt: 1 },
    edit: { status: 'done' },
  },
  timeEntries: {
    ...CONTRIBUTED,
    creators: ACTIVE_MEMBERS,
    fields: { start: 1, end: 2 },
    edit: { note: 'Second fix' },
  },
};
