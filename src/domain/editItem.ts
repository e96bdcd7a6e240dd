import { z } from 'zod';
import type { ListContext } from './addItems';
import { categorizeItem } from './categorization/categorizeItem';
import { CATEGORIES, type Category } from './category';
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

export interface ItemEdit {
  name: string;
  quantity: string;
  note: string;
  categories: Category[];
}

export type ItemEditError = 'empty' | 'tooLong' | 'duplicate';

const createTextSchema = (maxLength: number): z.ZodType<string, string> =>
  z
    .string()
    .refine(
      text => countCodePoints(text.trim()) <= maxLength,
      'tooLong' satisfies ItemEditError,
    );

/** Returns the validation rules for an edit of `item`. Each message is an `ItemEditError`. */
export const createItemEditSchema = (
  item: Item,
  items: Iterable<Item>,
): z.ZodType<ItemEdit, ItemEdit> => {
  const otherOpenItems = indexItemsByName(items, 'open');
  otherOpenItems.delete(item.normName);
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH)
      .refine(
        name => normalizeName(name) !== '',
        'empty' satisfies ItemEditError,
      )
      .refine(
        name => !otherOpenItems.has(normalizeName(name)),
        'duplicate' satisfies ItemEditError,
      ),
    quantity: createTextSchema(MAX_QUANTITY_LENGTH),
    note: createTextSchema(MAX_NOTE_LENGTH),
    categories: z.array(z.enum(CATEGORIES)),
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

const haveSameCategories = (a: Category[], b: Category[]): boolean =>
  a.length === b.length && a.every(category => b.includes(category));

/** Returns the edited item, followed by an override if the edit calls for one. */
export const planItemEdit = (
  item: Item,
  edit: ItemEdit,
  context: ListContext,
): ListRecord[] => {
  const { overrides, origin } = context;
  const derived = categorizeRenamedItem(item, edit.name, context);
  const editedItem = stampUserChange<Item>(
    {
      ...item,
      name: formatName(edit.name),
      normName: normalizeName(edit.name),
      quantity: edit.quantity.trim() || undefined,
      note: edit.note.trim() || undefined,
      categories: edit.categories,
      emoji: derived.emoji,
      catSource: 'user',
    },
    origin,
  );

  const hasEditedCategories = !haveSameCategories(
    edit.categories,
    derived.categories,
  );
  const inheritsOverride =
    editedItem.normName !== item.normName &&
    findOverrideCategories(overrides, item.normName) !== undefined;
  return hasEditedCategories || inheritsOverride
    ? [editedItem, buildOverride(editedItem, overrides, origin)]
    : [editedItem];
};
