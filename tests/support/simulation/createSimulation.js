import { buildRecord } from '../../../domain/records/createPatch';
import { createRandom } from '../createRandom';
import { createSimulatedPhone } from './createSimulatedPhone';
import { createSimulatedServer } from './createSimulatedServer';

const UID = 'owner-1';
const COMPANY_ID = 'company-1';
const START_TIME = Date.UTC(2027, 0, 11);
export const PROJECT_IDS = ['project-1', 'project-2'];

const COMPANY = {
  name: 'Ashby',
  trades: ['general'],
  country: 'GB',
  currency: 'GBP',
  taxRatePct: 20,
};
const PROJECT = {
  title: 'Job',
  lat: 0,
  lng: 0,
  clientId: 'c',
  clientName: 'C',
  startDate: '2027-01-11',
};

export function enableFakeTimers() {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['setImmediate', 'nextTick', 'performance'] });
}

/** Resolves once every promise that needs no timer has settled. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Advances Jest's clock by `durationMs` in `stepCount` steps, with promises settling in between. */
export async function advanceTime(durationMs, stepCount = 40) {
  for (let step = 0; step < stepCount; step += 1) {
    await flushPromises();
    jest.advanceTimersByTime(Math.ceil(durationMs / stepCount));
  }
  await flushPromises();
}

/** A company of two projects and `phoneCount` phones of its owner, on Jest's fake timers. */
export function createSimulation({ seed = 1, phoneCount = 1 } = {}) {
  enableFakeTimers();
  const random = createRandom(seed);
  const server = createSimulatedServer(COMPANY_ID);
  const putRecord = (collection, fields, serverFields) =>
    server.putRecord(collection, {
      ...buildRecord(collection, fields, { uid: UID, now: Date.now() }),
      ...serverFields,
    });

  putRecord('users', { id: UID, name: 'Robin' }, { companyId: COMPANY_ID });
  const plan = { plan: 'pro', planExpiresAt: null, activeProjectIds: PROJECT_IDS };
  putRecord('companies', { id: COMPANY_ID, ...COMPANY }, plan);
  for (const id of PROJECT_IDS) putRecord('projects', { id, ...PROJECT });

  const phones = Array.from({ length: phoneCount }, () =>
    createSimulatedPhone({ server, uid: UID, random }),
  );
  return { random, server, phones, putRecord };
}
