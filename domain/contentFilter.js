// `require` selects the CommonJS entry under every export condition; Metro cannot load the ES one.
const {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  pattern,
  RegExpMatcher,
} = require('obscenity');

// Each has an ordinary meaning on site: drain cock, bastard file, prick punch, dry-stone dyke, log
// chinking, kitchen-cum-diner, 110 V tranny, retarding a set. Reports cover their other uses.
const TRADE_WORDS = ['bastard', 'chink', 'cock', 'cum', 'dyke', 'prick', 'retard', 'sex', 'tranny'];

// Their patterns match names and common words, such as "assorted", "assy" and "Negro Marquina".
const AMBIGUOUS_WORDS = ['anal', 'ass', 'dick', 'hooker', 'negro', 'scat'];

const ALLOWED_TERMS = ['fagot', 'fukuda', 'penistone', 'rapeseed', 'shiitake', 'wankel'];

// The matcher reads digits as letters, so it would find words in sizes and part numbers.
const PART_NUMBER = /\d.*\d/;

let matcher;

// Compiling the patterns is deferred, so that it adds nothing to launch.
function getMatcher() {
  if (matcher) return matcher;
  const removedWords = [...TRADE_WORDS, ...AMBIGUOUS_WORDS];
  const { blacklistedTerms, whitelistedTerms } = new DataSet()
    .addAll(englishDataset)
    .removePhrasesIf((phrase) => removedWords.includes(phrase.metadata.originalWord))
    .addPhrase((phrase) => phrase.addPattern(pattern`asshole`))
    .build();
  matcher = new RegExpMatcher({
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
    ...englishRecommendedTransformers,
  });
  return matcher;
}

/** The first word of `text` that the forum does not allow, as typed, or undefined. */
export function findOffensiveWord(text) {
  const distinctWords = [...new Set(text.match(/[\p{L}\p{N}@$*]+/gu))];
  const words = distinctWords.filter((word) => !PART_NUMBER.test(word));
  // One pass clears most posts. Checking each word rules out a match that spans two of them.
  if (!getMatcher().hasMatch(words.join('\n'))) return undefined;
  return words.find((word) => getMatcher().hasMatch(word));
}
