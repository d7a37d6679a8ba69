import { getDisplayStatus } from '../../../domain/quotes';
import {
  confirmOutbox,
  createLocalQuote,
  createQuoteDriver,
  LABOUR,
} from '../../../tests/support/quoteFixtures';
import { addDaysToDate } from '../../../utils/dates';
import { updateCompany } from '../../company/services/companyCommands';
import { createQuoteDocument } from './createQuoteDocument';
import { reviseQuote, updateQuoteDetails } from './draftCommands';
import { deleteLine } from './lineCommands';
import { returnQuoteToDraft } from './statusCommands';

test('shares a PDF named after the quote and the client', async () => {
  const { workspace, send } = await createLocalQuote();
  await confirmOutbox(workspace);
  await send();
  expect(workspace.services.device.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/Quote Q-0001 Elm Road Lettings\.pdf$/),
    expect.objectContaining({ mime: 'application/pdf' }),
  );
});

test('an unconfirmed number gets the device code', async () => {
  const { send } = await createLocalQuote();
  expect((await send()).number).toMatch(/^Q-0001[A-Z]{4}$/);
});

test('a device uses one code for every quote', async () => {
  const { workspace, send } = await createLocalQuote();
  const deviceCode = (await send()).number.replace('Q-0001', '');
  const other = createQuoteDriver(workspace, await workspace.receiveProject());
  await other.addLines([LABOUR]);
  expect((await other.send()).number).toBe(`Q-0002${deviceCode}`);
});

test('a device does not choose a code that another device has used', async () => {
  const { workspace, send } = await createLocalQuote();
  await workspace.receive('quoteNumbers', { id: 'Q-0001BBBB', projectId: 'p', quoteId: 'q' });
  const random = jest.spyOn(Math, 'random');
  for (let index = 0; index < 4; index += 1) random.mockReturnValueOnce(0);
  expect((await send()).number).not.toBe('Q-0001BBBB');
});

test('a quote returned to draft is sent again under the same number', async () => {
  const { workspace, send } = await createLocalQuote();
  const sentQuote = await send();
  await returnQuoteToDraft(workspace, sentQuote);
  expect((await send()).number).toBe(sentQuote.number);
});

test('refuses a quote without lines', async () => {
  const { workspace, send, getLines } = await createLocalQuote({ lines: [LABOUR] });
  await deleteLine(workspace, getLines()[0]);
  await expect(send()).rejects.toThrow('Add at least one line');
});

test('refuses a draft whose valid-until date has passed', async () => {
  const { workspace, target, send } = await createLocalQuote();
  await updateQuoteDetails(workspace, target, { validUntil: '2020-01-01' });
  await expect(send()).rejects.toThrow('The valid-until date has passed.');
});

test('the quote stays a draft when printing fails', async () => {
  const { workspace, send, getQuote } = await createLocalQuote();
  jest.spyOn(workspace.services.crashReporter, 'reportError').mockReturnValue();
  workspace.services.device.printer.printToFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(send()).rejects.toThrow('The PDF couldn’t be made.');
  expect(getQuote().status).toBe('draft');
});

test('a sent quote reprints unchanged after the company’s tax rate and name change', async () => {
  const { workspace, send, getQuote } = await createLocalQuote();
  const original = await createQuoteDocument(workspace, await send());
  await updateCompany(workspace, { taxRatePct: 5, name: 'Renamed' });
  expect(await createQuoteDocument(workspace, getQuote())).toEqual(original);
});

test.each([
  [0, 'sent'],
  [1, 'expired'],
])('%d days after its valid-until date a sent quote is %s', async (dayCount, expectedStatus) => {
  const quote = await (await createLocalQuote()).send();
  const currentDate = addDaysToDate(quote.validUntil, dayCount);
  expect(getDisplayStatus(quote, [quote], currentDate)).toBe(expectedStatus);
});

test('a sent revision replaces the earlier version', async () => {
  const { workspace, send } = await createLocalQuote();
  const original = await send();
  await reviseQuote(workspace, original);
  const quotes = [await send(), original];
  expect(getDisplayStatus(original, quotes, original.validUntil)).toBe('replaced');
});
