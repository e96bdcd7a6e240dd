import type { Dictionary, DictionaryMatch, Lexicon } from './dictionary';
import {
  hasChoreVerb,
  matchErrandVerb,
  matchStoreName,
  stripShoppingVerbs,
} from './matchErrand';
import { matchDecidingModifier, matchNounPhrase } from './matchNounPhrase';
import { findEntry, segmentPhrases } from './segmentPhrases';
import { findSpelling, MIN_TYPO_WORD_LENGTH } from './spellingIndex';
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

const matchWholeName = (readings: Reading[]): DictionaryMatch | undefined =>
  readings
    .map(({ tokens, lexicon }) =>
      lexicon.entriesByKey.get(tokens.map(t => t.word).join('')),
    )
    .find(Boolean);

const splitCompounds = ({ tokens, lexicon }: Reading): Reading => ({
  lexicon,
  tokens: lexicon.grammar.hasClosedCompounds
    ? tokens.flatMap(token => splitCompound(token, lexicon))
    : tokens,
});

const matchReading = (reading: Reading): DictionaryMatch | undefined => {
  const { lexicon } = reading;
  const tokens = stripShoppingVerbs(reading.tokens, lexicon);
  const phrases = segmentPhrases(tokens, lexicon);
  const clauses = splitClauses(phrases, lexicon);
  return (
    findEntry(tokens, lexicon) ??
    matchStoreName(phrases) ??
    matchErrandVerb(tokens, lexicon) ??
    (hasChoreVerb(tokens, lexicon) ? NO_STORE : undefined) ??
    matchDecidingModifier(clauses, lexicon) ??
    matchNounPhrase(clauses, lexicon)
  );
};

/** Counts the letters that are part of a dictionary term. */
const measureCoverage = ({ tokens, lexicon }: Reading): number =>
  tokens
    .filter(token => isKnownToken(token, lexicon))
    .reduce((sum, token) => sum + token.surfaceWord.length, 0);

const getTermLengths = ({ tokens, lexicon }: Reading): number[] =>
  segmentPhrases(tokens, lexicon).flatMap(phrase =>
    phrase.entry &&
    !lexicon.grammarIndex.weakWords.has(phrase.tokens.map(t => t.word).join(''))
      ? [phrase.tokens.length]
      : [],
  );

const correctTypos = (
  { tokens, lexicon }: Reading,
  isKnown: boolean[],
): Reading => ({
  lexicon,
  tokens: tokens.map((token, index) => {
    const spelling =
      !isKnown[index] && token.surfaceWord.length >= MIN_TYPO_WORD_LENGTH
        ? findSpelling(lexicon.spellingIndex, token.surfaceWord)
        : undefined;
    return spelling ? toToken(spelling, lexicon) : token;
  }),
});

export const matchName = (
  name: string,
  dictionary: Dictionary,
): DictionaryMatch | undefined => {
  const surfaceWords = splitClauseWords(name);
  const readings = dictionary.lexicons.map(lexicon => ({
    lexicon,
    tokens: surfaceWords.map(word => toToken(word, lexicon)),
  }));
  const exactMatch = matchWholeName(readings);
  if (exactMatch) {
    return exactMatch;
  }
  const isKnown = surfaceWords.map((_word, index) =>
    readings.some(({ tokens, lexicon }) =>
      isKnownToken(tokens[index]!, lexicon),
    ),
  );
  const candidates = readings
    .map(reading => {
      const split = splitCompounds(reading);
      const corrected = correctTypos(reading, isKnown);
      const useCorrected =
        corrected.tokens.some(
          (token, index) => token !== reading.tokens[index],
        ) &&
        (Math.max(0, ...getTermLengths(corrected)) >
          Math.max(0, ...getTermLengths(split)) ||
          (split.tokens.length > reading.tokens.length &&
            findEntry(corrected.tokens, reading.lexicon)));
      return {
        reading: useCorrected ? corrected : split,
        coverage: measureCoverage(split) + (useCorrected ? 0.5 : 0),
      };
    })
    .sort((a, b) => b.coverage - a.coverage);
  for (const { reading } of candidates) {
    const match = matchReading(reading);
    if (match) {
      return match;
    }
  }
  return undefined;
};
