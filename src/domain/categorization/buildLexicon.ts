import type { Department } from '../department';
import type { Grammar } from '../grammar';
import type { DictionaryEntry, Lexicon } from './dictionary';
import { buildGrammarIndex, toStem } from './grammarIndex';
import { toLookupWord, toSurfaceWords } from './lookupWords';
import { parseEntry } from './parseEntry';
import { addSpelling } from './spellingIndex';
import { addSuggestion } from './suggestionIndex';
import {
  countTerm,
  createWordStatistics,
  registerStem,
} from './wordStatistics';

export interface LanguageData {
  departments: Department[];
  /** The members of `departments` that suggestions rank first. */
  everydayDepartments: Department[];
  grammar: Grammar;
}

interface WordForms {
  word: string;
  stem: string;
}

// A capital on the first and the last word: "Old Spice", but not "Greek yogurt".
const BRAND_SPELLING = /^[A-Z](?:\S*|.* [A-Z]\S*)$/;
const VARIATION_SELECTOR = '\uFE0F';

const addTerm = (
  { grammar, entriesByKey, entriesByStem, brandKeys, wordStatistics }: Lexicon,
  name: string,
  wordForms: WordForms[],
  entry: DictionaryEntry,
): void => {
  let key = '';
  const stems: string[] = [];
  for (const { word, stem } of wordForms) {
    key += word;
    if (stem !== '') {
      stems.push(stem);
    }
  }
  const stemKey = stems.join('');
  if (!entriesByKey.has(key)) {
    entriesByKey.set(key, entry);
  }
  const isBrand = !grammar.capitalizesNouns && BRAND_SPELLING.test(name);
  if (isBrand) {
    brandKeys.add(key);
  }
  // "Mix in" must not be found by "mix": a stem key omits only inner words.
  const hasContentAtEdges =
    wordForms[0]?.stem && wordForms[wordForms.length - 1]?.stem;
  if (hasContentAtEdges && !entriesByStem.has(stemKey)) {
    entriesByStem.set(stemKey, entry);
  }
  const headIndex = grammar.headPosition === 'first' ? 0 : stems.length - 1;
  stems.forEach((stem, index) => {
    const usage = registerStem(wordStatistics, stem);
    // The words of "Old Spice" say nothing about other names that have them.
    if (!isBrand || stems.length === 1) {
      countTerm(
        index === headIndex ? usage.asHead : usage.asModifier,
        entry.categories,
      );
    }
  });
};

/** Makes a name that is only an emoji find the first entry with that emoji. */
const addEmoji = ({ entriesByKey }: Lexicon, entry: DictionaryEntry): void => {
  const key = entry.emoji?.replace(VARIATION_SELECTOR, '');
  if (key && !entriesByKey.has(key)) {
    entriesByKey.set(key, entry);
  }
};

/** Indexes one language. It yields after each entry, so a caller can pause. */
export function* buildLexicon({
  departments,
  everydayDepartments,
  grammar,
}: LanguageData): Generator<void, Lexicon> {
  const lexicon: Lexicon = {
    grammar,
    grammarIndex: buildGrammarIndex(grammar),
    entriesByKey: new Map(),
    entriesByStem: new Map(),
    brandKeys: new Set(),
    wordStatistics: createWordStatistics(),
    spellingIndex: new Map(),
    suggestionIndex: new Map(),
  };

  const formsBySurfaceWord = new Map<string, WordForms>();
  const registerWord = (
    surfaceWord: string,
    isEveryday: boolean,
  ): WordForms => {
    let forms = formsBySurfaceWord.get(surfaceWord);
    if (!forms) {
      const word = toLookupWord(surfaceWord);
      forms = { word, stem: toStem(word, grammar, lexicon.grammarIndex) };
      formsBySurfaceWord.set(surfaceWord, forms);
      addSpelling(lexicon.spellingIndex, { word: surfaceWord, isEveryday });
      if (word !== surfaceWord) {
        addSpelling(lexicon.spellingIndex, { word, isEveryday });
      }
    }
    return forms;
  };

  for (const department of departments) {
    const isEveryday = everydayDepartments.includes(department);
    for (const line of department.entries) {
      yield;
      const entry = parseEntry(line, department);
      addEmoji(lexicon, entry);
      for (const name of [entry.term, ...entry.synonyms]) {
        const surfaceWords = toSurfaceWords(name);
        const wordForms = surfaceWords.map(word =>
          registerWord(word, isEveryday),
        );
        addTerm(lexicon, name, wordForms, entry);
        addSuggestion(lexicon.suggestionIndex, {
          name,
          surfaceWords,
          entry,
          isEveryday,
        });
      }
    }
  }
  return lexicon;
}
