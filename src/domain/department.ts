import type { Category } from './category';

/** A group of dictionary entries that the same kinds of store sell. */
export interface Department {
  /** Categories of every entry, the most typical store first. */
  categories: Category[];
  /** Default emoji of the entries. Without one, the UI shows the category's icon. */
  emoji?: string;
  /**
   * What the entries are, when they are not products. A `store` outranks a
   * product ("milk at CVS"). A `topic` ("dental") is matched but not suggested.
   */
  kind?: 'store' | 'topic';
  /**
   * One entry per string: an optional emoji, the term, then its synonyms,
   * separated by commas. Example: `'🍆 eggplant, aubergine, brinjal'`.
   */
  entries: string[];
}
