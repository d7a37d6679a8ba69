import isDeepEqual from 'fast-deep-equal';
import { COLLECTIONS } from '../../domain/collections';
import { selectTable } from '../../domain/records/selectors';
import { PROJECT_IDS } from '../../tests/support/simulation/createSimulation';
import { runSchedule } from '../../tests/support/simulation/runSchedule';
import { groupItems, pickFields } from '../../utils/collections';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const TIMEOUT_MS = SCHEDULE_COUNT * 2000;

const listTexts = (fields) => Object.values(fields).filter((value) => /^text-/.test(value));
const getTextId = (text) => text.replace(/x+$/, '');

function listUnsentEntries({ phones }) {
  return phones.flatMap(({ app }) => app.store.getState().outbox.map((entry) => entry.sequence));
}

/** The paths at which some phone shows something other than the server's document. */
function listDivergentPaths({ server, phones }) {
  return phones.flatMap(({ app }) => {
    const state = app.store.getState();
    const records = new Map();
    for (const collection of ['projects', 'quotes', 'feedback']) {
      for (const record of PROJECT_IDS.flatMap((id) =>
        Object.values(selectTable(state, collection, id)),
      ))
        records.set(`companies/company-1/${collection}/${record.id}`, record);
    }
    const serverPaths = [...server.documents.keys()].filter((path) => path.split('/').length > 2);
    return [...new Set([...serverPaths, ...records.keys()])].filter(
      (path) => !isDeepEqual(records.get(path), server.documents.get(path)),
    );
  });
}

/** The texts of commands that reported success but never reached a disk. */
function listUnstoredTexts({ savedChanges, storedPatches }) {
  const storedTexts = new Set(storedPatches.flatMap((patch) => listTexts(patch.record)));
  const savedTexts = savedChanges.flatMap((change) => listTexts(change.fields));
  return savedTexts.filter((text) => !storedTexts.has(text)).map(getTextId);
}

/** The field groups whose final value is not that of the newest stored edit. */
function listLostGroups({ server, storedPatches }) {
  const edits = storedPatches.flatMap(({ collection, path, record }) =>
    Object.entries(record.fieldGroupUpdatedAt).map(([group, time]) => {
      const fieldNames = COLLECTIONS[collection].fieldNamesByGroup[group];
      const final = server.documents.get(path);
      return {
        name: `${path} ${group}`,
        age: final?.fieldGroupUpdatedAt[group] - time,
        isFinal: isDeepEqual(pickFields(record, fieldNames), pickFields(final ?? {}, fieldNames)),
      };
    }),
  );
  const isKept = (groupEdits) =>
    groupEdits.every(({ age }) => age >= 0) &&
    groupEdits.some(({ age, isFinal }) => age === 0 && isFinal);
  return [...groupItems(edits, (edit) => edit.name)]
    .filter(([, groupEdits]) => !isKept(groupEdits))
    .map(([name]) => name);
}

/** The texts that the server took on more than once, as a replay over a newer edit would cause. */
function listReappliedTexts({ server }) {
  const appliedTexts = server.history.flatMap(({ previous = {}, next }) =>
    listTexts(next).filter((text) => !listTexts(previous).includes(text)),
  );
  return appliedTexts.filter((text, index) => appliedTexts.indexOf(text) < index).map(getTextId);
}

async function relaunchOffline(phones) {
  for (const phone of phones) {
    phone.setReachable(false);
    await phone.launch();
  }
}

async function listViolations(seed) {
  const result = await runSchedule(seed);
  const violations = {
    reportedErrors: result.phones.flatMap((phone) => phone.reportedErrors),
    unsentEntries: listUnsentEntries(result),
    divergentPaths: listDivergentPaths(result),
    unstoredTexts: listUnstoredTexts(result),
    lostGroups: listLostGroups(result),
    reappliedTexts: listReappliedTexts(result),
  };
  await relaunchOffline(result.phones);
  violations.divergentPathsOnDisk = listDivergentPaths(result);
  jest.clearAllTimers();
  jest.restoreAllMocks();
  return Object.entries(violations).filter(([, items]) => items.length > 0);
}

afterEach(() => jest.useRealTimers());

test(
  `three phones converge, and no saved command is lost or applied twice, in ${SCHEDULE_COUNT} schedules`,
  async () => {
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SCHEDULE_COUNT; seed += 1) {
      expect({ seed, violations: await listViolations(seed) }).toEqual({ seed, violations: [] });
    }
  },
  TIMEOUT_MS,
);
