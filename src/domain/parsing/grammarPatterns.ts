import type { Grammar } from '../grammar';

/** Regular expressions for the parser, compiled from the grammars' word lists. */
export interface GrammarPatterns {
  conjunction: RegExp;
  /** Matches text that ends with a preposition and a space. */
  trailingPreposition: RegExp;
  /** Matches the text after the conjunction in "two and a half". */
  halfSuffix: RegExp;
  /** Matches exactly a number without a unit: "6", "2-3", "two". */
  count: RegExp;
  /** Checks for exactly a number with a unit: "2 lb", "a dozen". */
  isAmount: (text: string) => boolean;
  /** Matches exactly an amount that describes a product: "5 gallon". */
  attributiveAmount: RegExp;
  /** Matches the "of" at the start of the text after a quantity. */
  partitive: RegExp;
  /** Matches text whose first word makes a preceding number a product size. */
  sizeUnit: RegExp;
}

const FRACTION = '(?:\\d+/\\d+|[¼-¾⅐-⅞])';
const DECIMAL = '(?:\\d+(?:[.,]\\d+)*|\\.\\d+)';
const NUMERAL = `(?:\\d+[¼-¾⅐-⅞]|(?:\\d+[ -])?${FRACTION}|${DECIMAL}(?: ?[-–] ?${DECIMAL})?)`;
// No leading zero and at most 3 digits: "00 flour" and "2025 calendar" are names.
const INTEGER = '[1-9]\\d{0,2}(?:[-–][1-9]\\d{0,2})?';
const TIMES = '[x×*]';
const WORD_END = '(?![a-zà-ÿ\\d])';

const compareLongestFirst = (a: string, b: string): number =>
  b.length - a.length;

const compile = (source: string): RegExp => new RegExp(source, 'i');

export const compileGrammarPatterns = (
  grammars: Grammar[],
): GrammarPatterns => {
  const joinWords = (selectWords: (grammar: Grammar) => string[]): string =>
    `(?:${grammars.flatMap(selectWords).sort(compareLongestFirst).join('|').replace(/'/g, "['’]")})`;

  const conjunction = joinWords(grammar => grammar.conjunctions);
  const preposition = joinWords(grammar => grammar.prepositions);
  const partitive = joinWords(grammar => grammar.partitives);
  const half = joinWords(grammar => grammar.halfWords);
  const numberWord = joinWords(grammar => grammar.numberWords);
  const numberWordOrArticle = joinWords(grammar => [
    ...grammar.numberWords,
    ...grammar.indefiniteArticles,
  ]);
  const attributiveUnit = joinWords(grammar => grammar.attributiveUnits);
  const sizeUnit = joinWords(grammar => grammar.sizeUnits);

  const andHalf = `(?: ${conjunction} ${half})?`;
  const digits = `(?:${INTEGER} ?${TIMES} ?)?${NUMERAL}${andHalf}[ -]?`;
  const number = `(?:${digits}|${numberWordOrArticle}${andHalf} )`;
  // Units are looked up in sets: as an alternation they take 10 ms to compile.
  const amount = new RegExp(`^(${number})?(\\D+?)\\.?${andHalf}$`);
  const collectiveNumbers = new Set(
    grammars.flatMap(grammar => grammar.collectiveNumbers),
  );
  const amountUnits = new Set(grammars.flatMap(grammar => grammar.amountUnits));

  return {
    // The lookbehind also accepts a list marker directly before the word.
    conjunction: new RegExp(
      `(?<=(?:^|\\s)[-*•]?|[\\])])${conjunction}(?=\\s|$)`,
      'gi',
    ),
    trailingPreposition: compile(` ${preposition} $`),
    halfSuffix: compile(`^ ${half}${WORD_END}`),
    count: compile(`^(?:${INTEGER}|${numberWord})$`),
    isAmount: text => {
      const [, numberText, unit = ''] = amount.exec(text.toLowerCase()) ?? [];
      return (
        collectiveNumbers.has(unit) ||
        (numberText !== undefined && amountUnits.has(unit))
      );
    },
    attributiveAmount: compile(`^(?:[2-9]|\\d\\d+)[ -]?${attributiveUnit}$`),
    partitive: compile(`^${partitive}(?: |(?<=['’]))`),
    sizeUnit: compile(
      `^(?:[%°"”″/]|${TIMES} ?\\d|${FRACTION}|${sizeUnit}${WORD_END}(?!-[a-z]))`,
    ),
  };
};
