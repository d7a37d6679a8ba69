import { TEST_LOGINS } from '../testLogins';
import { createFirm } from './createFirm';
import { seedCalendar } from './seedCalendar';
import { seedCommunity } from './seedCommunity';
import { seedCompletion } from './seedCompletion';
import { seedOverview } from './seedOverview';
import { seedPlanning } from './seedPlanning';
import { seedProjects } from './seedProjects';
import { seedQuotes } from './seedQuotes';
import { seedTeam } from './seedTeam';

const SEED_STEPS = [
  seedQuotes,
  seedOverview,
  seedPlanning,
  seedCompletion,
  seedCalendar,
  seedTeam,
  seedCommunity,
];

const COMPANY = {
  address: 'Unit 4, Albion Yard\nBristol BS5 0QT',
  phone: '0117 496 0010',
  email: 'office@ashbyelectrical.example',
  taxNumber: 'GB 000 0000 00',
  licenceNumber: 'D000000',
  defaultTerms:
    '30% deposit on acceptance, balance within 14 days of completion. Making good of plaster and decoration is not included.',
};

/** Seeds a small electrical firm. A distinct `emailDomain` gives a test its own copy. */
export async function seedSampleFirm({ emailDomain }) {
  const toLogin = ({ name, email }) => ({ name, email: email.replace('example.com', emailDomain) });
  const firm = await createFirm({ owner: toLogin(TEST_LOGINS.owner), company: COMPANY });
  const crew = [
    await firm.addCollaborator(toLogin(TEST_LOGINS.collaborator)),
    await firm.addCollaborator(toLogin({ name: 'Dana Whitlock', email: 'dana@example.com' })),
  ];
  const sample = { firm, crew, ...seedProjects({ firm, crew }) };
  for (const seedStep of SEED_STEPS) await seedStep(sample);
  await firm.save();
  return sample;
}
