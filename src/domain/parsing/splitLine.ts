import type { Dictionary } from '../categorization/dictionary';
import { isInsidePhrase } from '../categorization/findPhrase';
import { collapseSpaces } from './formatName';

const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;
const SEPARATOR = /[;、､，；﹐﹑﹔،؛]|(?<!\d),|,(?!\d)/g;
const OPENING_BRACKETS = '([{（【「';
const CLOSING_BRACKETS = ')]}）】」';
const BRACKET = /[([{（【「)\]}）】」]/g;
const LIST_MARKERS =
  /^(?:(?:[-–—*+>•◦▪▫●○■□‣⁃·・☐☑☒✓✔✅]\uFE0F?|\[[ x✓]?\]|\(?\d{1,3}[.)](?![\d.])|[a-z]\)(?= ))\s*)+/i;
const MASK_CHARACTER = '_';

/** Replaces the content of balanced brackets with a mask of the same length. */
const maskBrackets = (line: string): string => {
  const openIndexes: number[][] = Array.from(OPENING_BRACKETS, () => []);
  const ranges: { start: number; end: number }[] = [];
  for (const { 0: bracket, index = 0 } of line.matchAll(BRACKET)) {
    openIndexes[OPENING_BRACKETS.indexOf(bracket)]?.push(index);
    const start = openIndexes[CLOSING_BRACKETS.indexOf(bracket)]?.pop();
    if (start !== undefined) {
      ranges.push({ start, end: index });
    }
  }
  let maskedLine = '';
  for (const { start, end } of ranges.sort((a, b) => a.start - b.start)) {
    if (end > maskedLine.length) {
      maskedLine += line.slice(maskedLine.length, start);
      maskedLine = maskedLine.padEnd(end, MASK_CHARACTER);
    }
  }
  return maskedLine + line.slice(maskedLine.length);
};

/** Removes the bullets, numbering and checkboxes at the start of `text`. */
export const stripListMarkers = (text: string): string =>
  text.trim().replace(LIST_MARKERS, '');

const separatesItems = (
  conjunction: string,
  textBefore: string,
  textAfter: string,
  dictionary: Dictionary,
): boolean => {
  const { isAmount, count, halfSuffix, trailingPreposition } =
    dictionary.patterns;
  const leadingText = stripListMarkers(textBefore);
  const isInsideNumber =
    halfSuffix.test(textAfter) &&
    (count.test(leadingText) || isAmount(leadingText));
  // In "tubo en Y", the letter names a shape.
  const isLetterName =
    conjunction.length === 1 && trailingPreposition.test(textBefore);
  return (
    !isInsideNumber &&
    !isLetterName &&
    !isInsidePhrase(textBefore, textAfter, dictionary)
  );
};

/** Returns the ranges of `line` between separators and conjunctions. */
const findPartRanges = (
  line: string,
  dictionary: Dictionary,
): [start: number, end: number][] => {
  const maskedLine = maskBrackets(line);
  const ranges: [number, number][] = [];
  let segmentStart = 0;
  for (const segment of maskedLine.split(SEPARATOR)) {
    let partStart = 0;
    for (const match of segment.matchAll(dictionary.patterns.conjunction)) {
      const { 0: conjunction, index = 0 } = match;
      const textBefore = segment.slice(partStart, index);
      const textAfter = segment.slice(index + conjunction.length);
      if (separatesItems(conjunction, textBefore, textAfter, dictionary)) {
        ranges.push([segmentStart + partStart, segmentStart + index]);
        partStart = index + conjunction.length;
      }
    }
    ranges.push([segmentStart + partStart, segmentStart + segment.length]);
    segmentStart += segment.length + 1;
  }
  return ranges;
};

/** Splits `text` into non-empty parts, one per item, in input order. */
export const splitLine = (text: string, dictionary: Dictionary): string[] =>
  text
    .split(LINE_BREAK)
    .map(line => stripListMarkers(collapseSpaces(line)))
    .flatMap(line =>
      findPartRanges(line, dictionary).map(([start, end]) =>
        stripListMarkers(line.slice(start, end)),
      ),
    )
    .filter(part => part !== '');

/** Returns the index in `text` at which the part that is being typed starts. */
export const findLastPartIndex = (
  text: string,
  dictionary: Dictionary,
): number => {
  const lastLine = text.split(LINE_BREAK).pop() ?? '';
  const [start] = findPartRanges(lastLine, dictionary).pop() ?? [0];
  const lastPart = lastLine.slice(start).trimStart().replace(LIST_MARKERS, '');
  return text.length - lastPart.length;
};

/** Returns the text after the last line break or separator character. */
export const getLastSegment = (text: string): string =>
  text.split(LINE_BREAK).pop()?.split(SEPARATOR).pop() ?? '';
