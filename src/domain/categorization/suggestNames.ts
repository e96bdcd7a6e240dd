import {
  extractQuantity,
  matchLeadingQuantity,
} from '../parsing/extractQuantity';
import { formatName } from '../parsing/formatName';
import {
  MAX_INPUT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_QUANTITY_LENGTH,
} from '../parsing/limits';
import { normalizeName } from '../parsing/normalizeName';
import { findLastPartIndex, getLastSegment } from '../parsing/splitLine';
import type { Dictionary } from './dictionary';
import {
  CONJUNCTION,
  hasWordPrefix,
  toLookupWords,
  toSearchText,
} from './lookupWords';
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
  if (lastPart.length > MAX_NAME_LENGTH + MAX_QUANTITY_LENGTH) {
    return [];
  }
  const { name: typedName } =
    matchLeadingQuantity(lastPart, dictionary) ??
    extractQuantity(lastPart, dictionary);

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

const WORD_START = /(?<=^|[ '’\-*•])[^ \-*•]/g;
const TRAILING_QUANTITY = / (?:[x×] ?|\()?\d.*$/i;
const LAST_WORD = /[\p{L}\p{M}]*$/u;

/** Checks whether `typedText` is the start of the name or of one of its words. */
const completesTo = (typedText: string, suggestionName: string): boolean => {
  const [firstWord] = toLookupWords(typedText);
  // In "milk and ch", "and" separates items even if the name has an "and" too.
  const startsWithSeparator =
    firstWord === CONJUNCTION && typedText.includes(' ');
  return (
    firstWord !== undefined &&
    !startsWithSeparator &&
    hasWordPrefix(toSearchText(suggestionName), toSearchText(typedText))
  );
};

/** Replaces the longest ending of `text` that completes to the name, if any. */
const replaceTypedName = (
  text: string,
  suggestionName: string,
): string | undefined => {
  const nameIndex = Array.from(
    text.matchAll(WORD_START),
    match => match.index,
  ).find(index => completesTo(text.slice(index), suggestionName));
  return nameIndex === undefined
    ? undefined
    : text.slice(0, nameIndex) + suggestionName;
};

const completeSegment = (segment: string, suggestionName: string): string => {
  const [quantity = ''] = TRAILING_QUANTITY.exec(segment) ?? [];
  const completedName = replaceTypedName(
    segment.slice(0, segment.length - quantity.length),
    suggestionName,
  );
  return (
    replaceTypedName(segment, suggestionName) ??
    (completedName
      ? completedName + quantity
      : segment.replace(LAST_WORD, '') + suggestionName)
  );
};

/** Replaces the name being typed, and keeps earlier parts and the quantity. */
export const applySuggestion = (
  text: string,
  suggestionName: string,
): string => {
  const segment = getLastSegment(text).slice(
    -(MAX_NAME_LENGTH + MAX_QUANTITY_LENGTH),
  );
  return (
    text.slice(0, text.length - segment.length) +
    completeSegment(segment, suggestionName)
  );
};
