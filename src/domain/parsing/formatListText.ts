import type { Dictionary } from '../categorization/dictionary';
import type { NameAndQuantity } from './extractQuantity';
import { parseLine } from './parseLine';

const formatItemLine = (
  { name, quantity }: NameAndQuantity,
  dictionary: Dictionary,
): string => {
  if (!quantity) {
    return name;
  }
  // Brackets disambiguate lines such as "7 Up", for a quantity of 7.
  const plainLine = `${quantity} ${name}`;
  const [parsedItem] = parseLine(plainLine, dictionary).items;
  return parsedItem?.name === name && parsedItem.quantity === quantity
    ? plainLine
    : `${name} (${quantity})`;
};

/** Formats one item per line, such that `parseLine` returns the same items. */
export const formatListText = (
  items: readonly NameAndQuantity[],
  dictionary: Dictionary,
): string => items.map(item => formatItemLine(item, dictionary)).join('\n');
