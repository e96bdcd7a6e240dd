import type { Lexicon } from './dictionary';
import { joinWords, type Phrase } from './segmentPhrases';
import { CLAUSE_BREAK } from './tokenizeName';

const STARTS_WITH_DIGIT = /^\d/;

/** Checks for a function word, a size or a verb, none of which names a product. */
const isFiller = ({ tokens, entry }: Phrase, lexicon: Lexicon): boolean => {
  const key = joinWords(tokens);
  return (
    (tokens.length === 1 && tokens[0]?.stem === '') ||
    (!entry &&
      (key.length === 1 ||
        STARTS_WITH_DIGIT.test(key) ||
        lexicon.grammarIndex.shoppingVerbs.has(key)))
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
