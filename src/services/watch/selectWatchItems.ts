import { millisecondsInHour } from 'date-fns/constants';
import {
  STORE_CATEGORIES,
  type Category,
  type StoreCategory,
} from '../../domain/category';
import { compareText, getPurchasedItems } from '../../domain/itemQueries';
import type { Item } from '../../domain/records';
import { formatTimestamp } from '../../domain/timestamps';
import {
  encodeJson,
  removeLoneSurrogates,
  type WatchItem,
  type WatchSnapshot,
} from './watchProtocol';

const MAX_CHECKED_ITEMS = 50;

type ItemSelection = Pick<WatchSnapshot, 'items' | 'truncatedCategories'>;

const isStoreCategory = (category: Category): category is StoreCategory =>
  category !== 'other';

const buildWatchItem = (item: Item): WatchItem => ({
  id: item.id,
  name: removeLoneSurrogates(item.name),
  quantity: item.quantity && removeLoneSurrogates(item.quantity),
  categories: item.categories.filter(isStoreCategory),
  isChecked: item.status === 'purchased',
  updatedAt: Date.parse(item.updatedAt),
});

/** Returns the open and the recently checked items, oldest first, so that a check moves no row. */
const getCandidates = (allItems: Iterable<Item>, time: number): Item[] => {
  const items = [...allItems];
  const checkedSince = formatTimestamp(time - millisecondsInHour);
  const checkedItems = getPurchasedItems(
    items.filter(item => (item.purchasedAt ?? '') > checkedSince),
  );
  return items
    .filter(item => item.status === 'open')
    .concat(checkedItems.slice(0, MAX_CHECKED_ITEMS))
    .sort((a, b) => compareText(a.createdAt, b.createdAt));
};

/** Yields the first item of every group, then the second item of every group, and so on. */
function* interleaveGroups(groups: Item[][]): Generator<Item> {
  const maxLength = Math.max(...groups.map(group => group.length));
  for (let index = 0; index < maxLength; index += 1) {
    for (const group of groups) {
      if (index < group.length) {
        yield group[index];
      }
    }
  }
}

/** Returns the items for a snapshot. Their JSON takes at most `maxBytes`. */
export const selectWatchItems = (
  allItems: Iterable<Item>,
  time: number,
  maxBytes: number,
): ItemSelection => {
  const candidates = getCandidates(allItems, time);
  const groups = STORE_CATEGORIES.map(category =>
    candidates.filter(item => item.categories.includes(category)),
  );

  const selectedItems = new Map<Item, WatchItem>();
  let byteCount = 0;
  for (const item of interleaveGroups(groups)) {
    if (!selectedItems.has(item)) {
      const watchItem = buildWatchItem(item);
      byteCount += encodeJson(watchItem).length + ','.length;
      if (byteCount > maxBytes) {
        break;
      }
      selectedItems.set(item, watchItem);
    }
  }

  return {
    items: candidates.flatMap(item => selectedItems.get(item) ?? []),
    truncatedCategories: STORE_CATEGORIES.filter((_category, index) =>
      groups[index].some(
        item => item.status === 'open' && !selectedItems.has(item),
      ),
    ),
  };
};
