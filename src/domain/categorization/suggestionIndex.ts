import type { DictionaryEntry } from './dictionary';
import { foldAccents } from './lookupWords';

export interface SuggestionCandidate {
  /** The term of `entry`, or one of its synonyms. */
  name: string;
  /** The search text of `name`, from one of its words to the end. */
  searchText: string;
  entry: DictionaryEntry;
}

/** Candidates by the first letter of `searchText`, then by rank (0 is best). */
export type SuggestionIndex = Map<
  string,
  (SuggestionCandidate[] | undefined)[]
>;

interface IndexedName {
  name: string;
  surfaceWords: string[];
  entry: DictionaryEntry;
  isEveryday: boolean;
}

const MIN_INNER_WORD_LENGTH = 3;

const getRank = (
  { name, surfaceWords, entry, isEveryday }: IndexedName,
  wordIndex: number,
): number => {
  const synonymPenalty = name === entry.term ? 0 : 1;
  const innerWordPenalty = wordIndex === 0 ? 0 : 2;
  if (isEveryday) {
    return Math.max(synonymPenalty, innerWordPenalty);
  }
  const lengthPenalty = Math.min(surfaceWords.length, 3);
  const isProduct = entry.kind !== 'store' && entry.categories[0] !== 'other';
  return (
    2 + lengthPenalty + synonymPenalty + innerWordPenalty + (isProduct ? 0 : 2)
  );
};

export const addSuggestion = (
  index: SuggestionIndex,
  indexedName: IndexedName,
): void => {
  const { name, surfaceWords, entry } = indexedName;
  if (entry.kind === 'topic') {
    return;
  }
  surfaceWords.forEach((word, wordIndex) => {
    if (wordIndex > 0 && word.length < MIN_INNER_WORD_LENGTH) {
      return;
    }
    const candidatesByRank = index.get(word.charAt(0)) ?? [];
    index.set(word.charAt(0), candidatesByRank);
    (candidatesByRank[getRank(indexedName, wordIndex)] ??= []).push({
      name,
      searchText: foldAccents(surfaceWords.slice(wordIndex).join(' ')),
      entry,
    });
  });
};

/** Yields the best-ranked name of each entry that has a word starting with `query`. */
export function* findSuggestions(
  index: SuggestionIndex,
  query: string,
): Generator<SuggestionCandidate> {
  const matchedEntries = new Set<DictionaryEntry>();
  for (const candidates of index.get(query.charAt(0)) ?? []) {
    for (const candidate of candidates ?? []) {
      if (
        candidate.searchText.startsWith(query) &&
        !matchedEntries.has(candidate.entry)
      ) {
        matchedEntries.add(candidate.entry);
        yield candidate;
      }
    }
  }
}
