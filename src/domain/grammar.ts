import type { Category } from './category';

/** Phrases that imply `categories` whatever else the name contains. */
export interface CategoryRule {
  categories: Category[];
  phrases: string[];
  /** Words that disable the rule: "email" for the verb "send". */
  exceptions?: string[];
}

/** The words and word order of one language. All words are lowercase. */
export interface Grammar {
  /** Words that separate two items. */
  conjunctions: string[];

  /** Numbers that are a quantity with or without a unit: "two". */
  numberWords: string[];
  /** Numbers that are a quantity only before a unit: "a" in "a pound". */
  indefiniteArticles: string[];
  /** Words that are a quantity alone or after a number: "dozen". */
  collectiveNumbers: string[];
  /** The words after the conjunction in "two and a half". */
  halfWords: string[];
  /** Units of an amount to buy: "kg", "cans". */
  amountUnits: string[];
  /** Singular units that, after a number above 1, describe the product. */
  attributiveUnits: string[];
  /** Words that make the preceding number part of the name: "mm", "volt". */
  sizeUnits: string[];
  /** Words between an amount and the name: "of". */
  partitives: string[];

  /** Position of the head noun in a noun phrase. */
  headPosition: 'first' | 'last';
  /** True when nouns are joined into one word that ends with its head. */
  hasClosedCompounds: boolean;
  /** True when a capital letter does not mark a term as a brand. */
  capitalizesNouns: boolean;
  /** True when a to-do puts its verb last: "Paket abschicken". */
  hasFinalVerbs: boolean;
  /** Replacements that reduce an unaccented singular word to its stem. */
  stemRules: [pattern: RegExp, replacement: string][];
  /** Articles, pronouns and other words that carry no product meaning. */
  stopWords: string[];
  /** Words that start a clause which only qualifies the noun before it. */
  prepositions: string[];
  /** Verbs that are ignored before or after the product: "buy". */
  shoppingVerbs: string[];
  /** Verbs of a task that needs no store: "call", "vacuum". */
  choreVerbs: string[];
  /** Verbs that decide the category: "deposit", "mail". */
  errandVerbs: CategoryRule[];
  /** Modifiers that outrank the head noun: "toy" in "toy hammer". */
  decidingModifiers: CategoryRule[];
  /** Head nouns that defer to their modifier: "kit", "accessories". */
  genericNouns: string[];
  /** Colours, sizes and materials: used only when no other word matches. */
  descriptors: string[];
  /** Ordinary words that typo correction must not turn into a product. */
  commonWords: string[];
}

/** Splits a comma-separated list of a grammar file into its phrases. */
export const parseList = (list: string): string[] =>
  list
    .split(',')
    .map(phrase => phrase.trim())
    .filter(phrase => phrase !== '');
