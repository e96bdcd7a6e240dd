import type { Dictionary, DictionaryEntry } from './dictionary';
import { toLookupWords } from './lookupWords';

export const matchName = (
  name: string,
  dictionary: Dictionary,
): Pick<DictionaryEntry, 'categories' | 'emoji'> | undefined => {
  const words = toLookupWords(name);
  for (let end = words.length; end > 0; end -= 1) {
    for (let start = 0; start < end; start += 1) {
      for (const lexicon of dictionary.lexicons) {
        const entry = lexicon.entriesByKey.get(
          words.slice(start, end).join(''),
        );
        if (entry) {
          return entry;
        }
      }
    }
  }
  return undefined;
};
