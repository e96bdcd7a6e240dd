import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { STORE_CATEGORIES } from '../../src/domain/category';
import {
  darkColors,
  getStoreHeaderColor,
  lightColors,
  type Colors,
} from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

extend([a11yPlugin]);

type ColorPair = [usage: string, foreground: string, background: string];

const getAccentPairs = (colors: Colors): ColorPair[] => {
  const { brand, danger, success, warning, neutral, categories } = colors;
  const accents = { brand, danger, success, warning, neutral, ...categories };
  return Object.entries(accents).flatMap(([name, { color, tint }]) => [
    [`${name} on its tint`, color, tint],
    [`notice body on the ${name} tint`, colors.text, tint],
    [`swipe action or check mark on ${name}`, colors.onAccent, color],
  ]);
};

const getBodyTextPairs = (colors: Colors): ColorPair[] => {
  const { background, surface, surfacePressed, headerField, brand } = colors;
  const backgrounds = {
    'the screen': background,
    'a card': surface,
    'a pressed row': surfacePressed,
    'a highlighted row': brand.tint,
    'the quick-add field': headerField,
  };
  return Object.entries(backgrounds).flatMap(([name, color]) => [
    [`text on ${name}`, colors.text, color],
    [`secondary text on ${name}`, colors.textSecondary, color],
  ]);
};

const getTextPairs = (colors: Colors): ColorPair[] => [
  ...getBodyTextPairs(colors),
  ...getAccentPairs(colors),
  ...STORE_CATEGORIES.map((category): ColorPair => [
    `the ${category} header`,
    colors.onHeader,
    getStoreHeaderColor(colors, category),
  ]),
  ['the List header', colors.onHeader, colors.header],
  ['the main button', colors.onAccent, colors.primary],
  ['a text button on the screen', colors.brand.color, colors.background],
  ['a text button on a card', colors.brand.color, colors.surface],
  ['a field error', colors.danger.color, colors.background],
  ['a toast', colors.onToast, colors.toast],
  ['the action of a toast', colors.toastAction, colors.toast],
];

const findPairsBelow = (minContrast: number, pairs: ColorPair[]) =>
  pairs
    .map(([usage, foreground, background]) => ({
      usage,
      contrast: colord(foreground).contrast(background),
    }))
    .filter(({ contrast }) => contrast < minContrast);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test('gives all text a contrast of 4.5:1', () => {
    expect(findPairsBelow(MIN_TEXT_CONTRAST, getTextPairs(colors))).toEqual([]);
  });

  test('gives an unchecked ring a contrast of 3:1', () => {
    expect(colord(colors.ring).contrast(colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
