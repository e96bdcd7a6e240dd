import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import {
  haveSameCategories,
  toggleCategory,
  type Category,
} from '../domain/category';
import {
  categorizeRenamedItem,
  createItemTextSchema,
  type ItemText,
} from '../domain/editItem';
import type { Item } from '../domain/records';
import { useRuntime } from './useRuntime';

interface ItemForm {
  control: Control<ItemText>;
  categories: Category[];
  source: Item['catSource'];
  emoji?: string;
  hasChanges: boolean;
  toggleCategory(category: Category): void;
  /** Validates and saves. A deleted item is restored. */
  saveItem(): Promise<void>;
}

/** The edit form of `item`. Untouched fields follow changes that arrive from other devices. */
export const useItemForm = (item: Item, onSaved: () => void): ItemForm => {
  const { list, records, getActiveDictionary } = useRuntime();
  const [chosenCategories, setChosenCategories] = useState<Category[]>();
  const { control, formState, handleSubmit } = useForm<ItemText>({
    values: {
      name: item.name,
      quantity: item.quantity ?? '',
      note: item.note ?? '',
    },
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
    resolver: (...parameters) =>
      zodResolver(
        createItemTextSchema(item, records.getState().items.values()),
      )(...parameters),
  });

  const name = useWatch({ control, name: 'name' });
  const derived =
    name === item.name
      ? item
      : categorizeRenamedItem(item, name, {
          overrides: records.getState().overrides,
          dictionary: getActiveDictionary(),
        });
  const categories = chosenCategories ?? derived.categories;

  return {
    control,
    categories,
    source: chosenCategories ? 'user' : item.catSource,
    emoji: derived.emoji,
    hasChanges:
      Object.keys(formState.dirtyFields).length > 0 ||
      !haveSameCategories(categories, item.categories),
    toggleCategory: category =>
      setChosenCategories(toggleCategory(categories, category)),
    saveItem: handleSubmit(text => {
      list.editItem(item.id, { ...text, categories });
      if (item.status === 'deleted') {
        list.reopenItem(item.id);
      }
      onSaved();
    }),
  };
};
