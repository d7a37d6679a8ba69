import { createDocument } from '../../features/documents/services/documentCommands';
import { html } from '../../features/documents/services/html';
import { createLocalWorkspace } from '../support/createLocalWorkspace';
import { printPdf } from '../support/printPdf';

async function createTestDocument(companyFields) {
  return createDocument(await createLocalWorkspace(), {
    company: { name: 'Ashby Electrical', country: 'GB', ...companyFields },
    title: 'Report',
    fileName: 'Report: 3/4" <pipe>',
    body: html`<p>Body</p>`,
  });
}

test('a company in the United States prints on Letter', async () => {
  const document = await createTestDocument({ country: 'US' });
  expect((await printPdf(document.html, 'letter')).pageSize).toEqual({ width: 612, height: 792 });
});

test('the file name has no character that a file system rejects', async () => {
  expect((await createTestDocument()).fileName).toBe('Report 3 4 pipe');
});

test('a logo that cannot be fetched is left out and reported', async () => {
  const document = await createTestDocument({ logoKey: 'companies/c/company/u/missing.png' });
  expect(document.isLogoMissing).toBe(true);
  expect(document.html).not.toContain('<img');
});
