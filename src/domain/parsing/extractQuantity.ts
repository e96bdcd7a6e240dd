import type { Dictionary } from '../categorization/dictionary';
import {
  countLeadingPhraseWords,
  isKnownTerm,
} from '../categorization/findPhrase';
import { toLookupWords } from '../categorization/lookupWords';
import { isProductSize } from './isProductSize';
import { MAX_NAME_LENGTH, MAX_QUANTITY_LENGTH } from './limits';
import { stripListMarkers } from './splitLine';

export interface NameAndQuantity {
  name: string;
  quantity?: string;
}

type QuantityMatcher = (
  text: string,
  dictionary: Dictionary,
) => Required<NameAndQuantity> | undefined;

// Twice the limits, because `length` counts UTF-16 code units.
const MAX_PART_LENGTH = 2 * (MAX_NAME_LENGTH + MAX_QUANTITY_LENGTH);
const DIGIT = /\d/;
const NAME_CHARACTER = /[\p{L}\p{So}]/u;
// "2 x 4 lumber", but not "2 x 9V batteries".
const LEADING_DIMENSIONS = /^\d+ ?[x×*] ?\d+(?![a-z\d])/i;
// "6x bagels", "6 x bagels" and "x6 bagels".
const LEADING_MULTIPLIER = /^(?:(\d+) ?[x×*]|[x×*] ?(\d+)) /i;
const BRACKETED_QUANTITY = /^(.+) \((?:[x×](\d+)|(\d+)[x×]|([^()]+))\)$/i;
const TRAILING_COUNTS = [
  /^(.+) [x×*](\d+)$/i,
  // No digit precedes the sign: "lumber 2 x 4" is a name.
  /^(.*\D) [x×*] (\d+)$/i,
  /^(.*[^\d ])×(\d+)$/,
  /^(.+) (\d+) ?[x×]$/i,
  /^(.+)(?::| [-–]) (\d+)$/,
];
const TRAILING_DELIMITER = /(?::| [-–])$/;

/** Returns each split of `text` at a space, from left to right. */
const splitAtSpaces = (text: string): [left: string, right: string][] =>
  Array.from(text.matchAll(/ /g), ({ index }) => [
    text.slice(0, index),
    text.slice(index + 1),
  ]);

/** Checks whether a term spans the end of `quantity`: "7 up", "2 can openers". */
const isQuantityInsideTerm = (
  quantity: string,
  rest: string,
  dictionary: Dictionary,
): boolean => {
  const quantityWords = toLookupWords(quantity);
  const restWords = toLookupWords(rest);
  const isSpanned = (leadingWords: string[]): boolean =>
    countLeadingPhraseWords([...leadingWords, ...restWords], dictionary) >
    leadingWords.length;
  return (
    isSpanned(quantityWords) ||
    (quantityWords.length > 1 &&
      !dictionary.patterns.partitive.test(rest) &&
      isSpanned(quantityWords.slice(-1)))
  );
};

const matchLeadingMultiplier: QuantityMatcher = (text, { patterns }) => {
  const [prefix = '', countBefore, countAfter] =
    LEADING_MULTIPLIER.exec(text) ?? [];
  const quantity = countBefore ?? countAfter ?? '';
  return patterns.count.test(quantity)
    ? { name: text.slice(prefix.length), quantity }
    : undefined;
};

/**
 * Finds the longest quantity at the start of `text`. The name is the unchanged
 * rest of `text`, and is empty while the user has typed only the quantity.
 */
export const matchLeadingQuantity: QuantityMatcher = (text, dictionary) => {
  const { isAmount, count, partitive, sizeUnit } = dictionary.patterns;
  const hasDimensions = LEADING_DIMENSIONS.test(text);
  const multiplierMatch = hasDimensions
    ? undefined
    : matchLeadingMultiplier(text, dictionary);
  if (multiplierMatch) {
    return multiplierMatch;
  }
  for (const [quantity, rest] of splitAtSpaces(text).reverse()) {
    const isQuantity =
      isAmount(quantity) ||
      (count.test(quantity) && !hasDimensions && !sizeUnit.test(rest));
    if (isQuantity && !isQuantityInsideTerm(quantity, rest, dictionary)) {
      return { name: rest.replace(partitive, ''), quantity };
    }
  }
  return undefined;
};

const matchBracketedQuantity: QuantityMatcher = (text, { patterns }) => {
  const [, name, countAfter, countBefore, content] =
    BRACKETED_QUANTITY.exec(text) ?? [];
  const quantity = countAfter ?? countBefore ?? content ?? '';
  return name && (patterns.count.test(quantity) || patterns.isAmount(quantity))
    ? { name, quantity }
    : undefined;
};

const matchTrailingAmount: QuantityMatcher = (text, { patterns }) => {
  const [name, quantity] =
    splitAtSpaces(text).find(
      ([, right]) => DIGIT.test(right) && patterns.isAmount(right),
    ) ?? [];
  return name && quantity
    ? { name: name.replace(TRAILING_DELIMITER, ''), quantity }
    : undefined;
};

const matchTrailingCount: QuantityMatcher = (text, { patterns }) => {
  for (const pattern of TRAILING_COUNTS) {
    const [, name, quantity] = pattern.exec(text) ?? [];
    if (name && quantity && patterns.count.test(quantity)) {
      return { name, quantity };
    }
  }
  return undefined;
};

const MATCHERS = [
  matchBracketedQuantity,
  matchLeadingQuantity,
  matchTrailingCount,
  matchTrailingAmount,
];

/** Separates the quantity from one part. Ambiguous text stays in the name. */
export const extractQuantity = (
  part: string,
  dictionary: Dictionary,
): NameAndQuantity => {
  const { isAmount, attributiveAmount } = dictionary.patterns;
  for (const matchQuantity of part.length > MAX_PART_LENGTH ? [] : MATCHERS) {
    const match = matchQuantity(part, dictionary);
    if (!match) {
      continue;
    }
    const name = stripListMarkers(match.name);
    // "6 cups" names a product; "2 lb" does not.
    const isBareUnit = isAmount(part) && !isKnownTerm(name, dictionary);
    // Brackets mark a quantity explicitly, which share text relies on.
    const isSize =
      matchQuantity !== matchBracketedQuantity &&
      isProductSize(match.quantity, name);
    if (
      !isBareUnit &&
      !isSize &&
      NAME_CHARACTER.test(name) &&
      match.quantity.length <= MAX_QUANTITY_LENGTH &&
      !attributiveAmount.test(match.quantity)
    ) {
      return { name, quantity: match.quantity };
    }
  }
  return { name: part };
};
