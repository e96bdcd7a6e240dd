import type { DictionaryEntry, DictionaryMatch, Lexicon } from './dictionary';
import { findEntry, joinWords, type Phrase } from './segmentPhrases';
import type { Token } from './tokenizeName';

interface KeySet {
  has: (key: string) => boolean;
}

const MAX_VERB_WORDS = 3;
const CASH_AMOUNT = /^(?:[$€£]\d[\d.]*|\d[\d.]*[$€£])$/;

/** Returns the leading tokens that form one of `verbs`, or an empty array. */
const findLeadingVerb = (tokens: Token[], verbs: KeySet): Token[] => {
  const verb = tokens.slice(0, MAX_VERB_WORDS);
  while (verb.length > 0 && !verbs.has(joinWords(verb))) {
    verb.pop();
  }
  return verb;
};

/** Returns the key of the first verb or, where verbs come last, the last word. */
const findVerbKey = (
  tokens: Token[],
  verbs: KeySet,
  lexicon: Lexicon,
): string =>
  joinWords(findLeadingVerb(tokens, verbs)) ||
  (lexicon.grammar.hasFinalVerbs
    ? joinWords(findLeadingVerb(tokens.slice(-1), verbs))
    : '');

/** Finds a longer term that starts with the first word: "post hole digger". */
const findLeadingTerm = (
  tokens: Token[],
  lexicon: Lexicon,
): DictionaryEntry | undefined =>
  [4, 3, 2]
    .filter(length => length <= tokens.length)
    .map(length => findEntry(tokens.slice(0, length), lexicon))
    .find(entry => entry !== undefined);

/** Removes leading verbs and articles: "go get some milk" becomes "milk". */
export const stripShoppingVerbs = (
  tokens: Token[],
  lexicon: Lexicon,
): Token[] => {
  const verbLength =
    findLeadingVerb(tokens, lexicon.grammarIndex.shoppingVerbs).length ||
    (tokens[0]?.stem === '' ? 1 : 0);
  return verbLength > 0 &&
    verbLength < tokens.length &&
    !findLeadingTerm(tokens, lexicon)
    ? stripShoppingVerbs(tokens.slice(verbLength), lexicon)
    : tokens;
};

/** Matches by a verb that decides the store, such as "deposit" or "mail". */
export const matchErrandVerb = (
  tokens: Token[],
  lexicon: Lexicon,
): DictionaryMatch | undefined => {
  const { errandVerbs } = lexicon.grammarIndex;
  const rule = errandVerbs.get(findVerbKey(tokens, errandVerbs, lexicon));
  if (!rule || tokens.some(token => rule.exceptions.has(token.word))) {
    return undefined;
  }
  const leadingTerm = findLeadingTerm(tokens, lexicon);
  const startsProductName =
    !lexicon.grammar.hasFinalVerbs &&
    leadingTerm?.categories.every(
      category => !rule.categories.includes(category),
    );
  return startsProductName ? undefined : { categories: rule.categories };
};

/** Matches a sum of money that modifies no noun: "$40 for Sam". */
export const matchCashAmount = (
  tokens: Token[],
): DictionaryMatch | undefined =>
  CASH_AMOUNT.test(joinWords(tokens.slice(0, 2))) && !tokens[2]?.stem
    ? { categories: ['bank'] }
    : undefined;

/** Checks for the verb of a task that is no purchase: "call the plumber". */
export const hasChoreVerb = (tokens: Token[], lexicon: Lexicon): boolean =>
  findVerbKey(tokens, lexicon.grammarIndex.choreVerbs, lexicon) !== '' &&
  !findLeadingTerm(tokens, lexicon);

/** Matches a store that follows a function word: "milk from the pharmacy". */
export const matchStoreName = (
  phrases: Phrase[],
): DictionaryMatch | undefined =>
  phrases.find(
    ({ entry }, index) =>
      entry?.kind === 'store' && phrases[index - 1]?.tokens[0]?.stem === '',
  )?.entry;
