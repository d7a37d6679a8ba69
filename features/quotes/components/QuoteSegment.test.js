import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectRecords } from '../../../domain/records/selectors';
import { ownerRoutes } from '../../../navigation/routes/quoteRoutes';
import { registerCleanup } from '../../../tests/support/cleanup';
import { createTestDevice } from '../../../tests/support/device/createTestDevice';
import { CABLE, confirmOutbox, createLocalQuote } from '../../../tests/support/quoteFixtures';
import { renderWithWorkspace } from '../../../tests/support/renderWithWorkspace';
import { fillField, pressControl } from '../../../tests/support/userActions';
import QuoteReconciler from './QuoteReconciler';
import QuoteSegment from './QuoteSegment';

/** Renders the quote Q-0001 of Labour and Cable, which totals £156.00. */
async function renderQuote({ isSent, stage = 'quoting' } = {}) {
  const driver = await createLocalQuote({ device: createTestDevice() });
  await confirmOutbox(driver.workspace);
  if (isSent) await driver.send();
  const element = (
    <>
      <QuoteSegment project={{ ...driver.project, stage }} />
      <QuoteReconciler />
    </>
  );
  await renderWithWorkspace(element, driver.workspace, ownerRoutes);
  registerCleanup(screen.unmount);
  return { ...driver, device: driver.workspace.services.device };
}

const expectTotal = (amount) =>
  expect(screen.getByTestId('amount-Total')).toHaveTextContent(`Total${amount}`);

test('a suggestion fills in the unit and the price', async () => {
  await renderQuote();
  await pressControl('Add material');
  await fillField('Description', 'cab');
  await pressControl(/£30.00 \/ roll/);
  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('roll');
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('30');
});

test.each([
  ['Quantity', '0', 'Enter more than 0.'],
  ['Unit price', '-1', 'Enter 0 or more.'],
])('%s %s shows an inline error', async (label, text, message) => {
  await renderQuote();
  await pressControl(/^Labour/);
  await fillField(label, text);
  await pressControl('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('Undo brings back a deleted line', async () => {
  await renderQuote();
  await pressControl(/^Labour/);
  await pressControl('Delete line');
  expectTotal('£36.00');
  await pressControl('Undo');
  expectTotal('£156.00');
});

test('the company’s first quote offers no earlier quote to copy', async () => {
  const { workspace, project } = await createLocalQuote({ lines: [], device: createTestDevice() });
  await renderWithWorkspace(<QuoteSegment project={project} />, workspace, ownerRoutes);
  expect(screen.getByText('Add from price book')).toBeOnTheScreen();
  expect(screen.queryByText('Copy an earlier quote')).not.toBeOnTheScreen();
});

test('a new tax rate changes the total', async () => {
  await renderQuote();
  await pressControl('Validity, tax and terms');
  await fillField('Tax rate', '5');
  await pressControl('Save');
  expect(await screen.findByText('£136.50')).toBeOnTheScreen();
});

test('the price book picker adds the typed quantity', async () => {
  const { getLines } = await renderQuote();
  await pressControl('Add from price book');
  await pressControl(/^Cable/, 'checkbox');
  await fillField('Quantity of Cable', '2,5');
  await pressControl('Add 1 line');
  expect(getLines()[2]).toMatchObject({ description: 'Cable', qty: 2.5 });
});

test('leaving the price book picker with picked items asks first', async () => {
  await renderQuote();
  await pressControl('Add from price book');
  await pressControl(/^Cable/, 'checkbox');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a double tap on Send opens one share sheet', async () => {
  const { device } = await renderQuote();
  const button = screen.getByRole('button', { name: 'Send' });
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  expect(device.sharing.shareFile).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/has been sent/)).toBeNull();
});

test('"I didn’t send it" returns the quote to draft', async () => {
  await renderQuote({ isSent: true });
  await pressControl('I didn’t send it');
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('editing a line of a sent quote creates a revision', async () => {
  await renderQuote({ isSent: true });
  await pressControl(/^Labour/);
  await pressControl('Revise');
  expect(screen.getByRole('heading', { name: 'Q-0001-2' })).toBeOnTheScreen();
});

test('an earlier version can be printed', async () => {
  await renderQuote({ isSent: true });
  await pressControl('Revise this quote');
  await pressControl('Q-0001');
  await pressControl('View PDF');
  expect(await screen.findByLabelText('Quote Q-0001 Elm Road Lettings')).toBeOnTheScreen();
});

test('a declined quote offers Revise and Delete project', async () => {
  await renderQuote({ isSent: true });
  await pressControl('Declined');
  expect(screen.getByRole('button', { name: 'Revise' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete project' })).toBeOnTheScreen();
});

test('a declined quote on a job in progress does not offer Delete project', async () => {
  await renderQuote({ isSent: true, stage: 'execution' });
  await pressControl('Declined');
  expect(screen.queryByRole('button', { name: 'Delete project' })).toBeNull();
});

test('accepting offers to create tasks and materials separately', async () => {
  const { project, getState } = await renderQuote({ isSent: true });
  await pressControl('Accepted');
  await pressControl('1 material', 'switch');
  await pressControl('Add to the project');
  expect(selectRecords(getState(), 'tasks', project.id)).toHaveLength(1);
  expect(selectRecords(getState(), 'materialItems', project.id)).toEqual([]);
});

test('a closed project offers only the PDF', async () => {
  await renderQuote({ isSent: true, stage: 'closed' });
  const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(['View PDF']);
});

test('a draft is renumbered when another device’s claim arrives', async () => {
  const { workspace } = await renderQuote();
  const claim = { id: 'Q-0001', projectId: 'other-project', quoteId: 'other-quote' };
  await act(() => workspace.receive('quoteNumbers', claim));
  expect(await screen.findByText(/your draft is now Q-0002/)).toBeOnTheScreen();
});

test('stored totals follow a line from another device once the store is idle', async () => {
  const { workspace, project, getQuote } = await renderQuote();
  jest.useFakeTimers();
  registerCleanup(jest.useRealTimers);
  act(() => workspace.sync.status.setState({ isLive: true }));
  const line = { ...CABLE, projectId: project.id, quoteId: getQuote().id, position: 3 };
  await act(() => workspace.receive('quoteLines', line));
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(getQuote().total).toBe(192);
});
