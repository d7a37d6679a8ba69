import { createFirm } from '../../dev/seed/createFirm';
import { readDocument } from '../../dev/seed/emulatorAdmin';
import { addQuote } from '../../dev/seed/seedQuotes';
import { selectQuotes } from '../../domain/quotes';
import { selectRecords } from '../../domain/records/selectors';
import {
  addPriceBookItem,
  updatePriceBookItem,
} from '../../features/priceBook/services/priceBookCommands';
import {
  copyQuote,
  reviseQuote,
  updateQuoteDetails,
} from '../../features/quotes/services/draftCommands';
import * as lineCommands from '../../features/quotes/services/lineCommands';
import { reconcileQuotes } from '../../features/quotes/services/reconcileQuotes';
import { repairDraftTotals } from '../../features/quotes/services/repairDraftTotals';
import * as statusCommands from '../../features/quotes/services/statusCommands';
import { openSyncedWorkspace, waitUntilSynced } from '../support/emulatorClient';
import { CABLE, createPrintingDevice, createQuoteDriver, LABOUR } from '../support/quoteFixtures';
import { waitUntil } from '../support/waitUntil';

let firm;
let projects;

// Project 0 has the draft Q-0007; the others have no quote.
beforeEach(async () => {
  firm = await createFirm();
  projects = [firm.addProject(), firm.addProject(), firm.addProject()];
  addQuote(firm, projects[0], { number: 'Q-0007', lines: [LABOUR, CABLE] });
  await firm.save();
});

async function openDevice(project) {
  const workspace = await openSyncedWorkspace(firm.owner, { device: createPrintingDevice() });
  await workspace.store.loadAllProjects();
  return createQuoteDriver(workspace, project);
}

async function openOfflineDevice(project) {
  const device = await openDevice(project);
  device.workspace.settings.setState({ isOffline: true });
  await waitUntil(() => !device.workspace.sync.status.getState().isLive);
  return device;
}

async function reconnectDevice({ workspace }) {
  workspace.settings.setState({ isOffline: false });
  await waitUntilSynced(workspace);
}

const readQuote = ({ id }) => readDocument(`companies/${firm.companyId}/quotes/${id}`);

test('the rules accept every quote and price book command', async () => {
  const { workspace, target, getState, getQuote, getLines, addLines, send } = await openDevice(
    projects[1],
  );
  const getItem = () => selectRecords(getState(), 'priceBookItems')[0];
  let deletedLine;
  const steps = [
    () => addLines([LABOUR, { ...LABOUR, description: 'Testing' }]),
    () => addPriceBookItem(workspace, CABLE),
    () => updatePriceBookItem(workspace, getItem(), { unitPrice: 55 }),
    () => lineCommands.addPriceBookItems(workspace, target, [{ item: getItem(), qty: 2 }]),
    () => lineCommands.updateLine(workspace, getLines()[0], { qty: 1.5 }),
    () => lineCommands.moveLine(workspace, getLines()[0], 1),
    () => lineCommands.deleteLine(workspace, (deletedLine = getLines()[0])),
    () => lineCommands.restoreLine(workspace, deletedLine),
    () => copyQuote(workspace, target, selectQuotes(getState(), projects[0].id)[0]),
    () => updateQuoteDetails(workspace, target, { notes: 'Note', defaultTerms: 'Net 7' }),
    send,
    () => statusCommands.returnQuoteToDraft(workspace, getQuote()),
    send,
    () => statusCommands.declineQuote(workspace, getQuote()),
    () => statusCommands.acceptQuote(workspace, getQuote()),
    () => statusCommands.convertQuoteLines(workspace, getQuote(), ['service', 'material']),
    () => statusCommands.clearQuoteAnswer(workspace, getQuote()),
    () => reviseQuote(workspace, getQuote()),
  ];
  for (const runStep of steps) {
    await runStep();
    await waitUntilSynced(workspace);
  }
  expect(getState().outbox).toEqual([]);
});

test('a revision of 200 lines syncs as one command', async () => {
  const lines = Array(200).fill(LABOUR);
  const source = addQuote(firm, projects[1], { number: 'Q-0008', status: 'sent', lines });
  await firm.save();
  const { workspace, getQuote } = await openDevice(projects[1]);
  await reviseQuote(workspace, source);
  await waitUntilSynced(workspace);
  expect(await readQuote(getQuote())).toMatchObject({ number: 'Q-0008-2', total: 24000 });
});

test('two offline devices send the quote after Q-0007 under different, lasting numbers', async () => {
  const devices = [await openOfflineDevice(projects[1]), await openOfflineDevice(projects[2])];
  const sentQuotes = [];
  for (const [index, device] of devices.entries()) {
    // Fixed codes: the test asserts on the whole numbers.
    await device.workspace.storage.writeValue('quoteDeviceCode', ['KTKT', 'BRBR'][index]);
    await device.addLines([LABOUR]);
    sentQuotes.push(await device.send());
  }
  for (const device of devices) {
    await reconnectDevice(device);
    await reconcileQuotes(device.workspace);
  }
  const storedQuotes = await Promise.all(sentQuotes.map(readQuote));
  expect(sentQuotes.map(({ number }) => number)).toEqual(['Q-0008KTKT', 'Q-0008BRBR']);
  expect(storedQuotes.map(({ number }) => number)).toEqual(['Q-0008KTKT', 'Q-0008BRBR']);
});

test('the second of two offline drafts to arrive is renumbered', async () => {
  const devices = [await openOfflineDevice(projects[1]), await openOfflineDevice(projects[2])];
  for (const device of devices) await device.addLines([LABOUR]);
  for (const device of devices) {
    await reconnectDevice(device);
    await reconcileQuotes(device.workspace);
    await waitUntilSynced(device.workspace);
  }
  const storedQuotes = await Promise.all(devices.map(({ getQuote }) => readQuote(getQuote())));
  expect(storedQuotes.map(({ number }) => number)).toEqual(['Q-0008', 'Q-0009']);
});

test('returning to draft, editing and resending offline all sync', async () => {
  const quote = addQuote(firm, projects[1], { number: 'Q-0008', status: 'sent', lines: [LABOUR] });
  await firm.save();
  const device = await openOfflineDevice(projects[1]);
  await statusCommands.returnQuoteToDraft(device.workspace, quote);
  await device.addLines([CABLE]);
  await device.send();
  await reconnectDevice(device);
  expect((await readQuote(quote)).sentSnapshot.total).toBe(156);
});

test('the stored total covers two offline edits of different lines', async () => {
  const devices = [await openOfflineDevice(projects[0]), await openOfflineDevice(projects[0])];
  for (const [index, { workspace, getLines }] of devices.entries()) {
    await lineCommands.updateLine(workspace, getLines()[index], { qty: 10 });
  }
  for (const device of devices) await reconnectDevice(device);
  const { workspace, getQuote } = devices[1];
  await repairDraftTotals(workspace);
  await waitUntilSynced(workspace);
  expect(await readQuote(getQuote())).toMatchObject({ subtotal: 800, tax: 160, total: 960 });
});

describe('when one device sends while another edits the draft offline', () => {
  let editor;

  beforeEach(async () => {
    editor = await openOfflineDevice(projects[0]);
    const sender = await openDevice(projects[0]);
    await sender.send();
    await waitUntilSynced(sender.workspace);
    await lineCommands.updateLine(editor.workspace, editor.getLines()[0], { qty: 10 });
    await reconnectDevice(editor);
    await waitUntil(() => editor.getQuote().status === 'sent');
    await reconcileQuotes(editor.workspace);
    await waitUntilSynced(editor.workspace);
  });

  test('nothing is refused, and the quote keeps the total that was sent', async () => {
    expect(editor.getState().outbox).toEqual([]);
    expect(await readQuote(editor.getQuote())).toMatchObject({ total: 156 });
  });

  test('a revision includes the late edit', async () => {
    await reviseQuote(editor.workspace, editor.getQuote());
    expect(editor.getQuote().total).toBe(636);
  });
});

test('when two devices send the same draft, the first to arrive stands', async () => {
  const devices = [await openOfflineDevice(projects[0]), await openOfflineDevice(projects[0])];
  await devices[1].addLines([LABOUR]);
  for (const device of devices) await device.send();
  for (const device of devices) await reconnectDevice(device);
  expect((await readQuote(devices[0].getQuote())).sentSnapshot.total).toBe(156);
  expect(devices[1].getState().outbox).toMatchObject([{ failure: 'refused' }]);
});
