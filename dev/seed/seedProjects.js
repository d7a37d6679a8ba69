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

// key, title, client, address, lat, lng, stage, start day, due day, whether the crew is assigned
const PROJECTS = [
  [
    'kitchenRewire',
    'Kitchen rewire',
    'lettings',
    '14 Elm Road, Bristol',
    51.4672,
    -2.5931,
    'execution',
    -9,
    32,
    true,
  ],
  [
    'loftConversion',
    'Loft conversion',
    'marsh',
    '3 Hill View, Bristol',
    51.4768,
    -2.6152,
    'quoting',
    21,
    56,
    false,
  ],
  [
    'shopLighting',
    'Shop lighting',
    'books',
    '88 North Street, Bristol',
    51.4638,
    -2.5669,
    'completion',
    -24,
    3,
    true,
  ],
  [
    'carCharger',
    'Car charger',
    'okonkwo',
    '27 Cotham Vale, Bristol',
    51.4512,
    -2.6048,
    'quoting',
    14,
    null,
    false,
  ],
  [
    'cafeFitOut',
    'Café fit-out',
    'cafe',
    '112 Stapleton Road, Bristol',
    51.4791,
    -2.5722,
    'planning',
    8,
    45,
    true,
  ],
  [
    'surgeryAlarm',
    'Fire alarm upgrade',
    'surgery',
    '6 Redland Park, Bristol',
    51.4621,
    -2.6191,
    'execution',
    -4,
    11,
    false,
  ],
  [
    'flatInspection',
    'Flat 2 inspection',
    'lettings',
    '41 Ashley Down Road, Bristol',
    51.4545,
    -2.5795,
    'planning',
    4,
    5,
    false,
  ],
  [
    'gardenOffice',
    'Garden office supply',
    'marsh',
    '9 Orchard Lane, Bristol',
    51.4851,
    -2.5988,
    'closed',
    -70,
    -52,
    true,
  ],
];

/** Adds the clients and a project in every stage. Returns both by key. */
export function seedProjects({ firm, crew }) {
  const clients = {};
  for (const [key, fields] of Object.entries(CLIENTS))
    clients[key] = firm.add('participants', { kind: 'client', ...fields });

  const projects = {};
  for (const [
    key,
    title,
    clientKey,
    address,
    lat,
    lng,
    stage,
    startDay,
    dueDay,
    hasCrew,
  ] of PROJECTS) {
    projects[key] = firm.addProject({
      title,
      client: clients[clientKey],
      address,
      lat,
      lng,
      stage,
      startDate: getRelativeDate(startDay),
      dueDate: dueDay === null ? null : getRelativeDate(dueDay),
      assigneeIds: hasCrew ? crew.map((member) => member.uid) : [],
      ...(key === 'kitchenRewire' && {
        description:
          'Full kitchen rewire with a new consumer unit, eight double sockets and under-cabinet lighting.',
        accessNotes: 'Key safe by the side gate. Park on Elm Road after 10.',
      }),
    });
  }
  return { clients, projects };
}
