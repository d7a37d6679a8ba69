import { parseDateString } from '../../utils/dates';
import { getRelativeDate } from './createFirm';

const AFTERNOON_MS = 15 * 3600000;

// Each `…Day` counts from today.
const TASKS = {
  kitchenRewire: [
    { title: 'Isolate and strip out', assignee: 'jamie', status: 'done', statusDay: -9 },
    { title: 'Mark out with the client', assignee: 'owner', status: 'done', statusDay: -7 },
    { title: 'Lift floorboards', assignee: 'dana', status: 'done', statusDay: -6 },
    { title: 'Run ring and cooker circuits', assignee: 'dana', status: 'done', statusDay: -5 },
    { title: 'Fit back boxes', assignee: 'jamie', status: 'done', statusDay: -4 },
    { title: 'Chase walls', assignee: 'jamie', status: 'done', statusDay: -3 },
    { title: 'Fit consumer unit', assignee: 'jamie', dueDay: 0, status: 'doing', statusDay: -1 },
    { title: 'Second fix sockets', assignee: 'owner', dueDay: -3 },
    { title: 'Under-cabinet lighting', assignee: 'dana', dueDay: 2 },
    { title: 'Test and certify', dueDay: 11 },
  ],
  shopLighting: [
    { title: 'Remove fluorescent fittings', assignee: 'dana', status: 'done', statusDay: -22 },
    { title: 'Install lighting track', assignee: 'jamie', status: 'done', statusDay: -15 },
    { title: 'Fit window display spots', assignee: 'jamie', status: 'done', statusDay: -10 },
    { title: 'Wire emergency lighting', assignee: 'dana', status: 'done', statusDay: -6 },
    { title: 'Test and certify', assignee: 'owner', status: 'done', statusDay: -2 },
  ],
  surgeryAlarm: [
    { title: 'Survey existing zones', assignee: 'owner', status: 'done', statusDay: -4 },
    { title: 'Run fire-rated cable', assignee: 'owner', status: 'doing', statusDay: -1 },
    { title: 'Fit panel and detectors', dueDay: 7 },
    { title: 'Commission the system' },
  ],
  cafeFitOut: [
    { title: 'Confirm the kitchen equipment list', assignee: 'owner', dueDay: 4 },
    { title: 'First fix behind the counter', assignee: 'jamie', dueDay: 14 },
    { title: 'Hang pendant lights', assignee: 'dana' },
  ],
  gardenOffice: [
    { title: 'Dig the cable trench', assignee: 'dana', status: 'done', statusDay: -68 },
    { title: 'Lay armoured cable', assignee: 'jamie', status: 'done', statusDay: -62 },
    { title: 'Test and certify', assignee: 'owner', status: 'done', statusDay: -53 },
  ],
};

const PERMITS = {
  kitchenRewire: [{ type: 'Skip licence', reference: 'SK-2291', status: 'granted', expiryDay: 8 }],
  shopLighting: [
    { type: 'Scaffold permit', reference: 'SC-0418', status: 'granted', expiryDay: 0 },
  ],
  cafeFitOut: [
    { type: 'Building notice', reference: 'BN-77310', status: 'applied' },
    { type: 'Parking suspension', status: 'needed' },
  ],
};

const RESOURCES = {
  kitchenRewire: [
    { name: 'Wall chaser', kind: 'equipment', fromDay: -5, toDay: -3 },
    { name: 'Plasterers', kind: 'crew', fromDay: 9, toDay: 10 },
  ],
  cafeFitOut: [{ name: 'Scaffold tower', kind: 'equipment', fromDay: 15, toDay: 17 }],
  loftConversion: [{ name: 'Scaffold tower', kind: 'equipment', fromDay: 17, toDay: 18 }],
};

const PINS = [
  { x: 0.22, y: 0.5, note: 'Cooker switch, 150 mm above the worktop' },
  { x: 0.57, y: 0.33, note: 'Three pendants on one dimmer' },
  { x: 0.82, y: 0.7, note: 'New consumer unit' },
];

/** Flattens lists keyed by project into their items, each with its `projectId`. */
function listByProject(itemsByKey, projects) {
  return Object.entries(itemsByKey).flatMap(([key, items]) =>
    items.map((item) => ({ ...item, projectId: projects[key].id })),
  );
}

const getOptionalDate = (dayCount) => (dayCount === undefined ? null : getRelativeDate(dayCount));

function seedTasks({ firm, crew, projects }) {
  const people = { owner: firm.owner, jamie: crew[0], dana: crew[1] };
  listByProject(TASKS, projects).forEach((item, position) => {
    const { assignee: assigneeKey, dueDay, status, statusDay, ...fields } = item;
    const assignee = people[assigneeKey];
    const task = firm.add('tasks', {
      ...fields,
      position,
      assigneeId: assignee?.uid ?? null,
      due: getOptionalDate(dueDay),
    });
    if (!status) return;
    const changedAt = parseDateString(getRelativeDate(statusDay)).getTime() + AFTERNOON_MS;
    firm.setStatus(task, status, { author: assignee, changedAt });
  });
}

function seedFloorplan(firm, projectId) {
  const floorplan = firm.add('floorplans', {
    projectId,
    name: 'Ground floor',
    storageKey: `companies/${firm.companyId}/projects/${projectId}/${firm.owner.uid}/sample-kitchen-floorplan.png`,
    width: 1600,
    height: 720,
    uploadState: 'uploaded',
  });
  PINS.forEach((pin, index) =>
    firm.add('floorplanPins', { ...pin, projectId, floorplanId: floorplan.id, number: index + 1 }),
  );
}

export function seedPlanning({ firm, crew, projects }) {
  seedTasks({ firm, crew, projects });
  for (const { expiryDay, ...fields } of listByProject(PERMITS, projects))
    firm.add('permits', { ...fields, expiry: getOptionalDate(expiryDay) });
  for (const { fromDay, toDay, ...fields } of listByProject(RESOURCES, projects))
    firm.add('resources', {
      ...fields,
      from: getRelativeDate(fromDay),
      to: getRelativeDate(toDay),
    });
  seedFloorplan(firm, projects.kitchenRewire.id);
}
