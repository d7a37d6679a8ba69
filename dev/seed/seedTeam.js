import { createRecordId } from '../../domain/records/changes';
import { HOUR_MS } from '../../domain/timeEntries';
import { parseDateString } from '../../utils/dates';
import { getRelativeDate } from './createFirm';

const CREW_PHONES = ['07700 900118', '07700 900254'];

// Evenings, so that they overlap none of the kitchen's entries.
const TIME_ENTRIES = [
  {
    project: 'shopLighting',
    person: 'jamie',
    day: -1,
    from: 18,
    to: 21.5,
    note: 'Track lights, after closing',
  },
  {
    project: 'shopLighting',
    person: 'dana',
    day: -1,
    from: 18,
    to: 21.5,
    note: 'Window display circuit',
  },
  {
    project: 'surgeryAlarm',
    person: 'owner',
    day: -3,
    from: 18,
    to: 20.75,
    note: 'Panel changeover',
  },
  { project: 'shopLighting', person: 'jamie', day: -5, from: 18, to: 22, note: '' },
  { project: 'cafeFitOut', person: 'dana', day: -6, from: 18, to: 19.5, note: 'Survey' },
  {
    project: 'gardenOffice',
    person: 'jamie',
    day: -55,
    from: 8,
    to: 16,
    note: 'Trench and armoured cable',
  },
];

/** Adds an open invite to `firm` and returns its id, which is also the invited member's. */
export function addInvite(firm, email, memberFields) {
  const inviteId = createRecordId();
  const { companyId, company, owner } = firm;
  firm.addDocument(`invites/${inviteId}`, {
    companyId,
    companyName: company.name,
    inviterName: owner.name,
    email,
  });
  firm.addDocument(`companies/${companyId}/members/${inviteId}`, {
    userId: null,
    email,
    name: '',
    role: 'collaborator',
    status: 'invited',
    inviteId,
    invitedAt: Date.now() - 48 * HOUR_MS,
    hasDeliveryFailed: false,
    ...memberFields,
  });
  return inviteId;
}

export function seedTeam({ firm, crew, projects }) {
  addInvite(firm, firm.owner.email.replace(/^[^@]+/, 'sam'));
  crew.forEach(({ uid, name, email }, index) =>
    firm.add('participants', {
      kind: 'team',
      memberId: uid,
      name,
      email,
      phone: CREW_PHONES[index],
    }),
  );
  firm.add('participants', {
    kind: 'team',
    name: 'Pete Gallagher Plastering',
    phone: '07700 900981',
  });

  // The current week has hours even on its first day.
  const recentPeriod = { start: Date.now() - 3 * HOUR_MS, end: Date.now() - HOUR_MS / 2 };
  firm.add(
    'timeEntries',
    { projectId: projects.shopLighting.id, note: 'Snagging', ...recentPeriod },
    { author: crew[1] },
  );

  const people = { owner: firm.owner, jamie: crew[0], dana: crew[1] };
  for (const { project, person, day, from, to, note } of TIME_ENTRIES) {
    const midnight = parseDateString(getRelativeDate(day)).getTime();
    const period = { start: midnight + from * HOUR_MS, end: midnight + to * HOUR_MS };
    firm.add(
      'timeEntries',
      { projectId: projects[project].id, note, ...period },
      { author: people[person] },
    );
  }
}
