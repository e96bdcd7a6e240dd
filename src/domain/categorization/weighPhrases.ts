import type { Lexicon } from './dictionary';
import { joinWords, type Phrase } from './segmentPhrases';

/** A phrase of a name, with its share in the vote for a category. */
export interface WeightedPhrase {
  phrase: Phrase;
  /** A weak phrase is a descriptor, or a generic noun in place of the head. */
  role: 'head' | 'modifier' | 'weak';
  weight: number;
}

const ROLE_WEIGHTS = { head: 1, modifier: 0.95, weak: 0.45 };
// In a product title, a brand is the best evidence wherever it stands.
const TITLE_BRAND_WEIGHT = 1.6;
// The dictionary has few `other` terms, so in a title each one says more.
const TITLE_OTHER_FACTOR = 1.3;
// A food that is not the head is often only a flavour or a scent.
const FOOD_FACTOR = 0.6;
// A modifier that is a product is often more specific than its head: "razor case".
const PRODUCT_MODIFIER_FACTOR = 1.5;
const MULTIWORD_FACTOR = 1.2;
const LATER_CLAUSE_FACTOR = 0.65;
// From this length a name is a product title, whose last word is often no head.
const MIN_TITLE_WORDS = 4;

const isDescriptor = (phrase: Phrase, lexicon: Lexicon): boolean =>
  lexicon.grammarIndex.descriptors.has(joinWords(phrase.tokens));

/** Checks for a phrase that is not the head while another phrase can be. */
export const isWeakPhrase = (phrase: Phrase, lexicon: Lexicon): boolean =>
  isDescriptor(phrase, lexicon) ||
  lexicon.grammarIndex.genericNouns.has(joinWords(phrase.tokens));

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

/** Finds the first phrase that is not weak, or a material used as a noun. */
const findHead = (
  clauses: Phrase[][],
  lexicon: Lexicon,
): Phrase | undefined => {
  const [mainClause = []] = clauses;
  const [firstPhrase] = mainClause;
  // As in "wood for the table" and "madera tratada".
  const isMaterialNoun =
    firstPhrase?.entry &&
    isDescriptor(firstPhrase, lexicon) &&
    (lexicon.grammar.headPosition === 'first' ||
      mainClause.every(phrase => isWeakPhrase(phrase, lexicon)));
  return isMaterialNoun
    ? firstPhrase
    : clauses.flat().find(phrase => !isWeakPhrase(phrase, lexicon));
};

/** Assigns a role and a weight to each phrase of the clauses. */
export const weighPhrases = (
  clauses: Phrase[][],
  lexicon: Lexicon,
): WeightedPhrase[] => {
  const phrases = clauses.flat();
  const head = findHead(clauses, lexicon);
  const headIndex = head ? phrases.indexOf(head) : phrases.length;
  const isTitle = isProductTitle(clauses, lexicon);

  return phrases.map((phrase, index) => {
    const isHead = index === headIndex;
    if (index < headIndex || (!isHead && isDescriptor(phrase, lexicon))) {
      return { phrase, role: 'weak', weight: ROLE_WEIGHTS.weak };
    }
    const role = isHead ? 'head' : 'modifier';
    if (isTitle && isBrand(phrase, lexicon)) {
      return { phrase, role, weight: TITLE_BRAND_WEIGHT };
    }
    let weight = ROLE_WEIGHTS[role];
    if (isFood(phrase) && (isTitle || !isHead)) {
      weight *= FOOD_FACTOR;
    }
    if (isTitle && phrase.entry?.categories.includes('other')) {
      weight *= TITLE_OTHER_FACTOR;
    }
    if (phrase.tokens.length > 1) {
      weight *= MULTIWORD_FACTOR;
    }
    // Spanish and French put an ordinary modifier after a preposition too.
    const isInLaterClause =
      lexicon.grammar.headPosition === 'last' && !clauses[0]?.includes(phrase);
    if (!isHead && isInLaterClause) {
      weight *= LATER_CLAUSE_FACTOR;
    } else if (!isHead && !isTitle && phrase.entry && !isFood(phrase)) {
      weight *= PRODUCT_MODIFIER_FACTOR;
    }
    return { phrase, role, weight };
  });
};
