import type { Department } from '../department';
import type { Grammar } from '../grammar';
import type { Lexicon } from './dictionary';
import { toLookupKey, toSearchText } from './lookupWords';
import { parseEntry } from './parseEntry';

const ENTRIES_PER_STEP = 20;

/** Indexes one language. It yields between short steps so a caller can pause. */
export function* buildLexicon(
  departments: Department[],
  grammar: Grammar,
): Generator<void, Lexicon> {
  const lexicon: Lexicon = {
    grammar,
    entriesByKey: new Map(),
    candidatesByInitial: new Map(),
  };
  let entryCount = 0;
  for (const department of departments) {
    for (const line of department.entries) {
      const entry = parseEntry(line, department);
      for (const name of [entry.term, ...entry.synonyms]) {
        lexicon.entriesByKey.set(toLookupKey(name), entry);
        const searchText = toSearchText(name);
        const initial = searchText.charAt(0);
        const candidates = lexicon.candidatesByInitial.get(initial) ?? [];
        candidates.push({ name, searchText, entry, rank: name.length });
        lexicon.candidatesByInitial.set(initial, candidates);
      }
      entryCount += 1;
      if (entryCount % ENTRIES_PER_STEP === 0) {
        yield;
      }
    }
  }
  for (const candidates of lexicon.candidatesByInitial.values()) {
    candidates.sort((a, b) => a.rank - b.rank);
    yield;
  }
  return lexicon;
}
