import type { Category } from '../category';
import type { Dictionary } from './dictionary';
import { matchName } from './matchName';

export interface Categorization {
  categories: Category[];
  catSource: 'user' | 'dictionary' | 'none';
  emoji?: string;
}

/** Categorizes by the user's override, else the dictionary, else as `other`. */
export const categorizeItem = (
  name: string,
  dictionary: Dictionary,
  overrideCategories?: Category[],
): Categorization => {
  const match = matchName(name, dictionary);
  const emoji = match?.emoji;
  if (overrideCategories) {
    return { categories: [...overrideCategories], catSource: 'user', emoji };
  }
  return match
    ? { categories: [...match.categories], catSource: 'dictionary', emoji }
    : { categories: ['other'], catSource: 'none' };
};
