import fc from 'fast-check';
import { LANGUAGES } from '../../../src/domain/language';

export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 2000 };

export const anyLanguage = fc.constantFrom(...LANGUAGES);

const WORDS = [
  'milk',
  'Eggs',
  'mac',
  'cheese',
  'up',
  'openers',
  'brownies',
  'glasses',
  'Äpfel',
  'pâtes',
  '豆腐',
  '🍌',
  'ßig',
  'and',
  'und',
  'y',
  'Y',
  'et',
  'of',
  'de',
  "d'",
  'a',
  'half',
  'two',
  'dozen',
  'un',
  'medio',
  'lb',
  'kg',
  'can',
  'cans',
  'gallon',
  'mm',
  'in',
  'x',
  'x6',
  '6x',
  '×',
  '2',
  '7',
  '00',
  '1,5',
  '1/2',
  '½',
  '2.',
  '2%',
  '2x4',
  ',',
  ';',
  '\n',
  '、',
  '(',
  ')',
  '(2)',
  '[',
  ']',
  '[ ]',
  '-',
  '*',
  ':',
  '.',
  "'",
];

/** Text built from the words and signs that the parser treats specially. */
export const listText = fc
  .array(
    fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(' ', ' ', ' ', '')),
    { maxLength: 16, size: 'max' },
  )
  .map(pairs => pairs.flat().join(''));

export const anyText = fc.oneof(
  listText,
  fc.string(),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: 'binary' }),
);
