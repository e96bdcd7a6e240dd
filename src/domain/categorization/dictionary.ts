import type { Category } from '../category';
import type { Department } from '../department';
import type { Grammar } from '../grammar';
import {
  compileGrammarPatterns,
  type GrammarPatterns,
} from '../parsing/grammarPatterns';
import type { GrammarIndex } from './grammarIndex';
import type { SpellingIndex } from './spellingIndex';
import type { SuggestionIndex } from './suggestionIndex';
import type { WordStatistics } from './wordStatistics';

/** What the dictionary answers for a name. */
export interface DictionaryMatch {
  categories: Category[];
  emoji?: string;
}

export interface DictionaryEntry extends DictionaryMatch {
  term: string;
  synonyms: string[];
  kind: Department['kind'];
}

/** The indexes over the entries and grammar of one language. */
export interface Lexicon {
  grammar: Grammar;
  grammarIndex: GrammarIndex;
  /** Keyed by the joined lookup words of every term and synonym. */
  entriesByKey: Map<string, DictionaryEntry>;
  /** Keyed by the joined stems of every term and synonym. */
  entriesByStem: Map<string, DictionaryEntry>;
  /** The keys of the terms that are capitalized as proper nouns. */
  brandKeys: Set<string>;
  wordStatistics: WordStatistics;
  spellingIndex: SpellingIndex;
  suggestionIndex: SuggestionIndex;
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
