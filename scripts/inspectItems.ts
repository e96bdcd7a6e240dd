import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { getDictionary } from '../src/dictionary';
import { categorizeItem } from '../src/domain/categorization/categorizeItem';
import type { Dictionary } from '../src/domain/categorization/dictionary';
import { LANGUAGES } from '../src/domain/language';
import {
  MAX_INPUT_LENGTH,
  MAX_ITEMS_PER_LINE,
  MAX_NAME_LENGTH,
} from '../src/domain/parsing/limits';
import { parseLine } from '../src/domain/parsing/parseLine';

/** Prints the items of `line` to stdout, and what was refused to stderr. */
const inspectLine = (line: string, dictionary: Dictionary): void => {
  const { items, tooLongParts, overflowParts, isInputTooLong } = parseLine(
    line,
    dictionary,
  );
  if (isInputTooLong) {
    console.error(`Line refused: more than ${MAX_INPUT_LENGTH} characters.`);
  }
  if (tooLongParts.length > 0) {
    console.error(
      `${tooLongParts.length} part(s) refused: more than ${MAX_NAME_LENGTH} characters.`,
    );
  }
  if (overflowParts.length > 0) {
    console.error(
      `${overflowParts.length} part(s) refused: more than ${MAX_ITEMS_PER_LINE} items.`,
    );
  }
  const rows = items.map(({ name, quantity = null, normName }) => {
    const { categories, catSource } = categorizeItem(name, dictionary);
    return { name, quantity, normName, categories, catSource };
  });
  console.log(JSON.stringify(rows));
};

const { values } = parseArgs({
  options: { language: { type: 'string', default: 'en' } },
});
const language = LANGUAGES.find(code => code === values.language);
if (!language) {
  console.error(
    `--language must be one of ${LANGUAGES.join(', ')}; got "${values.language}".`,
  );
  process.exit(2);
}
const dictionary = getDictionary(language);
createInterface({ input: process.stdin, crlfDelay: Infinity }).on(
  'line',
  line => inspectLine(line, dictionary),
);
