import { correctTypos } from './correctTypos';
import type { Dictionary, DictionaryMatch, Lexicon } from './dictionary';
import {
  hasChoreVerb,
  matchErrandVerb,
  matchStoreName,
  stripShoppingVerbs,
} from './matchErrand';
import { matchDecidingModifier, matchNounPhrase } from './matchNounPhrase';
import { findEntry, joinWords, segmentPhrases } from './segmentPhrases';
import { splitClauses } from './splitClauses';
import { splitCompound } from './splitCompound';
import {
  isKnownToken,
  splitClauseWords,
  type Token,
  toToken,
} from './tokenizeName';

/** A name as tokenized for one language. */
interface Reading {
  lexicon: Lexicon;
  tokens: Token[];
}

const NO_STORE: DictionaryMatch = { categories: ['other'] };

const matchExactTerm = (readings: Reading[]): DictionaryMatch | undefined =>
  readings
    .map(({ tokens, lexicon }) => lexicon.entriesByKey.get(joinWords(tokens)))
    .find(entry => entry !== undefined);

/** Returns the word count of the longest term in `tokens` that names a product. */
const measureLongestTerm = (tokens: Token[], lexicon: Lexicon): number =>
  segmentPhrases(tokens, lexicon)
    .filter(
      phrase =>
        phrase.entry &&
        !lexicon.grammarIndex.weakWords.has(joinWords(phrase.tokens)),
    )
    .reduce((longest, phrase) => Math.max(longest, phrase.tokens.length), 0);

const countKnownLetters = (tokens: Token[], lexicon: Lexicon): number =>
  tokens
    .filter(token => isKnownToken(token, lexicon))
    .reduce((sum, token) => sum + token.surfaceWord.length, 0);

/**
 * Splits compounds and corrects typos. A correction is used only when the name
 * as typed has no term, or when it completes a longer term.
 */
const refineReading = (
  { tokens, lexicon }: Reading,
  dictionary: Dictionary,
): Reading & { coverage: number } => {
  const typedTokens = lexicon.grammar.hasClosedCompounds
    ? tokens.flatMap(token => splitCompound(token, lexicon))
    : tokens;
  const coverage = countKnownLetters(typedTokens, lexicon);
  const correctedTokens = correctTypos(tokens, lexicon, dictionary.lexicons);
  const isCorrectionBetter =
    correctedTokens &&
    (findEntry(correctedTokens, lexicon) ||
      measureLongestTerm(correctedTokens, lexicon) >
        measureLongestTerm(typedTokens, lexicon));
  return isCorrectionBetter
    ? {
        lexicon,
        tokens: correctedTokens,
        coverage: Math.max(
          coverage,
          countKnownLetters(correctedTokens, lexicon) / 2,
        ),
      }
    : { lexicon, tokens: typedTokens, coverage };
};

/** A chore buys nothing, but it can be an errand: "cancel credit card". */
const isProduct = ({ categories }: DictionaryMatch): boolean =>
  categories.includes('grocery') || categories.includes('hardware');

const matchReading = (reading: Reading): DictionaryMatch | undefined => {
  const { lexicon } = reading;
  const tokens = stripShoppingVerbs(reading.tokens, lexicon);
  const phrases = segmentPhrases(tokens, lexicon);
  const clauses = splitClauses(phrases, lexicon);
  const match =
    findEntry(tokens, lexicon) ??
    matchStoreName(phrases) ??
    matchErrandVerb(tokens, lexicon) ??
    matchDecidingModifier(clauses, lexicon) ??
    matchNounPhrase(clauses, lexicon);
  return match &&
    isProduct(match) &&
    tokens.length > 1 &&
    hasChoreVerb(tokens, lexicon)
    ? NO_STORE
    : match;
};

/**
 * Matches the whole name in each language first. Otherwise the language that
 * knows more of the name is tried first, and on a tie the active language.
 */
export const matchName = (
  name: string,
  dictionary: Dictionary,
): DictionaryMatch | undefined => {
  const surfaceWords = splitClauseWords(name);
  const readings = dictionary.lexicons.map(lexicon => ({
    lexicon,
    tokens: surfaceWords.map(word => toToken(word, lexicon)),
  }));
  return (
    matchExactTerm(readings) ??
    readings
      .map(reading => refineReading(reading, dictionary))
      .sort((a, b) => b.coverage - a.coverage)
      .filter((reading, index) => index === 0 || reading.coverage > 0)
      .map(matchReading)
      .find(match => match !== undefined)
  );
};
