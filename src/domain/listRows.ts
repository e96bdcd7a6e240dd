import { CATEGORIES, type Category } from './category';
import {
  getListedCategories,
  getOpenItems,
  getPurchasedItems,
} from './itemQueries';
import type { Item } from './records';

export type ListGroup = Category | 'purchased';

export interface HeaderRow {
  type: 'header';
  key: string;
  group: ListGroup;
  itemCount: number;
}

export interface ItemRow {
  type: 'item';
  key: string;
  group: ListGroup;
  itemId: string;
  isFirst: boolean;
  isLast: boolean;
}

export type ListRow = HeaderRow | ItemRow;

export const buildItemRows = (group: ListGroup, items: Item[]): ItemRow[] =>
  items.map(({ id }, index) => ({
    type: 'item',
    key: `${group}:${id}`,
    group,
    itemId: id,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));

/** Returns a header row followed by the item rows, or nothing for an empty group. */
export const buildGroupRows = (group: ListGroup, items: Item[]): ListRow[] =>
  items.length === 0
    ? []
    : [
        { type: 'header', key: group, group, itemCount: items.length },
        ...buildItemRows(group, items),
      ];

/** Returns the rows of the List: an open item under each of its categories, then the purchased items. */
export const buildListRows = (items: Item[]): ListRow[] => {
  const openItems = getOpenItems(items);
  return [
    ...CATEGORIES.flatMap(category =>
      buildGroupRows(
        category,
        openItems.filter(item => getListedCategories(item).includes(category)),
      ),
    ),
    ...buildGroupRows('purchased', getPurchasedItems(items)),
  ];
};
