import { parseDateString } from '../../utils/dates';
import { getRelativeDate } from './createFirm';

// Each `day` counts from today, and each `image` is a file in dev/public/samples/.
const PHOTOS = {
  kitchenRewire: [
    { image: 'old-fuse-box', day: -9, by: 'owner', caption: 'Old fuse box before removal' },
    { image: 'kitchen', day: -9, by: 'owner', caption: 'Kitchen before work' },
    { image: 'floor-joists', day: -9, by: 'dana', caption: 'Existing cable runs' },
    { image: 'kitchen', day: -3, by: 'dana' },
    { image: 'wall-chases', day: -3, by: 'jamie', caption: 'Cable runs behind the worktop' },
    { image: 'back-box', day: -3, by: 'jamie', caption: 'Cooker point' },
    { image: 'floor-joists', day: -3, by: 'dana' },
    { image: 'cable-drums', day: -3, by: 'jamie' },
    { image: 'old-fuse-box', day: -3, by: 'dana', caption: 'Temporary supply' },
    { image: 'kitchen', day: -1, by: 'owner', caption: 'Under-cabinet lighting mock-up' },
    { image: 'wall-chases', day: -1, by: 'jamie', caption: 'Ready for the plasterer' },
    { image: 'consumer-unit', day: -1, by: 'owner', caption: 'New consumer unit, cover off' },
  ],
  shopLighting: [
    { image: 'old-fuse-box', day: -22, by: 'dana', caption: 'Existing board' },
    { image: 'consumer-unit', day: -6, by: 'jamie', caption: 'New lighting board' },
    { image: 'track-lighting', day: -2, by: 'owner', caption: 'Track lighting over the shelves' },
  ],
};

const CHECKLISTS = [
  {
    title: 'Safe isolation',
    by: 'owner',
    day: -9,
    done: [
      'Circuit identified and client told',
      'Supply isolated, locked off and labelled',
      'Circuit tested dead between all conductors',
      'Voltage tester proved again',
    ],
    todo: [],
  },
  {
    title: 'Before plastering',
    by: 'jamie',
    day: -1,
    done: ['Cables in safe zones', 'Back boxes level, grommets in', 'Cable runs photographed'],
    todo: ['Insulation resistance tested', 'Client has seen the socket positions'],
  },
];

const MATERIALS = [
  { name: 'Twin and earth 2.5 mm²', qty: 50, unit: 'm', purchased: true },
  { name: 'Consumer unit, 10 way', qty: 1, unit: 'each', purchased: true },
  { name: 'Back boxes, 35 mm', qty: 12, unit: 'each', purchased: true },
  { name: 'Double sockets, brushed steel', qty: 8, unit: 'each' },
  { name: 'LED strip, warm white', qty: 4.5, unit: 'm' },
  { name: 'Cooker switch, 45 A', qty: 1, unit: 'each' },
  { name: 'Lever connectors', qty: 2, unit: 'box' },
];

const FILES = [
  { name: 'Kitchen layout.png', sample: 'kitchen-floorplan.png', mime: 'image/png', size: 14106 },
  { name: 'Circuit schedule.csv', sample: 'circuit-schedule.csv', mime: 'text/csv', size: 139 },
  { name: 'Method statement.txt', sample: 'method-statement.txt', mime: 'text/plain', size: 241 },
];

const TIME_ENTRIES = [
  { by: 'jamie', day: -4, from: '08:00', to: '12:30', note: 'Back boxes' },
  { by: 'jamie', day: -3, from: '07:55', to: '13:10', note: 'Chasing' },
  { by: 'dana', day: -3, from: '09:00', to: '12:15' },
  { by: 'owner', day: -1, from: '08:10', to: '10:00', note: 'Consumer unit' },
  { by: 'jamie', day: -1, from: '08:00', to: '11:30' },
];

function getTime(day, clockText) {
  const [hours, minutes] = clockText.split(':').map(Number);
  return parseDateString(getRelativeDate(day)).setHours(hours, minutes);
}

const getSampleKey = (firm, projectId, author, name) =>
  `companies/${firm.companyId}/projects/${projectId}/${author.uid}/sample-${name}`;

function seedPhotos(firm, projectId, photos, people) {
  photos.forEach(({ image, day, by, caption }, index) => {
    const author = people[by];
    const key = getSampleKey(firm, projectId, author, `${image}.jpg`);
    const fields = { storageKey: key, thumbnailKey: key, uploadState: 'uploaded', caption };
    const takenAt = getTime(day, `10:${index * 4}`);
    firm.add('photos', { projectId, takenAt, ...fields }, { author });
  });
}

function seedChecklists(firm, projectId, people) {
  for (const { title, by, day, done, todo } of CHECKLISTS) {
    const checklistId = firm.add('checklists', { projectId, kind: 'general', title }).id;
    [...done, ...todo].forEach((text, position) => {
      const item = firm.add('checklistItems', { projectId, checklistId, text, position });
      const changedAt = getTime(day, `9:${5 + position * 7}`);
      if (position < done.length) firm.setStatus(item, 'done', { author: people[by], changedAt });
    });
  }
}

export function seedOverview({ firm, crew, projects }) {
  const people = { owner: firm.owner, jamie: crew[0], dana: crew[1] };
  for (const [key, photos] of Object.entries(PHOTOS)) {
    seedPhotos(firm, projects[key].id, photos, people);
  }

  const projectId = projects.kitchenRewire.id;
  seedChecklists(firm, projectId, people);
  for (const material of MATERIALS) firm.add('materialItems', { projectId, ...material });
  for (const { sample, ...file } of FILES) {
    const storageKey = getSampleKey(firm, projectId, firm.owner, sample);
    firm.add('files', { projectId, storageKey, uploadState: 'uploaded', ...file });
  }
  for (const { by, day, from, to, note } of TIME_ENTRIES) {
    const period = { start: getTime(day, from), end: getTime(day, to) };
    firm.add('timeEntries', { projectId, note, ...period }, { author: people[by] });
  }
}
