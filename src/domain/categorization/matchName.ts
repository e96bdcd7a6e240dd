import { correctTypos } from './correctTypos';
import type { Dictionary, DictionaryMatch, Lexicon } from './dictionary';
import {
  hasChoreVerb,
  matchCashAmount,
  matchErrandVerb,
  matchStoreName,
  stripShoppingVerbs,
} from './matchErrand';
import { matchDecidingModifier, matchNounPhrase } from './matchNounPhrase';
import { findEntry, joinWords, segmentPhrases } from './segmentPhrases';
import { splitClauses } from './splitClauses';
import { splitCompound } from './splitCompound';
import { splitClauseWords, type Token, toToken } from './tokenizeName';
import { isWeakPhrase } from './weighPhrases';

/** A name as tokenized for one language. */
interface Reading {
  lexicon: Lexicon;
  tokens: Token[];
}

interface RefinedReading extends Reading {
  /** The number of letters that the language accounts for. */
  coverage: number;
}

const NO_STORE: DictionaryMatch = { categories: ['other'] };
// A language that knows a word as typed outranks one that has to correct it.
const CORRECTED_COVERAGE_FACTOR = 0.5;

const matchExactTerm = (readings: Reading[]): DictionaryMatch | undefined =>
  readings
    .map(({ tokens, lexicon }) => lexicon.entriesByKey.get(joinWords(tokens)))
    .find(entry => entry !== undefined);

/** Returns the word count of the longest term in `tokens` that names a product. */
const measureLongestTerm = (tokens: Token[], lexicon: Lexicon): number =>
  segmentPhrases(tokens, lexicon)
    .filter(phrase => phrase.entry && !isWeakPhrase(phrase, lexicon))
    .reduce((longest, phrase) => Math.max(longest, phrase.tokens.length), 0);

/** Units and the words of brand names occur in every language, so they are no evidence. */
const belongsToLanguage = (
  { word, stem }: Token,
  { grammarIndex, wordStatistics }: Lexicon,
): boolean => {
  const usage = wordStatistics.usageByStem.get(stem);
  const isProductWord =
    usage !== undefined && usage.asHead.total + usage.asModifier.total > 0;
  return (
    stem === '' ||
    grammarIndex.shoppingVerbs.has(word) ||
    (isProductWord && !grammarIndex.descriptors.has(word))
  );
};

const countKnownLetters = (tokens: Token[], lexicon: Lexicon): number =>
  tokens
    .filter(token => belongsToLanguage(token, lexicon))
    .reduce((sum, token) => sum + token.surfaceWord.length, 0);

/** A correction counts when the name has no term, or when it completes a longer one. */
const isBetterCorrection = (
  correctedTokens: Token[],
  typedTokens: Token[],
  lexicon: Lexicon,
): boolean =>
  findEntry(correctedTokens, lexicon) !== undefined ||
  measureLongestTerm(correctedTokens, lexicon) >
    measureLongestTerm(typedTokens, lexicon);

/** Splits compounds and corrects typos. */
const refineReading = (
  { tokens, lexicon }: Reading,
  dictionary: Dictionary,
): RefinedReading => {
  const typedTokens = lexicon.grammar.hasClosedCompounds
    ? tokens.flatMap(token => splitCompound(token, lexicon))
    : tokens;
  const coverage = countKnownLetters(typedTokens, lexicon);
  const correctedTokens = correctTypos(tokens, lexicon, dictionary.lexicons);
  if (
    !correctedTokens ||
    !isBetterCorrection(correctedTokens, typedTokens, lexicon)
  ) {
    return { lexicon, tokens: typedTokens, coverage };
  }
  const correctedCoverage =
    CORRECTED_COVERAGE_FACTOR * countKnownLetters(correctedTokens, lexicon);
  return {
    lexicon,
    tokens: correctedTokens,
    coverage: Math.max(coverage, correctedCoverage),
  };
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
    matchErrandVerb(tokens, lexicon) ??
    matchStoreName(phrases) ??
    matchDecidingModifier(clauses, lexicon) ??
    matchNounPhrase(clauses, lexicon) ??
    matchCashAmount(tokens);
  const isChore = tokens.length > 1 && hasChoreVerb(tokens, lexicon);
  return isChore && match && isProduct(match) ? NO_STORE : match;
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
