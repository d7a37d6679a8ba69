import { PLACES } from '../places';
import { getRelativeDate } from './createFirm';

const CLIENTS = {
  lettings: { name: 'Elm Road Lettings', phone: '0117 496 0142', email: 'office@elmroad.example' },
  books: {
    name: 'North Street Books',
    phone: '0117 496 0877',
    email: 'hello@northstreetbooks.example',
  },
  okonkwo: { name: 'Adaeze Okonkwo', phone: '07700 900412', email: 'adaeze@example.com' },
  marsh: { name: 'Tom and Priya Marsh', phone: '07700 900736' },
  cafe: { name: 'Café Rénard', phone: '0117 496 0301', email: 'luc@caferenard.example' },
  surgery: {
    name: 'Redland Dental Surgery',
    phone: '0117 496 0655',
    email: 'manager@redlanddental.example',
  },
};

// `startDay` and `dueDay` count from today. Each address is in dev/places.js.
const PROJECTS = {
  kitchenRewire: {
    title: 'Kitchen rewire',
    clientKey: 'lettings',
    address: '14 Elm Road, Bristol',
    stage: 'execution',
    startDay: -9,
    dueDay: 32,
    hasCrew: true,
    description:
      'Full kitchen rewire with a new consumer unit, eight double sockets and under-cabinet lighting.',
    accessNotes: 'Key safe by the side gate. Park on Elm Road after 10.',
  },
  loftConversion: {
    title: 'Loft conversion',
    clientKey: 'marsh',
    address: '3 Hill View, Bristol',
    stage: 'quoting',
    startDay: 21,
    dueDay: 56,
  },
  shopLighting: {
    title: 'Shop lighting',
    clientKey: 'books',
    address: '88 North Street, Bristol',
    stage: 'completion',
    startDay: -24,
    dueDay: 3,
    hasCrew: true,
  },
  carCharger: {
    title: 'Car charger',
    clientKey: 'okonkwo',
    address: '27 Cotham Vale, Bristol',
    stage: 'quoting',
    startDay: 14,
  },
  cafeFitOut: {
    title: 'Café fit-out',
    clientKey: 'cafe',
    address: '112 Stapleton Road, Bristol',
    stage: 'planning',
    startDay: 8,
    dueDay: 45,
    hasCrew: true,
  },
  surgeryAlarm: {
    title: 'Fire alarm upgrade',
    clientKey: 'surgery',
    address: '6 Redland Park, Bristol',
    stage: 'execution',
    startDay: -4,
    dueDay: 11,
  },
  flatInspection: {
    title: 'Flat 2 inspection',
    clientKey: 'lettings',
    address: '41 Ashley Down Road, Bristol',
    stage: 'planning',
    startDay: 4,
    dueDay: 5,
  },
  gardenOffice: {
    title: 'Garden office supply',
    clientKey: 'marsh',
    address: '9 Orchard Lane, Bristol',
    stage: 'closed',
    startDay: -70,
    dueDay: -52,
    hasCrew: true,
  },
};

/** Adds the clients and a project in every stage. Returns both by key. */
export function seedProjects({ firm, crew }) {
  const clients = {};
  for (const [key, fields] of Object.entries(CLIENTS)) {
    clients[key] = firm.add('participants', { kind: 'client', ...fields });
  }

  const projects = {};
  for (const [key, sample] of Object.entries(PROJECTS)) {
    const { clientKey, startDay, dueDay, hasCrew, ...fields } = sample;
    projects[key] = firm.addProject({
      ...fields,
      ...PLACES.find((place) => place.address === fields.address),
      client: clients[clientKey],
      startDate: getRelativeDate(startDay),
      dueDate: dueDay === undefined ? null : getRelativeDate(dueDay),
      assigneeIds: hasCrew ? crew.map((member) => member.uid) : [],
    });
  }
  return { clients, projects };
}
