import {
  createPairingLink,
  generatePairingCode,
  parsePairingCode,
} from '../../../src/services/sync/pairingCode';

const CODE = '0C20-A1G7-104G-M2RC-1M70-Y40H-2AVQ-T22F';

test('a new code is eight groups of four and parses to itself', () => {
  const code = generatePairingCode();

  expect(code).toMatch(/^[0-9A-Z]{4}(-[0-9A-Z]{4}){7}$/);
  expect(parsePairingCode(code)).toBe(code);
  expect(generatePairingCode()).not.toBe(code);
});

test.each([
  ['lower case', CODE.toLowerCase()],
  ['no dashes', CODE.replaceAll('-', '')],
  ['spaces and line breaks', ` ${CODE.replaceAll('-', ' ')}\n`],
  ['typographic dashes', CODE.replaceAll('-', '–')],
  ['the letter O for zero', CODE.replaceAll('0', 'o')],
  ['the letter I for one', CODE.replaceAll('1', 'I')],
  ['the letter L for one', CODE.replaceAll('1', 'l')],
  ['the letter U for V', CODE.replaceAll('V', 'u')],
  ['full-width digits', CODE.replaceAll('0', '０')],
  ['a link', createPairingLink(CODE)],
  ['a link inside a message', `Open ${createPairingLink(CODE)}. Thanks!`],
])('a code is accepted with %s', (_description, text) => {
  expect(text).not.toBe(CODE);
  expect(parsePairingCode(text)).toBe(CODE);
});

test.each([
  ['empty text', ''],
  ['a short code', CODE.slice(0, -1)],
  ['a long code', `${CODE}0`],
  ['letters of another script', 'Ж'.repeat(32)],
  ['a link without a code', 'hereabouts://link?code='],
])('%s is refused', (_description, text) => {
  expect(parsePairingCode(text)).toBeNull();
});

test('every single wrong character is refused', () => {
  const symbols = CODE.replaceAll('-', '');
  const mistypedCodes = [...symbols].flatMap((symbol, index) =>
    [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ']
      .filter(other => other !== symbol)
      .map(other => symbols.slice(0, index) + other + symbols.slice(index + 1)),
  );

  expect(mistypedCodes).toHaveLength(32 * 31);
  expect(mistypedCodes.filter(parsePairingCode)).toEqual([]);
});

test("a link uses the app's scheme", () => {
  expect(createPairingLink(CODE)).toBe(`hereabouts://link?code=${CODE}`);
});
