import type { Category } from './category';
import { mergeItemDetails } from './mergeDuplicates';
import type { Item } from './records';

/** Compares by code unit, which puts ISO timestamps in order of time. */
export const compareText = (a: string, b: string): number =>
  a < b ? -1 : Number(a > b);

const compareByCreation = (a: Item, b: Item): number =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

const compareByLatestPurchase = (a: Item, b: Item): number =>
  compareText(b.purchasedAt ?? '', a.purchasedAt ?? '');

const compareByLatestUpdate = (a: Item, b: Item): number =>
  compareText(b.updatedAt, a.updatedAt);

const keepFirstOfEachName = (items: Item[]): Item[] => {
  const seenNames = new Set<string>();
  return items.filter(({ normName }) => {
    const isFirst = !seenNames.has(normName);
    seenNames.add(normName);
    return isFirst;
  });
};

export const indexItemsByName = (
  items: Iterable<Item>,
  status: Item['status'],
): Map<string, Item> => {
  const index = new Map<string, Item>();
  for (const item of items) {
    if (item.status === status) {
      index.set(item.normName, item);
    }
  }
  return index;
};

/** Returns the groups in which `item` is listed. An item without a category is under `other`. */
export const getListedCategories = (
  item: Pick<Item, 'categories'>,
): Category[] => (item.categories.length > 0 ? item.categories : ['other']);

/** An unsorted item appears in no store's filter, and the user did not choose that. */
export const isUnsorted = ({ categories, catSource }: Item): boolean =>
  categories.length === 0 ||
  (catSource !== 'user' && categories.every(category => category === 'other'));

/** Returns the open items, oldest first. */
export const getOpenItems = (items: Iterable<Item>): Item[] =>
  [...items].filter(item => item.status === 'open').sort(compareByCreation);

/** Returns the purchased items, latest purchase first. */
export const getPurchasedItems = (items: Iterable<Item>): Item[] =>
  [...items]
    .filter(item => item.status === 'purchased')
    .sort(compareByLatestPurchase);

/** Returns one purchased or deleted item per name, latest purchase first. */
export const getPastItems = (items: Iterable<Item>): Item[] =>
  keepFirstOfEachName(
    [...items]
      .filter(item => item.status !== 'open')
      .sort(compareByLatestPurchase),
  );

/** Returns the deleted items whose restoration would change the list, latest first. */
export const getRestorableItems = (items: Item[]): Item[] => {
  const openItems = indexItemsByName(items, 'open');
  return items
    .filter(item => {
      const openItem = openItems.get(item.normName);
      return (
        item.status === 'deleted' &&
        (!openItem || mergeItemDetails(openItem, item) !== openItem)
      );
    })
    .sort(compareByLatestUpdate);
};
