import { z } from 'zod/v3';
import type { ListContext } from './addItems';
import { categorizeItem } from './categorization/categorizeItem';
import { haveSameCategories, type Category } from './category';
import { indexItemsByName } from './itemQueries';
import { buildOverride, findOverrideCategories } from './overrides';
import { formatName } from './parsing/formatName';
import {
  countCodePoints,
  MAX_NAME_LENGTH,
  MAX_QUANTITY_LENGTH,
} from './parsing/limits';
import { normalizeName } from './parsing/normalizeName';
import { MAX_NOTE_LENGTH, type Item, type ListRecord } from './records';
import { stampUserChange } from './timestamps';

export interface ItemText {
  name: string;
  quantity: string;
  note: string;
}

export interface ItemEdit extends ItemText {
  categories: Category[];
}

export type ItemEditError = 'empty' | 'tooLong' | 'duplicate';

export const MAX_TEXT_LENGTHS: Record<keyof ItemText, number> = {
  name: MAX_NAME_LENGTH,
  quantity: MAX_QUANTITY_LENGTH,
  note: MAX_NOTE_LENGTH,
};

const createTextSchema = (field: keyof ItemText): z.ZodType<string> =>
  z
    .string()
    .refine(
      text => countCodePoints(text.trim()) <= MAX_TEXT_LENGTHS[field],
      'tooLong' satisfies ItemEditError,
    );

/** Returns the validation rules for an edit of `item`. Each message is an `ItemEditError`. */
export const createItemTextSchema = (
  item: Item,
  items: Iterable<Item>,
): z.ZodType<ItemText, z.ZodTypeDef, ItemText> => {
  const otherOpenItems = indexItemsByName(items, 'open');
  otherOpenItems.delete(item.normName);
  return z.object({
    name: createTextSchema('name')
      .refine(
        name => normalizeName(name) !== '',
        'empty' satisfies ItemEditError,
      )
      .refine(
        name => !otherOpenItems.has(normalizeName(name)),
        'duplicate' satisfies ItemEditError,
      ),
    quantity: createTextSchema('quantity'),
    note: createTextSchema('note'),
  });
};

/** Returns the categories and emoji of `item` under `name`, while the user has chosen none. */
export const categorizeRenamedItem = (
  item: Item,
  name: string,
  { overrides, dictionary }: Pick<ListContext, 'overrides' | 'dictionary'>,
): Pick<Item, 'categories' | 'emoji'> => {
  const normName = normalizeName(name);
  if (normName === item.normName) {
    return { categories: item.categories, emoji: item.emoji };
  }
  const { categories, catSource, emoji } = categorizeItem(
    name,
    dictionary,
    findOverrideCategories(overrides, item.normName) ??
      findOverrideCategories(overrides, normName),
  );
  return catSource === 'none'
    ? { categories: item.categories, emoji: item.emoji }
    : { categories, emoji };
};

/** Returns the edited item, followed by an override if the edit calls for one. */
export const planItemEdit = (
  item: Item,
  edit: ItemEdit,
  context: ListContext,
): ListRecord[] => {
  const { overrides, origin } = context;
  const derived = categorizeRenamedItem(item, edit.name, context);
  const hasEditedCategories = !haveSameCategories(
    edit.categories,
    derived.categories,
  );
  // With the source set to `user`, only an empty list still marks the item as unsorted.
  const staysUnsorted =
    item.catSource === 'none' &&
    !hasEditedCategories &&
    haveSameCategories(edit.categories, ['other']);
  const editedItem = stampUserChange<Item>(
    {
      ...item,
      name: formatName(edit.name),
      normName: normalizeName(edit.name),
      quantity: edit.quantity.trim() || undefined,
      note: edit.note.trim() || undefined,
      categories: staysUnsorted ? [] : edit.categories,
      emoji: derived.emoji,
      catSource: 'user',
    },
    origin,
  );

  const inheritsOverride =
    editedItem.normName !== item.normName &&
    findOverrideCategories(overrides, item.normName) !== undefined;
  return hasEditedCategories || inheritsOverride
    ? [editedItem, buildOverride(editedItem, overrides, origin)]
    : [editedItem];
};
