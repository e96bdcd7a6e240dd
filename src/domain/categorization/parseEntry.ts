import type { Department } from '../department';
import type { DictionaryEntry } from './dictionary';

// Latin letters end before U+2000, and every emoji used here starts after it.
const LEADING_EMOJI = /^([\u2000-\uFFFF]+) /;

/** Parses one string of `department.entries`. */
export const parseEntry = (
  line: string,
  department: Department,
): DictionaryEntry => {
  const [prefix = '', emoji = department.emoji] =
    LEADING_EMOJI.exec(line) ?? [];
  const [term = '', ...synonyms] = line.slice(prefix.length).split(', ');
  const { categories, kind } = department;
  return { term, synonyms, categories, emoji, kind };
};
