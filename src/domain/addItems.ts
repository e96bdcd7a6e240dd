import { v4 as createUuid } from 'uuid';
import { categorizeItem } from './categorization/categorizeItem';
import type { Dictionary } from './categorization/dictionary';
import { indexItemsByName } from './itemQueries';
import { markOpen } from './itemStatus';
import { findOverrideCategories, type OverrideIndex } from './overrides';
import {
  parseLine,
  type ParsedItem,
  type ParsedLine,
} from './parsing/parseLine';
import type { Item } from './records';
import {
  formatTimestamp,
  stampUserChange,
  type ChangeOrigin,
} from './timestamps';

export interface ListContext {
  items: ReadonlyMap<string, Item>;
  overrides: OverrideIndex;
  dictionary: Dictionary;
  origin: ChangeOrigin;
}

export interface AdditionResult extends Omit<ParsedLine, 'items'> {
  /** New items and reopened purchased items, in the order typed. */
  addedItems: Item[];
  /** Open items that received a new quantity. */
  updatedItems: Item[];
}

const createItem = (
  parsedItem: ParsedItem,
  index: number,
  { overrides, dictionary, origin }: ListContext,
): Item => ({
  kind: 'item',
  id: createUuid(),
  ...parsedItem,
  ...categorizeItem(
    parsedItem.name,
    dictionary,
    findOverrideCategories(overrides, parsedItem.normName),
  ),
  status: 'open',
  purchasedAt: null,
  // The list is sorted by createdAt; the offset keeps the order of the line.
  createdAt: formatTimestamp(origin.time + index),
  updatedAt: formatTimestamp(origin.time),
  deviceId: origin.deviceId,
});

/** Parses `text` and returns the resulting changes to the list. */
export const planAddition = (
  text: string,
  context: ListContext,
): AdditionResult => {
  const { items, dictionary, origin } = context;
  const { items: parsedItems, ...parsedLine } = parseLine(text, dictionary);
  const openItems = indexItemsByName(items.values(), 'open');
  const purchasedItems = indexItemsByName(items.values(), 'purchased');
  const result: AdditionResult = {
    ...parsedLine,
    addedItems: [],
    updatedItems: [],
  };

  parsedItems.forEach((parsedItem, index) => {
    const { normName, quantity } = parsedItem;
    const openItem = openItems.get(normName);
    const purchasedItem = purchasedItems.get(normName);
    if (openItem && quantity && quantity !== openItem.quantity) {
      result.updatedItems.push(
        stampUserChange({ ...openItem, quantity }, origin),
      );
    } else if (openItem) {
      result.duplicateCount += 1;
    } else if (purchasedItem) {
      result.addedItems.push({
        ...markOpen(purchasedItem, origin),
        quantity: quantity ?? purchasedItem.quantity,
      });
    } else {
      result.addedItems.push(createItem(parsedItem, index, context));
    }
  });
  return result;
};
