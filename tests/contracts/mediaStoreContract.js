// Every byte value, so that a store which treats content as text fails.
const BINARY_CONTENT = Buffer.from(Array.from({ length: 70000 }, (_, index) => index % 256));

/**
 * The behaviour that the upload queue needs from a MediaStore. Before each test, `setUp()` resolves to
 * `{ mediaStore, createKey(), createRefusedKey(), createFile(buffer) → uri, readUrl(url) → Buffer }`.
 */
export function describeMediaStoreContract(name, setUp) {
  describe(`${name} as a MediaStore`, () => {
    let context;
    let key;

    const putContent = async (targetKey, content) =>
      context.mediaStore.put(targetKey, {
        uri: await context.createFile(content),
        mime: 'image/jpeg',
        signal: new AbortController().signal,
      });
    const readContent = async (targetKey) =>
      context.readUrl(await context.mediaStore.getUrl(targetKey));

    beforeEach(async () => {
      context = await setUp();
      key = await context.createKey();
    });

    test('getUrl leads to the bytes that were put', async () => {
      await putContent(key, BINARY_CONTENT);

      expect((await readContent(key)).equals(BINARY_CONTENT)).toBe(true);
    });

    test('a put can be repeated after a lost reply', async () => {
      await putContent(key, Buffer.from('photo'));

      await putContent(key, Buffer.from('photo'));

      expect(String(await readContent(key))).toBe('photo');
    });

    test('a removed file can no longer be read', async () => {
      await putContent(key, Buffer.from('photo'));

      await context.mediaStore.remove(key);

      await expect(readContent(key)).rejects.toThrow();
    });

    test('removing one key keeps the others', async () => {
      const otherKey = await context.createKey();
      await putContent(key, Buffer.from('first'));
      await putContent(otherKey, Buffer.from('second'));

      await context.mediaStore.remove(key);

      expect(String(await readContent(otherKey))).toBe('second');
    });

    test('removing a key that was never put succeeds', async () => {
      await expect(context.mediaStore.remove(key)).resolves.toBeUndefined();
    });

    test('a key that was never put cannot be read', async () => {
      await expect(readContent(key)).rejects.toThrow();
    });

    test('a permanent refusal rejects with code "refused"', async () => {
      const refusedKey = await context.createRefusedKey();

      await expect(putContent(refusedKey, Buffer.from('photo'))).rejects.toMatchObject({
        code: 'refused',
      });
    });
  });
}
