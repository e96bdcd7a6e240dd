import type { Lexicon } from './dictionary';
import { joinWords, type Phrase } from './segmentPhrases';
import { CLAUSE_BREAK } from './tokenizeName';

const STARTS_WITH_DIGIT = /^\d/;
const WORD = /[a-z][a-zñ\d]/;
const MAX_UNIT_SYMBOL_LENGTH = 2;

const isNumber = (phrase: Phrase | undefined): boolean =>
  STARTS_WITH_DIGIT.test(phrase?.tokens[0]?.word ?? '') && !phrase?.entry;

/** Checks for the unit of a size: "12 in", "500 ml". */
const isUnit = (
  key: string,
  previousPhrase: Phrase | undefined,
  lexicon: Lexicon,
): boolean =>
  isNumber(previousPhrase) &&
  (key.length <= MAX_UNIT_SYMBOL_LENGTH ||
    lexicon.grammarIndex.sizeUnits.has(key));

/** Checks for a function word, a number, a verb or a symbol: none names a product. */
const isFiller = (phrase: Phrase, lexicon: Lexicon): boolean => {
  const [token, secondToken] = phrase.tokens;
  if (!token || secondToken) {
    return false;
  }
  const { numberWords, shoppingVerbs } = lexicon.grammarIndex;
  return (
    token.stem === '' ||
    !WORD.test(token.word) ||
    isNumber(phrase) ||
    numberWords.has(token.word) ||
    shoppingVerbs.has(token.word)
  );
};

const isClauseBoundary = (
  key: string,
  previousPhrase: Phrase | undefined,
  { grammarIndex }: Lexicon,
): boolean =>
  key === CLAUSE_BREAK ||
  (grammarIndex.prepositions.has(key) &&
    // The "in" of "plug-in camera" belongs to a descriptor.
    !grammarIndex.descriptors.has(
      joinWords(previousPhrase?.tokens ?? []) + key,
    ));

/**
 * Splits at prepositions and punctuation, and drops fillers. Each clause lists
 * its phrases from the head noun outwards.
 */
export const splitClauses = (
  phrases: Phrase[],
  lexicon: Lexicon,
): Phrase[][] => {
  const clauses: Phrase[][] = [[]];
  phrases.forEach((phrase, index) => {
    const key = joinWords(phrase.tokens);
    const previousPhrase = phrases[index - 1];
    if (key !== CLAUSE_BREAK && isUnit(key, previousPhrase, lexicon)) {
      return;
    }
    if (isClauseBoundary(key, previousPhrase, lexicon)) {
      clauses.push([]);
    } else if (!isFiller(phrase, lexicon)) {
      clauses[clauses.length - 1]?.push(phrase);
    }
  });
  return clauses
    .filter(clause => clause.length > 0)
    .map(clause =>
      lexicon.grammar.headPosition === 'first' ? clause : clause.reverse(),
    );
};
