import type { Dictionary, DictionaryMatch, Lexicon } from './dictionary';
import {
  hasChoreVerb,
  matchErrandVerb,
  matchStoreName,
  stripShoppingVerbs,
} from './matchErrand';
import {
  matchDecidingModifier,
  matchHeadPhrase,
  matchInnerPhrase,
  matchWeakPhrase,
  matchWordUsage,
  splitClauses,
} from './matchNounPhrase';
import { findEntry, segmentPhrases } from './segmentPhrases';
import { findSpelling, MIN_TYPO_WORD_LENGTH } from './spellingIndex';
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

const findFirst = <Input, Output>(
  inputs: Input[],
  match: (input: Input) => Output | undefined,
): Output | undefined => {
  for (const input of inputs) {
    const output = match(input);
    if (output) {
      return output;
    }
  }
  return undefined;
};

const matchWholeName = ({
  tokens,
  lexicon,
}: Reading): DictionaryMatch | undefined => findEntry(tokens, lexicon);

const splitCompounds = ({ tokens, lexicon }: Reading): Reading => ({
  lexicon,
  tokens: lexicon.grammar.hasClosedCompounds
    ? tokens.flatMap(token => splitCompound(token, lexicon))
    : tokens,
});

const matchPhrases = (reading: Reading): DictionaryMatch | undefined => {
  const { lexicon } = reading;
  const tokens = stripShoppingVerbs(reading.tokens, lexicon);
  const phrases = segmentPhrases(tokens, lexicon);
  const clauses = splitClauses(phrases, lexicon);
  return (
    findEntry(tokens, lexicon) ??
    matchStoreName(phrases) ??
    matchErrandVerb(tokens, lexicon) ??
    (hasChoreVerb(tokens, lexicon) ? { categories: ['other'] } : undefined) ??
    matchDecidingModifier(clauses, lexicon) ??
    matchHeadPhrase(clauses, lexicon) ??
    matchInnerPhrase(clauses, lexicon)
  );
};

const matchWeakEvidence = ({
  tokens,
  lexicon,
}: Reading): DictionaryMatch | undefined => {
  const clauses = splitClauses(segmentPhrases(tokens, lexicon), lexicon);
  return matchWordUsage(clauses, lexicon) ?? matchWeakPhrase(clauses);
};

const countKnownTokens = ({ tokens, lexicon }: Reading): number =>
  tokens.filter(token => isKnownToken(token, lexicon)).length;

const correctTypos = (
  { tokens, lexicon }: Reading,
  readings: Reading[],
): Reading => ({
  lexicon,
  tokens: tokens.map((token, index) => {
    const isKnown = readings.some(reading =>
      isKnownToken(reading.tokens[index] ?? token, reading.lexicon),
    );
    const spelling =
      !isKnown && token.surfaceWord.length >= MIN_TYPO_WORD_LENGTH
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
  const exactMatch = findFirst(readings, matchWholeName);
  if (exactMatch) {
    return exactMatch;
  }
  readings.sort((a, b) => countKnownTokens(b) - countKnownTokens(a));
  const splitReadings = readings.map(splitCompounds);
  return (
    findFirst(splitReadings, matchPhrases) ??
    findFirst(readings, reading =>
      matchPhrases(correctTypos(reading, readings)),
    ) ??
    findFirst(splitReadings, matchWeakEvidence)
  );
};
