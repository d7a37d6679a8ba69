/** The "PDF" holds the document's HTML, so a test can read what was shared from `files.contents`. */
export function createTestPrinter({ files }) {
  return {
    printToFile: jest.fn(async ({ html, fileName }) => ({
      uri: await files.writeTemporaryFile(`${fileName}.pdf`, html),
      mime: 'application/pdf',
    })),
  };
}
