import type { Category } from '../category';
import type { Grammar } from '../grammar';
import {
  compileGrammarPatterns,
  type GrammarPatterns,
} from '../parsing/grammarPatterns';

export interface DictionaryEntry {
  term: string;
  synonyms: string[];
  categories: Category[];
  emoji?: string;
}

/** The term of an entry, or one of its synonyms, prepared for suggestions. */
export interface SuggestionCandidate {
  name: string;
  searchText: string;
  entry: DictionaryEntry;
  /** Lower ranks are suggested first. */
  rank: number;
}

/** The indexes over the entries of one language. */
export interface Lexicon {
  grammar: Grammar;
  /** Keyed by `toLookupKey` of every term and synonym. */
  entriesByKey: Map<string, DictionaryEntry>;
  /** Keyed by the first letter of each word, and sorted by rank. */
  candidatesByInitial: Map<string, SuggestionCandidate[]>;
}

export interface Dictionary {
  /** The active language, then English, in search order. */
  lexicons: Lexicon[];
  patterns: GrammarPatterns;
}

export const createDictionary = (lexicons: Lexicon[]): Dictionary => ({
  lexicons,
  patterns: compileGrammarPatterns(lexicons.map(lexicon => lexicon.grammar)),
});
