// In points, 72 to the inch.
const A4 = { width: 595, height: 842, margin: 42 };
const LETTER = { width: 612, height: 792, margin: 42 };

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(countryCode) {
  return LETTER_COUNTRIES.includes(countryCode) ? LETTER : A4;
}
