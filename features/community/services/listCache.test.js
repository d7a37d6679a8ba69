import { createUserStorage } from '../../../services/storage/createUserStorage';
import { createMemoryStorage } from '../../../tests/support/createMemoryStorage';
import { readCachedList, writeCachedList } from './listCache';

let storage;

beforeEach(() => {
  storage = createUserStorage(createMemoryStorage(), 'user-1');
});

test('a list that was never saved is empty', async () => {
  expect(await readCachedList(storage, 'news')).toEqual([]);
});

test('a list is read back in its saved order', async () => {
  const items = Array.from({ length: 60 }, (_, index) => ({ id: `item-${60 - index}` }));

  await writeCachedList(storage, 'learning', items);

  expect(await readCachedList(storage, 'learning')).toEqual(items);
});

test('saving a list erases the items that left it', async () => {
  await writeCachedList(storage, 'threads', [{ id: 'hidden' }, { id: 'kept' }]);

  await writeCachedList(storage, 'threads', [{ id: 'kept' }]);

  expect(await storage.listKeys()).not.toContain('community:threads:hidden');
});

test('an unreadable item does not hide the others', async () => {
  await writeCachedList(storage, 'news', [{ id: 'corrupt' }, { id: 'intact' }]);
  await storage.writeTexts([['community:news:corrupt', '{']]);

  expect(await readCachedList(storage, 'news')).toEqual([{ id: 'intact' }]);
});
