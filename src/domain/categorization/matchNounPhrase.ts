import { CATEGORIES, type Category } from '../category';
import type { DictionaryMatch, Lexicon } from './dictionary';
import { joinWords, type Phrase } from './segmentPhrases';
import { CLAUSE_BREAK } from './tokenizeName';
import { countCategory } from './wordStatistics';

const STARTS_WITH_DIGIT = /^\d/;

const isFiller = ({ tokens, entry }: Phrase, lexicon: Lexicon): boolean =>
  tokens.length === 1 &&
  (tokens[0]?.stem === '' ||
    (!entry &&
      (STARTS_WITH_DIGIT.test(joinWords(tokens)) ||
        lexicon.grammarIndex.shoppingVerbs.has(joinWords(tokens)))));

/** Splits at prepositions and punctuation. Each clause lists its head first. */
export const splitClauses = (
  phrases: Phrase[],
  lexicon: Lexicon,
): Phrase[][] => {
  const clauses: Phrase[][] = [[]];
  phrases.forEach((phrase, index) => {
    const key = joinWords(phrase.tokens);
    // After a number, "in" is a unit: "12 in pipe".
    const followsNumber = STARTS_WITH_DIGIT.test(
      phrases[index - 1]?.tokens[0]?.word ?? '',
    );
    if (
      key === CLAUSE_BREAK ||
      (lexicon.grammarIndex.prepositions.has(key) &&
        !(followsNumber && key === 'in'))
    ) {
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

const isWeak = (phrase: Phrase, lexicon: Lexicon): boolean =>
  lexicon.grammarIndex.weakWords.has(joinWords(phrase.tokens));

export const matchDecidingModifier = (
  clauses: Phrase[][],
  lexicon: Lexicon,
): DictionaryMatch | undefined => {
  for (const { tokens } of clauses[0] ?? []) {
    const categories = lexicon.grammarIndex.decidingModifiers.get(
      joinWords(tokens),
    );
    if (categories) {
      return { categories };
    }
  }
  return undefined;
};

export const matchHeadPhrase = (
  clauses: Phrase[][],
  lexicon: Lexicon,
): DictionaryMatch | undefined =>
  clauses[0]?.find(phrase => !isWeak(phrase, lexicon))?.entry;

export const matchInnerPhrase = (
  clauses: Phrase[][],
  lexicon: Lexicon,
): DictionaryMatch | undefined =>
  clauses.flat().find(phrase => phrase.entry && !isWeak(phrase, lexicon))
    ?.entry;

export const matchWeakPhrase = (
  clauses: Phrase[][],
): DictionaryMatch | undefined => clauses[0]?.[0]?.entry;

export const matchWordUsage = (
  clauses: Phrase[][],
  lexicon: Lexicon,
): DictionaryMatch | undefined => {
  const samples: Category[][] = clauses.flat().flatMap(({ tokens }) => {
    const usage = lexicon.wordStatistics.get(tokens[0]?.stem ?? '');
    return usage ? [...usage.asHead, ...usage.asModifier] : [];
  });
  const categories = CATEGORIES.filter(
    category => countCategory(samples, category) / (samples.length + 1) >= 0.65,
  );
  return categories.length > 0 ? { categories } : undefined;
};
