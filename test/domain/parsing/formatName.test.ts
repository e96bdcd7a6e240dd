import { formatName } from '../../../src/domain/parsing/formatName';

test('trims and collapses whitespace', () => {
  expect(formatName(' Oat \t\n milk ')).toBe('Oat milk');
});

test.each([
  ['milk', 'Milk'],
  ['éclairs au café', 'Éclairs au café'],
  ['blue LED strip', 'Blue LED strip'],
])('capitalizes only the first letter of %s', (text, expected) => {
  expect(formatName(text)).toBe(expected);
});

test.each(['iPhone cable', '9v battery', '🍌 bread', '豆腐', 'ßig'])(
  'leaves %s unchanged',
  text => {
    expect(formatName(text)).toBe(text);
  },
);
