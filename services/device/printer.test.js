import { printToFileAsync } from 'expo-print';
import { files } from './files';
import { printer } from './printer';

// expo-print names its output with a UUID in the cache directory.
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/5f1c.pdf' })),
}));
jest.mock('./files', () => ({
  files: { copyToTemporaryFile: jest.fn(async (uri, name) => `file:///cache/1/${name}`) },
}));

const DOCUMENT = {
  html: '<p>Quote</p>',
  fileName: 'Quote Q-0007',
  pageSize: { width: 595, height: 842, margin: 42 },
};

test('passes the paper size and margins, since expo-print defaults to borderless Letter', async () => {
  await printer.printToFile(DOCUMENT);
  expect(printToFileAsync.mock.calls[0][0]).toMatchObject({
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
  });
});

test('gives the PDF the document’s name', async () => {
  const { uri } = await printer.printToFile(DOCUMENT);
  expect(files.copyToTemporaryFile.mock.calls[0][0]).toBe('file:///cache/Print/5f1c.pdf');
  expect(uri).toBe('file:///cache/1/Quote Q-0007.pdf');
});
