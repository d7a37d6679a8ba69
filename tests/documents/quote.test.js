import fs from 'node:fs';
import { updateCompany } from '../../features/company/services/companyCommands';
import { createQuoteDocument } from '../../features/quotes/services/createQuoteDocument';
import { updateQuoteDetails } from '../../features/quotes/services/draftCommands';
import { runCleanups } from '../support/cleanup';
import { printPdf } from '../support/printPdf';
import { CABLE, createLocalQuote, LABOUR } from '../support/quoteFixtures';

const COMPANY = {
  address: 'Unit 4, Albion Yard\nBristol BS5 0QT',
  phone: '0117 496 0010',
  email: 'office@ashby.example',
  taxNumber: 'GB 123 4567 89',
  licenceNumber: 'D123456',
  defaultTerms: '30% deposit on acceptance.\nBalance within 14 days.',
};

async function addLogo(workspace) {
  const bytes = fs.readFileSync('assets/icon.png');
  const uri = await workspace.services.device.files.writeTemporaryFile('logo.png', bytes);
  await updateCompany(workspace, { logo: { uri } });
}

async function printQuote(name, { details, hasLogo, ...options }) {
  const { workspace, target, getQuote } = await createLocalQuote({ company: COMPANY, ...options });
  if (hasLogo) await addLogo(workspace);
  await updateQuoteDetails(workspace, target, { validUntil: '2040-02-10', ...details });
  const document = await createQuoteDocument(workspace, getQuote());
  await runCleanups();
  return printPdf(document.html, name);
}

describe('a quote of one line', () => {
  let pdf;

  beforeAll(async () => {
    pdf = await printQuote('quote-1-line', { lines: [LABOUR] });
  });

  test('is one A4 page', () => {
    expect(pdf.pages).toHaveLength(1);
    expect(pdf.pageSize).toEqual({ width: 595, height: 842 });
  });

  test.each([
    'Q-0001',
    'Unit 4, Albion Yard',
    '0117 496 0010 · office@ashby.example',
    'Tax no. GB 123 4567 89 · Licence no. D123456',
    'Elm Road Lettings',
    '14 Elm Road, Bristol',
    '10 February 2040',
    'Labour 2 hr £50.00 £100.00',
    'Subtotal £100.00 Tax 20% £20.00 Total £120.00',
    'Terms 30% deposit on acceptance. Balance within 14 days.',
  ])('shows "%s"', (text) => {
    expect(pdf.text).toContain(text);
  });

  test('has no empty Materials section', () => {
    expect(pdf.text).not.toContain('Materials');
  });
});

describe('a quote of 80 lines with a logo', () => {
  // Each description wraps, and its first and last words name the row.
  const lines = Array.from({ length: 80 }, (_, index) => ({
    ...(index < 30 ? LABOUR : CABLE),
    description: `start-${index} ${'supply, fix and test '.repeat(3 + (index % 4))}end${index}.`,
  }));
  const listRowNumbers = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
  let pdf;

  beforeAll(async () => {
    pdf = await printQuote('quote-80-lines', { lines, hasLogo: true });
  });

  test('prints every row in order, over several pages', () => {
    expect(pdf.pages.length).toBeGreaterThan(2);
    expect(listRowNumbers(pdf.text, /start-(\d+)/g)).toEqual(Object.keys(lines));
  });

  test('splits no row between pages', () => {
    const listByPage = (pattern) => pdf.pages.map((page) => listRowNumbers(page, pattern));
    expect(listByPage(/end(\d+)\./g)).toEqual(listByPage(/start-(\d+)/g));
  });

  test('prints the totals once', () => {
    expect(pdf.text.match(/Subtotal.*?Total \S+/g)).toEqual([
      'Subtotal £4,500.00 Tax 20% £900.00 Total £5,400.00',
    ]);
  });

  test('has the logo', () => {
    expect(pdf.imageCount).toBe(1);
  });
});

describe('a quote with markup and non-Latin text', () => {
  const TEXTS = ['Smith & Sons <spare> 3/4"', 'Ηλίας ₹ Ω', '</table><script>alert(1)</script>'];
  let pdf;

  beforeAll(async () => {
    pdf = await printQuote('quote-awkward-text', {
      company: { ...COMPANY, name: TEXTS[0] },
      project: { clientName: TEXTS[1], title: TEXTS[0] },
      lines: [...TEXTS, 'W'.repeat(300)].map((description) => ({ ...CABLE, description })),
      details: { notes: TEXTS.join('\n') },
    });
  });

  test.each(TEXTS)('prints the line %s literally', (text) => {
    expect(pdf.text).toContain(`${text} 1 roll`);
  });

  test('prints the notes literally', () => {
    expect(pdf.text).toContain(`Notes ${TEXTS.join(' ')}`);
  });

  test('wraps a 300-letter word without losing a letter', () => {
    expect(pdf.text.match(/W/g)).toHaveLength(300);
  });
});

test('section totals only hides the price of each line', async () => {
  const { text } = await printQuote('quote-section-totals', {
    lines: [LABOUR, { ...LABOUR, description: 'Testing', unitPrice: 35 }],
    details: { showsSectionTotalsOnly: true },
  });
  expect(text).toContain('Labour 2 hr Testing 2 hr Services total £170.00');
});
