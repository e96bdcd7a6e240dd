import type { Lexicon } from './dictionary';
import { joinWords, type Phrase } from './segmentPhrases';

/** A phrase of a name, with its share in the vote for a category. */
export interface WeightedPhrase {
  phrase: Phrase;
  role: 'head' | 'modifier' | 'weak';
  weight: number;
}

export const WEIGHTS = {
  head: 1,
  modifier: 0.9,
  /** Generic nouns and descriptors. */
  weak: 0.45,
  /** A brand in a product title, wherever it stands. */
  brand: 1.1,
  /** Factor for a food, which is often only a flavour or a scent. */
  food: 0.55,
  /** Factor for a term of several words. */
  multiword: 1.2,
  /** Factor for a phrase after a preposition. */
  laterClause: 0.65,
};

// From this length a name is a product title, whose last word is often no head.
const MIN_TITLE_WORDS = 4;

export const isWeakPhrase = (phrase: Phrase, lexicon: Lexicon): boolean =>
  lexicon.grammarIndex.weakWords.has(joinWords(phrase.tokens));

export const isBrand = (phrase: Phrase, lexicon: Lexicon): boolean =>
  lexicon.brandKeys.has(joinWords(phrase.tokens));

export const isFood = ({ entry }: Phrase): boolean =>
  entry?.categories.length === 1 && entry.categories[0] === 'grocery';

export const isProductTitle = (
  [mainClause = []]: Phrase[][],
  lexicon: Lexicon,
): boolean =>
  lexicon.grammar.headPosition === 'last' &&
  mainClause.flatMap(phrase => phrase.tokens).length >= MIN_TITLE_WORDS;

/** Assigns roles and weights. The head is the first phrase that is not weak. */
export const weighPhrases = (
  clauses: Phrase[][],
  lexicon: Lexicon,
): WeightedPhrase[] => {
  const phrases = clauses.flat();
  const head = phrases.find(phrase => !isWeakPhrase(phrase, lexicon));
  const isTitle = isProductTitle(clauses, lexicon);

  const getWeight = (phrase: Phrase): number => {
    if (isTitle && isBrand(phrase, lexicon)) {
      return WEIGHTS.brand;
    }
    const foodFactor = isFood(phrase) ? WEIGHTS.food : 1;
    if (phrase === head) {
      return WEIGHTS.head * (isTitle ? foodFactor : 1);
    }
    return (
      WEIGHTS.modifier *
      foodFactor *
      (clauses[0]?.includes(phrase) ? 1 : WEIGHTS.laterClause)
    );
  };

  return phrases.map(phrase =>
    isWeakPhrase(phrase, lexicon)
      ? { phrase, role: 'weak', weight: WEIGHTS.weak }
      : {
          phrase,
          role: phrase === head ? 'head' : 'modifier',
          weight:
            getWeight(phrase) *
            (phrase.tokens.length > 1 ? WEIGHTS.multiword : 1),
        },
  );
};
