import { CATEGORIES, type Category } from '../category';
import type { DictionaryMatch, Lexicon } from './dictionary';
import { joinWords, type Phrase } from './segmentPhrases';

export const W = {
  modifier: 0.6,
  food: 0.6,
  weak: 0.2,
  brand: 1.1,
  multi: 1.2,
  decay: 0.85,
  clause: 0.8,
  longFoodHead: 0.5,
  longLength: 4,
  entryCount: 1,
  otherRole: 0.3,
  smoothing: 1,
  floor: 0.05,
  minMargin: 0.6,
  bareHead: 1,
  modEntry: 1,
};

interface Evidence {
  phrase: Phrase;
  isHead: boolean;
  weight: number;
}

const isWeak = (phrase: Phrase, lexicon: Lexicon): boolean =>
  lexicon.grammarIndex.weakWords.has(joinWords(phrase.tokens));

const isFood = ({ entry }: Phrase): boolean =>
  entry?.categories.length === 1 && entry.categories[0] === 'grocery';

export const matchDecidingModifier = (
  clauses: Phrase[][],
  lexicon: Lexicon,
): DictionaryMatch | undefined => {
  for (const { tokens } of clauses[0] ?? []) {
    const categories = lexicon.grammarIndex.decidingModifiers.get(
      joinWords(tokens),
    );
    if (categories) {
      return { categories };
    }
  }
  return undefined;
};

const weighPhrases = (clauses: Phrase[][], lexicon: Lexicon): Evidence[] => {
  const phrases = clauses.flat();
  const head = phrases.find(phrase => !isWeak(phrase, lexicon));
  const isLong =
    (clauses[0] ?? []).flatMap(phrase => phrase.tokens).length >= W.longLength;
  let distance = 0;
  return phrases.map(phrase => {
    const isHead = phrase === head;
    let weight = 1;
    if (isWeak(phrase, lexicon)) {
      weight = W.weak;
    } else if (
      lexicon.brandKeys.has(joinWords(phrase.tokens)) &&
      (isLong || isHead)
    ) {
      weight = W.brand;
    } else if (isHead) {
      weight =
        isLong && isFood(phrase) && lexicon.grammar.headPosition === 'last'
          ? W.longFoodHead
          : phrase.entry
            ? 1
            : W.bareHead;
    } else {
      weight =
        W.modifier *
        (isFood(phrase) ? W.food : 1) *
        W.decay ** distance *
        (clauses[0]?.includes(phrase) ? 1 : W.clause);
      distance += 1;
    }
    return {
      phrase,
      isHead:
        isHead &&
        (phrase === phrases[0] || !isWeak(phrases[0]!, lexicon) || true),
      weight: weight * (phrase.tokens.length > 1 ? W.multi : 1),
    };
  });
};

const estimateProbability = (
  { phrase, isHead }: Evidence,
  category: Category,
  lexicon: Lexicon,
): number => {
  const { tokens, entry } = phrase;
  const usage =
    tokens.length === 1
      ? lexicon.wordStatistics.get(tokens[0]?.stem ?? '')
      : undefined;
  const entryCount = entry
    ? usage
      ? isHead
        ? W.entryCount
        : W.modEntry
      : 10
    : 0;
  let count = entry?.categories.includes(category) ? entryCount : 0;
  let total = entryCount;
  if (usage) {
    const [own, other] = isHead
      ? [usage.asHead, usage.asModifier]
      : [usage.asModifier, usage.asHead];
    count += own[category] + W.otherRole * other[category];
    total += own.total + W.otherRole * other.total;
  }
  return (count + W.smoothing / 4) / (total + W.smoothing);
};

export const matchNounPhrase = (
  clauses: Phrase[][],
  lexicon: Lexicon,
): DictionaryMatch | undefined => {
  const evidence = weighPhrases(clauses, lexicon);
  const scores = CATEGORIES.map(category => ({
    category,
    score: evidence.reduce(
      (sum, item) =>
        sum +
        item.weight *
          Math.log(W.floor + estimateProbability(item, category, lexicon)),
      0,
    ),
  })).sort((a, b) => b.score - a.score);
  const best = scores[0]!;
  const head = evidence.find(item => item.isHead);
  const entries = [...evidence]
    .sort((a, b) => b.weight - a.weight)
    .flatMap(item =>
      item.phrase.entry && !isWeak(item.phrase, lexicon)
        ? [item.phrase.entry]
        : [],
    );
  // Without a modifier that objects, the head's own entry holds.
  if (head?.phrase.entry) {
    const modifiers = evidence.filter(item => item !== head);
    const support = (category: Category) =>
      modifiers.reduce(
        (sum, item) =>
          sum +
          item.weight *
            Math.log(W.floor + estimateProbability(item, category, lexicon)),
        0,
      );
    if (
      head.phrase.entry.categories.some(
        category => support(category) >= support(best.category) - 0.2,
      )
    ) {
      return head.phrase.entry;
    }
  }
  const entry = entries.find(candidate =>
    candidate.categories.includes(best.category),
  );
  if (entry) {
    return entry;
  }
  return best.score - scores[3]!.score >= W.minMargin
    ? {
        categories: scores
          .filter(s => s.score > best.score - 0.15)
          .map(s => s.category)
          .filter(
            (c, i, all) => i === 0 || (c !== 'other' && all[0] !== 'other'),
          ),
      }
    : (entries[0] ?? evidence[0]?.phrase.entry);
};
