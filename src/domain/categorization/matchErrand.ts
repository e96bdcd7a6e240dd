import type { DictionaryMatch, Lexicon } from './dictionary';
import { findEntry, joinWords, type Phrase } from './segmentPhrases';
import type { Token } from './tokenizeName';

const MAX_VERB_WORDS = 3;

/** Returns the number of leading tokens that form one of `verbs`, or 0. */
const countVerbTokens = (
  tokens: Token[],
  verbs: { has: (key: string) => boolean },
): number => {
  let count = Math.min(tokens.length, MAX_VERB_WORDS);
  while (count > 0 && !verbs.has(joinWords(tokens.slice(0, count)))) {
    count -= 1;
  }
  return count;
};

/** Checks whether the first word starts a longer term, as in "post hole digger". */
const startsWithProduct = (tokens: Token[], lexicon: Lexicon): boolean =>
  [2, 3, 4].some(
    count =>
      count <= tokens.length && findEntry(tokens.slice(0, count), lexicon),
  );

/** Removes leading verbs and articles: "go get some milk" becomes "milk". */
export const stripShoppingVerbs = (
  tokens: Token[],
  lexicon: Lexicon,
): Token[] => {
  if (tokens.length <= 1 || startsWithProduct(tokens, lexicon)) {
    return tokens;
  }
  const { shoppingVerbs, errandVerbs } = lexicon.grammarIndex;
  if (countVerbTokens(tokens, errandVerbs) > 0) {
    return tokens;
  }
  const count =
    countVerbTokens(tokens, shoppingVerbs) || (tokens[0]?.stem === '' ? 1 : 0);
  return count > 0 && count < tokens.length
    ? stripShoppingVerbs(tokens.slice(count), lexicon)
    : tokens;
};

/** Returns the runs of tokens that can hold the verb: German also puts it last. */
const getVerbPositions = (tokens: Token[], lexicon: Lexicon): Token[][] => [
  ...(startsWithProduct(tokens, lexicon) ? [] : [tokens]),
  ...(lexicon.grammar.hasFinalVerbs ? [tokens.slice(-1)] : []),
];

/** Matches by a verb such as "deposit" or "mail". */
export const matchErrandVerb = (
  tokens: Token[],
  lexicon: Lexicon,
): DictionaryMatch | undefined => {
  const { errandVerbs } = lexicon.grammarIndex;
  for (const run of getVerbPositions(tokens, lexicon)) {
    const categories = errandVerbs.get(
      joinWords(run.slice(0, countVerbTokens(run, errandVerbs))),
    );
    if (categories) {
      return { categories };
    }
  }
  return undefined;
};

/** Checks for a verb of a task that needs no store, as in "call the plumber". */
export const hasChoreVerb = (tokens: Token[], lexicon: Lexicon): boolean =>
  getVerbPositions(tokens, lexicon).some(
    run => countVerbTokens(run, lexicon.grammarIndex.choreVerbs) > 0,
  );

/** Matches a store that follows a function word, as in "milk from the bakery". */
export const matchStoreName = (
  phrases: Phrase[],
): DictionaryMatch | undefined =>
  phrases.find(
    ({ entry }, index) =>
      entry?.isStore && phrases[index - 1]?.tokens[0]?.stem === '',
  )?.entry;
