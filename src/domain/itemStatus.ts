import { indexItemsByName } from './itemQueries';
import { mergeItemDetails } from './mergeDuplicates';
import type { Item } from './records';
import {
  formatTimestamp,
  stampUserChange,
  type ChangeOrigin,
} from './timestamps';

export const markPurchased = (item: Item, origin: ChangeOrigin): Item =>
  stampUserChange(
    { ...item, status: 'purchased', purchasedAt: formatTimestamp(origin.time) },
    origin,
  );

export const markDeleted = (item: Item, origin: ChangeOrigin): Item =>
  stampUserChange({ ...item, status: 'deleted' }, origin);

export const markOpen = (item: Item, origin: ChangeOrigin): Item =>
  stampUserChange({ ...item, status: 'open', purchasedAt: null }, origin);

/** Returns the changes that open `item`, or merge it into an open item of the same `normName`. */
export const reopenItem = (
  item: Item,
  items: Iterable<Item>,
  origin: ChangeOrigin,
): Item[] => {
  const openItem = indexItemsByName(items, 'open').get(item.normName);
  return openItem
    ? [
        stampUserChange(mergeItemDetails(openItem, item), origin),
        markDeleted(item, origin),
      ]
    : [markOpen(item, origin)];
};

/** Returns the changes that give a deleted `item` its prior status. */
export const revertDeletion = (
  item: Item,
  items: Iterable<Item>,
  origin: ChangeOrigin,
): Item[] =>
  item.purchasedAt
    ? [stampUserChange({ ...item, status: 'purchased' }, origin)]
    : reopenItem(item, items, origin);
