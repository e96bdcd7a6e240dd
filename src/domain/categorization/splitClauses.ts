import type { Lexicon } from './dictionary';
import { joinWords, type Phrase } from './segmentPhrases';
import { CLAUSE_BREAK } from './tokenizeName';

const STARTS_WITH_DIGIT = /^\d/;
const HAS_TWO_LETTERS = /[a-z][a-z\d]/;

/** Checks for a function word, a size, a verb or a symbol: none names a product. */
const isFiller = ({ tokens, entry }: Phrase, lexicon: Lexicon): boolean => {
  const key = joinWords(tokens);
  if (tokens.length > 1) {
    return false;
  }
  return (
    tokens[0]?.stem === '' ||
    !HAS_TWO_LETTERS.test(key) ||
    lexicon.grammarIndex.shoppingVerbs.has(key) ||
    (!entry && STARTS_WITH_DIGIT.test(key))
  );
};

const isClauseBoundary = (
  phrase: Phrase,
  previousPhrase: Phrase | undefined,
  lexicon: Lexicon,
): boolean => {
  const key = joinWords(phrase.tokens);
  // After a number, "in" and "w" are units: "12 in pipe".
  const isUnit =
    STARTS_WITH_DIGIT.test(joinWords(previousPhrase?.tokens ?? [])) &&
    lexicon.grammar.sizeUnits.includes(key);
  return (
    key === CLAUSE_BREAK ||
    (lexicon.grammarIndex.prepositions.has(key) && !isUnit)
  );
};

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
    if (isClauseBoundary(phrase, phrases[index - 1], lexicon)) {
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
