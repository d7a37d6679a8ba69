import { selectDraftLines, selectQuotes } from '../../domain/quotes';
import { addLine } from '../../features/quotes/services/lineCommands';
import { sendQuote } from '../../features/quotes/services/sendQuote';
import { createLocalWorkspace } from './createLocalWorkspace';
import { createHeadlessDevice } from './device/createHeadlessDevice';
import { createTestPrinter } from './device/createTestPrinter';

export const LABOUR = { kind: 'service', description: 'Labour', qty: 2, unit: 'hr', unitPrice: 50 };
export const CABLE = {
  kind: 'material',
  description: 'Cable',
  qty: 1,
  unit: 'roll',
  unitPrice: 30,
};

/** A headless device that can also print and share. */
export function createPrintingDevice() {
  const device = createHeadlessDevice();
  return { ...device, printer: createTestPrinter(device), sharing: { shareFile: jest.fn() } };
}

/** Reads and changes the newest quote of `project` in `workspace`. */
export function createQuoteDriver(workspace, project) {
  const getState = workspace.store.getState;
  const target = { projectId: project.id };
  const getQuote = () => selectQuotes(getState(), project.id)[0];
  return {
    workspace,
    project,
    target,
    getState,
    getQuote,
    getLines: () => selectDraftLines(getState(), getQuote()),
    async addLines(lines) {
      for (const line of lines) await addLine(workspace, target, line);
    },
    async send() {
      await sendQuote(workspace, getQuote());
      return getQuote();
    },
  };
}

/** A driver for a new project in a workspace that never syncs, with `lines` in a draft. */
export async function createLocalQuote({ lines = [LABOUR, CABLE], project, ...options } = {}) {
  const workspace = await createLocalWorkspace({ device: createPrintingDevice(), ...options });
  const driver = createQuoteDriver(workspace, await workspace.receiveProject(project));
  await driver.addLines(lines);
  return driver;
}

/** Confirms the outbox, as if the server had accepted every command. */
export function confirmOutbox({ store }) {
  return store.confirmEntries(store.getState().outbox);
}
