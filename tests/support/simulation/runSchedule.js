import { createRecord, updateRecord } from '../../../domain/records/changes';
import { selectTable } from '../../../domain/records/selectors';
import { UserError } from '../../../utils/UserError';
import { advanceTime, createSimulation, flushPromises, PROJECT_IDS } from './createSimulation';

const STEP_COUNT = 60;
const MAX_SETTLE_ROUND_COUNT = 200;
const QUOTE = { number: 'Q-1', currency: 'GBP', taxRatePct: 20, validUntil: '2027-02-01' };

/** Builds random commands in which each text is unique, so that it identifies its command. */
function createCommandGenerator(random) {
  let textCount = 0;
  // Long texts fill a chunk with a few records, so that records move between chunks.
  const createText = () =>
    `text-${(textCount += 1)}-`.padEnd(random.pickItem([0, 2000, 4000]), 'x');
  const pickProjectId = () => PROJECT_IDS[random.getInteger(5) === 0 ? 1 : 0];

  function createQuote(projectId) {
    const fields = { ...QUOTE, projectId, notes: createText(), terms: createText() };
    return createRecord('quotes', { id: `quote-${textCount}`, ...fields });
  }

  function createChange(state) {
    const projectId = pickProjectId();
    const quote = random.pickItem(Object.values(selectTable(state, 'quotes', projectId)));
    const project = selectTable(state, 'projects')[projectId];
    const pickTextField = (...names) => ({ [random.pickItem(names)]: createText() });
    const choice = random.getInteger(10);
    if (choice === 0 && project)
      return updateRecord('projects', project, { description: createText() });
    // Every phone may create this record, because its id is fixed.
    if (choice === 1)
      return createRecord('feedback', {
        id: projectId,
        projectId,
        [random.pickItem(['comment', 'reviewNotes'])]: createText().slice(0, 2000),
      });
    if (choice < 5 || !quote) return createQuote(projectId);
    if (choice === 5) return updateRecord('quotes', quote, { deleted: !quote.deleted });
    return updateRecord('quotes', quote, pickTextField('notes', 'terms'));
  }

  return (state) => ({
    label: 'Edit',
    changes: Array.from({ length: 1 + random.getInteger(3) }, () => createChange(state)),
  });
}

/** Calls `onEntry` with each outbox entry that reaches the phone's disk. */
function watchStoredEntries({ disk }, onEntry) {
  const { multiSet } = disk;
  disk.multiSet = async (pairs) => {
    await multiSet(pairs);
    for (const [key, text] of pairs) if (key.includes(':outbox:')) onEntry(JSON.parse(text));
  };
}

function ignoreUserError(error) {
  if (!(error instanceof UserError)) throw error;
}

const isSynced = ({ app }) =>
  app?.sync.status.getState().isLive && app.store.getState().outbox.length === 0;

/** Ends every fault and lets the phones run, with no help from the user, until they are idle. */
async function settlePhones(phones) {
  for (const phone of phones) {
    phone.takeStorageFault = () => undefined;
    phone.network.isAcknowledgementLost = () => false;
    phone.network.getDelay = () => 10;
    if (!phone.network.isReachable) phone.setReachable(true);
    await flushPromises();
    if (!phone.app) await phone.launch();
  }
  for (let round = 0; round < MAX_SETTLE_ROUND_COUNT && !phones.every(isSynced); round += 1)
    await advanceTime(10000, 5);
  // Longer than the longest backoff, so that failed listeners have resubscribed. A step
  // allows one round trip, and a resumed download needs one for each page.
  await advanceTime(150000, 100);
}

/**
 * Runs one random schedule on three phones. Resolves to `{ server, phones, savedChanges,
 * storedPatches }`: the changes whose commit resolved, and the patches that reached any disk.
 */
export async function runSchedule(seed) {
  const { random, server, phones } = createSimulation({ seed, phoneCount: 3 });
  jest.spyOn(Math, 'random').mockImplementation(random.getFraction);
  const createCommand = createCommandGenerator(random);
  const savedChanges = [];
  const storedPatches = [];

  function commitCommand({ app }) {
    app?.store
      .commit(createCommand)
      .then(({ changes }) => savedChanges.push(...changes), ignoreUserError);
  }

  function armStorageFault(phone, fault) {
    let remainingWriteCount = random.getInteger(8);
    phone.takeStorageFault = () => ((remainingWriteCount -= 1) === -1 ? fault : undefined);
  }

  function failListener({ app }) {
    const listener = app && random.pickItem([...app.remote.listeners].slice(2, 12));
    if (listener) app.remote.failListener(listener, 'internal');
  }

  function corruptChunk({ disk, kill }) {
    const key = random.pickItem(
      [...disk.values.keys()].filter((name) => name.includes(':records:')),
    );
    kill();
    if (key) disk.values.set(key, '{"truncated');
  }

  const weightedActions = [
    [20, commitCommand],
    [4, (phone) => phone.setReachable(true)],
    [3, (phone) => phone.setReachable(false, { isDetected: random.getInteger(2) === 0 })],
    [3, (phone) => armStorageFault(phone, 'kill')],
    [2, (phone) => armStorageFault(phone, 'error')],
    [2, (phone) => (phone.clockSkewMs = random.pickItem([0, 0, 1, -3600000, 3600000, 86400000]))],
    [1, (phone) => phone.enterForeground()],
    [1, failListener],
    [1, corruptChunk],
  ];
  const actions = weightedActions.flatMap(([weight, action]) => Array(weight).fill(action));

  for (const phone of phones) {
    watchStoredEntries(phone, (entry) => storedPatches.push(...entry.patches));
    await phone.launch();
  }
  await advanceTime(100, 5);
  for (const { network } of phones) {
    network.getDelay = () => random.pickItem([1, 20, 20, 100, 400]);
    network.isAcknowledgementLost = () => random.getInteger(6) === 0;
  }

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const phone = random.pickItem(phones);
    if (phone.app) random.pickItem(actions)(phone);
    else phone.launch().catch(ignoreUserError);
    await advanceTime(random.pickItem([0, 0, 50, 500, 2000, 12000]), 3);
  }
  await settlePhones(phones);
  return { server, phones, savedChanges, storedPatches };
}
