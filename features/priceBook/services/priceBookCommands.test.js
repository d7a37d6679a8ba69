import { searchItems, suggestItems, toItemFields } from '../../../domain/priceBook';
import { deleteRecord } from '../../../domain/records/changes';
import { selectRecords } from '../../../domain/records/selectors';
import { CABLE, createLocalQuote, LABOUR } from '../../../tests/support/quoteFixtures';
import { addLine, updateLine } from '../../quotes/services/lineCommands';
import { addPriceBookItem, updatePriceBookItem } from './priceBookCommands';

async function createBook() {
  const driver = await createLocalQuote({ lines: [CABLE] });
  return { ...driver, listItems: () => selectRecords(driver.getState(), 'priceBookItems') };
}

test('a quote line is remembered with its unit and price', async () => {
  const { listItems } = await createBook();
  expect(listItems()).toMatchObject([{ description: 'Cable', unit: 'roll', unitPrice: 30 }]);
});

test('the same description in another case updates the price of one item', async () => {
  const { addLines, listItems } = await createBook();
  await addLines([{ ...CABLE, description: 'CABLE', unitPrice: 32 }]);
  expect(listItems()).toMatchObject([{ unitPrice: 32 }]);
});

test('a one-off line stays out of the book', async () => {
  const { workspace, target, listItems } = await createBook();
  await addLine(workspace, target, LABOUR, { updatesPriceBook: false });
  expect(listItems()).toHaveLength(1);
});

test('changing the book leaves the quote as it was', async () => {
  const { workspace, listItems, getLines } = await createBook();
  await updatePriceBookItem(workspace, listItems()[0], { unitPrice: 99 });
  expect(getLines()[0].unitPrice).toBe(30);
});

test('changing a line’s quantity leaves the book’s newer price', async () => {
  const { workspace, listItems, getLines } = await createBook();
  await updatePriceBookItem(workspace, listItems()[0], { unitPrice: 99 });
  await updateLine(workspace, getLines()[0], { qty: 4 });
  expect(listItems()[0].unitPrice).toBe(99);
});

test('reusing the old name of a renamed item adds a second item', async () => {
  const { workspace, addLines, listItems } = await createBook();
  await updatePriceBookItem(workspace, listItems()[0], { description: 'Flex' });
  await addLines([CABLE]);
  expect(listItems().map((item) => item.description)).toEqual(['Flex', 'Cable']);
});

test('a deleted item can be added again', async () => {
  const { workspace, listItems } = await createBook();
  const changes = [deleteRecord('priceBookItems', listItems()[0])];
  await workspace.store.commit({ label: 'Delete item', changes });
  await addPriceBookItem(workspace, CABLE);
  expect(listItems()).toHaveLength(1);
});

test('refuses a duplicate item', async () => {
  const { workspace } = await createBook();
  await expect(addPriceBookItem(workspace, CABLE)).rejects.toThrow('already in your price book');
});

describe('finding items', () => {
  const items = [
    ['Armoured cable', 5],
    ['Cable clips', 1],
    ['Câble tray', 2],
    ['Data cable', 4],
    ['Socket', 9],
  ].map(([description, lastUsedAt]) => ({
    ...toItemFields({ ...CABLE, description }),
    lastUsedAt,
  }));
  const listDescriptions = (matches) => matches.map((item) => item.description);

  test('suggests three items: those that start with the query, then the most recent', () => {
    const suggestions = suggestItems(items, { kind: 'material', query: 'cab' });
    expect(listDescriptions(suggestions)).toEqual(['Câble tray', 'Cable clips', 'Armoured cable']);
  });

  test('suggests only items of the line’s kind', () => {
    expect(suggestItems(items, { kind: 'service', query: 'cab' })).toEqual([]);
  });

  test('a search matches words in any order', () => {
    expect(listDescriptions(searchItems(items, 'TRAY cable'))).toEqual(['Câble tray']);
  });
});
