import type { Grammar } from '../grammar';

/** Regular expressions for the parser, compiled from the grammars' word lists. */
export interface GrammarPatterns {
  conjunction: RegExp;
  /** Matches text that ends with a preposition and a space. */
  trailingPreposition: RegExp;
  /** Matches the text after the conjunction in "two and a half". */
  halfSuffix: RegExp;
  /** Matches text that is a number or an amount and nothing else. */
  amountOnly: RegExp;
  /** Captures a number with a unit, and the rest: "2 lb of apples". */
  leadingAmount: RegExp;
  /** Captures a number without a unit, and the rest: "6 bagels", "6x bagels". */
  leadingCount: RegExp;
  /** Captures a name and a quantity in brackets: "apples (2 lb)". */
  bracketedQuantity: RegExp;
  /** Matches the text after an amount when it starts with "of". */
  partitive: RegExp;
  /** Matches text that starts with dimensions: "2 x 4 lumber". */
  dimensions: RegExp;
  /** Each captures a name and the quantity that follows it. */
  trailingQuantities: RegExp[];
  /** Matches text whose first word makes a preceding number a product size. */
  sizeUnit: RegExp;
  /** Matches an amount that describes a product: "5 gallon", not "5 gallons". */
  attributiveAmount: RegExp;
}

const FRACTION = '(?:\\d+/\\d+|[¼-¾⅐-⅞])';
const DECIMAL = '(?:\\d+(?:[.,]\\d+)*|\\.\\d+)';
const NUMERAL = `(?:(?:\\d+[ -]?)?[¼-¾⅐-⅞]|(?:\\d+[ -])?${FRACTION}|${DECIMAL}(?: ?[-–] ?${DECIMAL})?)`;
// No leading zero and at most 3 digits: "00 flour" and "2025 calendar" are names.
const INTEGER = '[1-9]\\d{0,2}(?:[-–][1-9]\\d{0,2})?';
const TIMES = '[x×*]';
const WORD_END = '(?![a-zà-ÿ\\d])';

export const compileGrammarPatterns = (
  grammars: Grammar[],
): GrammarPatterns => {
  /** Builds an alternation of the selected words, longest first. */
  const joinWords = (selectWords: (grammar: Grammar) => string[]): string => {
    const words = grammars
      .flatMap(selectWords)
      .sort((a, b) => b.length - a.length);
    return `(?:${words.join('|').replace(/'/g, "['’]")})`;
  };
  const compile = (source: string): RegExp => new RegExp(source, 'i');

  const conjunction = joinWords(grammar => grammar.conjunctions);
  const half = joinWords(grammar => grammar.halfWords);
  const numberWord = joinWords(grammar => grammar.numberWords);
  const article = joinWords(grammar => grammar.indefiniteArticles);
  const collective = joinWords(grammar => grammar.collectiveNumbers);
  const unit = `${joinWords(grammar => grammar.amountUnits)}\\.?`;
  const partitive = `${joinWords(
    grammar => grammar.partitives,
  )}(?: |(?<=['’]))`;

  const andHalf = `(?: ${conjunction} ${half})?`;
  const numericAmount = `(?:${INTEGER} ?${TIMES} ?)?${NUMERAL}${andHalf}[ -]?(?:${collective}|${unit})`;
  const wordAmount = `(?:(?:${numberWord}|${article})${andHalf} (?:${collective}|${unit})|${collective})`;
  const amount = `(?:${numericAmount}|${wordAmount})${andHalf}`;
  const count = `(?:${INTEGER}|${numberWord})`;

  return {
    conjunction: new RegExp(`(?<=^|\\s)${conjunction}(?=\\s|$)`, 'gi'),
    trailingPreposition: compile(
      ` ${joinWords(grammar => grammar.prepositions)} $`,
    ),
    halfSuffix: compile(`^ ${half}${WORD_END}`),
    amountOnly: compile(`^(?:${amount}|${count})$`),
    leadingAmount: compile(`^(${amount}) (?:${partitive})?(.*)$`),
    leadingCount: compile(
      `^(?:${TIMES} ?(?=\\d))?(${count})(?: ?${TIMES})? (?:${partitive})?(.*)$`,
    ),
    bracketedQuantity: compile(
      `^(.+) \\(${TIMES}?(${amount}|${count})${TIMES}?\\)$`,
    ),
    partitive: compile(`^ ${partitive}`),
    dimensions: compile(`^\\d+(?: ${TIMES} \\d+|${TIMES} \\d+)${WORD_END}`),
    trailingQuantities: [
      compile(`^(.*\\D) ${TIMES} (${INTEGER})$`),
      compile(`^(.+) ${TIMES}(${INTEGER})$`),
      compile(`^(.*\\D)×(${INTEGER})$`),
      compile(`^(.+) (${INTEGER}) ?[x×]$`),
      compile(`^(.+?)(?::| [-–]) (${amount}|${INTEGER})$`),
      compile(`^(.+?) (${amount})$`),
    ],
    sizeUnit: compile(
      `^(?:[%°"”″/]|${TIMES} ?\\d|${FRACTION}|${joinWords(
        grammar => grammar.sizeUnits,
      )}(?![a-zà-ÿ\\d]|-[a-z]))`,
    ),
    attributiveAmount: compile(
      `^(?:[2-9]|\\d\\d+)[ -]?${joinWords(
        grammar => grammar.attributiveUnits,
      )}$`,
    ),
  };
};
