import type { Dictionary } from '../categorization/dictionary';
import { extractQuantity } from './extractQuantity';
import { formatName } from './formatName';
import {
  countCodePoints,
  MAX_INPUT_LENGTH,
  MAX_ITEMS_PER_LINE,
  MAX_NAME_LENGTH,
} from './limits';
import { normalizeName } from './normalizeName';
import { splitLine } from './splitLine';

export interface ParsedItem {
  /** Display form, as `formatName` returns it. */
  name: string;
  normName: string;
  quantity?: string;
}

export interface ParsedLine {
  /** Unique by `normName`, in input order. */
  items: ParsedItem[];
  /** Number of parts that repeated an earlier item of the same input. */
  duplicateCount: number;
  /** Parts, as typed, whose name exceeds `MAX_NAME_LENGTH`. */
  tooLongParts: string[];
  /** Parts, as typed, that follow the first `MAX_ITEMS_PER_LINE` items. */
  overflowParts: string[];
  /** True when the input exceeds `MAX_INPUT_LENGTH`; nothing is parsed then. */
  isInputTooLong: boolean;
}

// A code point is at most 2 code units, so a huge paste is refused uncounted.
const exceedsInputLimit = (text: string): boolean =>
  text.length > 2 * MAX_INPUT_LENGTH ||
  countCodePoints(text) > MAX_INPUT_LENGTH;

/** Parses typed or pasted text into items. */
export const parseLine = (text: string, dictionary: Dictionary): ParsedLine => {
  const result: ParsedLine = {
    items: [],
    duplicateCount: 0,
    tooLongParts: [],
    overflowParts: [],
    isInputTooLong: exceedsInputLimit(text),
  };
  if (result.isInputTooLong) {
    return result;
  }

  const itemsByNormName = new Map<string, ParsedItem>();
  for (const part of splitLine(text, dictionary)) {
    const { name, quantity } = extractQuantity(part, dictionary);
    const normName = normalizeName(name);
    if (normName === '') {
      continue;
    }
    const earlierItem = itemsByNormName.get(normName);
    if (countCodePoints(name) > MAX_NAME_LENGTH) {
      result.tooLongParts.push(part);
    } else if (earlierItem) {
      result.duplicateCount += 1;
      earlierItem.quantity = quantity ?? earlierItem.quantity;
    } else if (itemsByNormName.size === MAX_ITEMS_PER_LINE) {
      result.overflowParts.push(part);
    } else {
      itemsByNormName.set(normName, {
        name: formatName(name),
        normName,
        quantity,
      });
    }
  }
  return { ...result, items: [...itemsByNormName.values()] };
};
