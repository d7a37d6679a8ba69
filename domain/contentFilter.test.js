import { readLearningArticles } from '../scripts/articles/readLearningArticles';
import { findOffensiveWord } from './contentFilter';

test.each([
  'ballcock, stopcock, ball cock, drain cock and a gas cock',
  'a 1/2" brass nipple, male to female',
  'screw it, caulk it and butt joint the ends',
  'a bastard file and a prick punch',
  'bastard tuck pointing on a dry-stone dyke',
  'chinking a log wall',
  'a kitchen-cum-diner of 12 cu m',
  'the 110 V tranny',
  'sugar retards the set, as does a retarder or flame retardant',
  'assorted titanium bits, a valve assy and a gas analyser',
  'jobs in Scunthorpe, Penistone, Essex and Clitheroe',
  'part 717, 5h17-B or A55',
  'the pen is on the top shelf',
  'plaster it, Dick said',
])('allows "%s"', (text) => {
  expect(findOffensiveWord(text)).toBeUndefined();
});

test('allows every word of the learning articles', () => {
  const blocks = readLearningArticles().flatMap((article) => article.blocks);
  expect(findOffensiveWord(blocks.map((block) => block.text).join(' '))).toBeUndefined();
});

test.each(['shit', 'SHIT', 'sh1t', 'shiiiit', 'ｓｈｉｔ', 'f*ck', 'fucking', 'asshole'])(
  'finds "%s" as it was typed',
  (word) => {
    expect(findOffensiveWord(`What a ${word}, honestly.`)).toBe(word);
  },
);
