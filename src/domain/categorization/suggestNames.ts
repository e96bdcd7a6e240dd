import {
  extractQuantity,
  matchLeadingQuantity,
} from '../parsing/extractQuantity';
import { formatName } from '../parsing/formatName';
import { MAX_INPUT_LENGTH, MAX_NAME_LENGTH } from '../parsing/limits';
import { normalizeName } from '../parsing/normalizeName';
import { findLastPartIndex } from '../parsing/splitLine';
import type { Dictionary } from './dictionary';
import { toSearchText } from './lookupWords';
import { findSuggestions } from './suggestionIndex';

export interface Suggestion {
  name: string;
  emoji?: string;
}

export interface RecentItem extends Suggestion {
  normName: string;
}

export interface SuggestionOptions {
  dictionary: Dictionary;
  /** The user's own items, the most recent first. */
  recentItems: readonly RecentItem[];
  excludedNormNames: ReadonlySet<string>;
  limit: number;
}

const WORD_START = /(?<=^|[\s,;、，；،؛'’\-*•])[^\s,;、，；،؛\-*•]/g;
const TRAILING_QUANTITY = /\s+(?:[x×] ?|\()?\d[^,;\n]*$/i;
const LAST_WORD = /[\p{L}\p{M}]*$/u;

const hasWordPrefix = (searchText: string, query: string): boolean =>
  searchText.startsWith(query) || searchText.includes(` ${query}`);

function* findRecentItems(
  query: string,
  recentItems: readonly RecentItem[],
): Generator<RecentItem> {
  for (const item of recentItems) {
    if (hasWordPrefix(toSearchText(item.name), query)) {
      yield item;
    }
  }
}

function* findMatches(
  query: string,
  { dictionary, recentItems }: SuggestionOptions,
): Generator<RecentItem> {
  yield* findRecentItems(query, recentItems);
  for (const lexicon of dictionary.lexicons) {
    for (const { name, entry } of findSuggestions(
      lexicon.suggestionIndex,
      query,
    )) {
      yield { name, normName: normalizeName(name), emoji: entry.emoji };
    }
  }
}

/** Suggests completions for the name after the last separator of `text`. */
export const suggestNames = (
  text: string,
  options: SuggestionOptions,
): Suggestion[] => {
  const { dictionary, excludedNormNames, limit } = options;
  if (text.length > MAX_INPUT_LENGTH) {
    return [];
  }
  const lastPart = text.slice(findLastPartIndex(text, dictionary));
  const { name: typedName } =
    matchLeadingQuantity(lastPart, dictionary) ??
    extractQuantity(lastPart, dictionary);
  if (typedName.length > MAX_NAME_LENGTH) {
    return [];
  }

  const suggestions = new Map<string, Suggestion>();
  const matches = findMatches(toSearchText(typedName), options);
  for (const { name, normName, emoji } of matches) {
    if (suggestions.size >= limit) {
      break;
    }
    if (!excludedNormNames.has(normName) && !suggestions.has(normName)) {
      suggestions.set(normName, { name: formatName(name), emoji });
    }
  }
  return [...suggestions.values()];
};

/** Returns the index of the longest suffix of `text` that the name completes. */
const findTypedNameIndex = (
  text: string,
  suggestionName: string,
): number | undefined => {
  const searchText = toSearchText(suggestionName);
  return Array.from(text.matchAll(WORD_START), match => match.index)
    .filter(index => text.length - index <= MAX_NAME_LENGTH)
    .find(index => {
      const query = toSearchText(text.slice(index));
      return (
        query !== '' &&
        !/[,;\n、，；،؛]/.test(text.slice(index)) &&
        hasWordPrefix(searchText, query)
      );
    });
};

/** Replaces the name being typed, and keeps earlier parts and the quantity. */
export const applySuggestion = (
  text: string,
  suggestionName: string,
): string => {
  const [trailingQuantity = ''] = TRAILING_QUANTITY.exec(text) ?? [];
  for (const suffix of ['', trailingQuantity]) {
    const head = text.slice(0, text.length - suffix.length);
    const index = findTypedNameIndex(head, suggestionName);
    if (index !== undefined) {
      return head.slice(0, index) + suggestionName + suffix;
    }
  }
  return text.replace(LAST_WORD, '') + suggestionName;
};
