import type { Dictionary } from '../categorization/dictionary';
import {
  countLeadingPhraseWords,
  isKnownTerm,
} from '../categorization/findPhrase';
import { toLookupWords } from '../categorization/lookupWords';
import { MAX_NAME_LENGTH, MAX_QUANTITY_LENGTH } from './limits';
import { stripListMarkers } from './splitLine';

export interface NameAndQuantity {
  name: string;
  quantity?: string;
}

const DIGIT = /\d/;
const NAME_CHARACTER = /[\p{L}\p{So}]/u;
// Twice the limits, because `length` counts UTF-16 code units.
const MAX_PART_LENGTH = 2 * (MAX_NAME_LENGTH + MAX_QUANTITY_LENGTH);

/** Checks whether a term spans the end of `quantity`: "7 up", "2 can openers". */
const isQuantityInsideTerm = (
  quantity: string,
  text: string,
  dictionary: Dictionary,
): boolean => {
  const words = toLookupWords(text);
  const quantityWordCount = toLookupWords(quantity).length;
  const lastIndex = quantityWordCount - 1;
  return (
    countLeadingPhraseWords(words, dictionary) > quantityWordCount ||
    (lastIndex > 0 &&
      !dictionary.patterns.partitive.test(text.slice(quantity.length)) &&
      countLeadingPhraseWords(words.slice(lastIndex), dictionary) > 1)
  );
};

const matchLeadingAmount = (
  text: string,
  dictionary: Dictionary,
): NameAndQuantity | undefined => {
  const [, quantity, name = ''] =
    dictionary.patterns.leadingAmount.exec(text) ?? [];
  return quantity && !isQuantityInsideTerm(quantity, text, dictionary)
    ? { name, quantity }
    : undefined;
};

const matchLeadingCount = (
  text: string,
  dictionary: Dictionary,
): NameAndQuantity | undefined => {
  const { leadingCount, sizeUnit, dimensions } = dictionary.patterns;
  const [, quantity, name = ''] = leadingCount.exec(text) ?? [];
  return quantity &&
    !sizeUnit.test(name) &&
    !dimensions.test(text) &&
    !isQuantityInsideTerm(quantity, text, dictionary)
    ? { name, quantity }
    : undefined;
};

/**
 * Finds a quantity at the start of `text`. The name is the unchanged rest of
 * `text`, and is empty while the user has typed only the quantity.
 */
export const matchLeadingQuantity = (
  text: string,
  dictionary: Dictionary,
): NameAndQuantity | undefined =>
  matchLeadingAmount(text, dictionary) ?? matchLeadingCount(text, dictionary);

const matchTrailingQuantity = (
  text: string,
  dictionary: Dictionary,
): NameAndQuantity | undefined => {
  if (!DIGIT.test(text)) {
    return undefined;
  }
  for (const pattern of dictionary.patterns.trailingQuantities) {
    const [, name, quantity] = pattern.exec(text) ?? [];
    if (name && quantity) {
      return isKnownTerm(text, dictionary) ? undefined : { name, quantity };
    }
  }
  return undefined;
};

const matchBracketedQuantity = (
  text: string,
  dictionary: Dictionary,
): NameAndQuantity | undefined => {
  const [, name, quantity] =
    (text.endsWith(')') && dictionary.patterns.bracketedQuantity.exec(text)) ||
    [];
  return name && quantity ? { name, quantity } : undefined;
};

const MATCHERS = [
  matchBracketedQuantity,
  matchLeadingQuantity,
  matchTrailingQuantity,
];

/** Separates the quantity from one part. Ambiguous text stays in the name. */
export const extractQuantity = (
  part: string,
  dictionary: Dictionary,
): NameAndQuantity => {
  if (part.length > MAX_PART_LENGTH) {
    return { name: part };
  }
  for (const matchQuantity of MATCHERS) {
    const match = matchQuantity(part, dictionary);
    if (match?.quantity) {
      const name = stripListMarkers(match.name);
      // "6 cups" names a product; "2 lb" does not.
      const isBareUnit =
        dictionary.patterns.amountOnly.test(part) &&
        !isKnownTerm(name, dictionary);
      if (
        !isBareUnit &&
        NAME_CHARACTER.test(name) &&
        match.quantity.length <= MAX_QUANTITY_LENGTH &&
        !dictionary.patterns.attributiveAmount.test(match.quantity)
      ) {
        return { name, quantity: match.quantity };
      }
    }
  }
  return { name: part };
};
