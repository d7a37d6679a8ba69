import { findLikelyDuplicate } from './contacts';

const CONTACTS = [
  { name: 'Tom and Priya Marsh', phone: '07700 900736', email: '' },
  { name: 'Café Rénard Ltd', phone: '', email: 'luc@caferenard.example' },
  { name: 'Ηλίας Παππάς', phone: '999', email: '' },
];

test.each([
  ['name', 'a name in another order', { name: 'Marsh, Tom & Priya' }, 0],
  ['name', 'a name without accents or Ltd', { name: ' cafe  renard' }, 1],
  ['name', 'a Greek name in capitals', { name: 'ΗΛΙΑΣ ΠΑΠΠΑΣ' }, 2],
  ['phone', 'a number with a country code', { name: 'T. M.', phone: '+44 (0)7700-900736' }, 0],
  ['email', 'an address in capitals', { name: 'Luc', email: 'Luc@CafeRenard.example ' }, 1],
])('matches by %s: %s', (field, description, candidate, index) => {
  expect(findLikelyDuplicate(CONTACTS, candidate)).toEqual({ contact: CONTACTS[index], field });
});

test.each([
  ['empty fields', { name: '', phone: '', email: '' }],
  ['a shared surname', { name: 'Anna Marsh' }],
  ['a number too short to identify anyone', { name: 'Anna', phone: '999' }],
])('does not match %s', (description, candidate) => {
  expect(findLikelyDuplicate(CONTACTS, candidate)).toBeNull();
});
