import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsvRows } from './csv';

const parseFirstRow = (csv) => Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data[0];

test.each(['=SUM(A1)', '+44 117 496', '-2 sockets', '@site', '=1+1\nsecond line'])(
  '%j stays text',
  (note) => {
    expect(parseFirstRow(formatCsvRows([[note]]))).toEqual([`'${note}`]);
  },
);

test('a negative number stays a number', () => {
  expect(formatCsvRows([[-2.5931]])).toBe('-2.5931\r\n');
});

test('any other text reads back unchanged', () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'a,"\n\r ;=Ω₹') })
    .map((suffix) => `x${suffix}`);
  fc.assert(
    fc.property(text, text, (first, second) => {
      expect(parseFirstRow(formatCsvRows([[first, second]]))).toEqual([first, second]);
    }),
    { seed: 7, numRuns: 200 },
  );
});
