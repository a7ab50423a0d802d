import type { Language } from '../../localization/language';
import { encodeCsv, type CsvCell } from './encodeCsv';

function encodeRow(cells: CsvCell[], language: Language = 'en'): string {
  return new TextDecoder().decode(encodeCsv([cells], language));
}

it('starts with a UTF-8 byte order mark', () => {
  expect([...encodeCsv([['a']], 'en')]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});

it.each([
  ['en', '2027-01-12,5.6,'],
  ['de', '2027-01-12;5,6;'],
] as const)('uses the separators of %s', (language, expected) => {
  expect(encodeRow(['2027-01-12', 5.6, null], language)).toBe(expected);
});

it.each(['=1+1', '+49 30', '- dizzy', '@home', '=A1\nsecond line', ' =1'])(
  'keeps the formula-like value %j as text',
  text => {
    expect(encodeRow([{ text }])).toBe(`"'${text}"`);
  },
);

it.each(['120/80', '1/2', '1-0-1', '2.5'])(
  'keeps the date-like value %s as text',
  text => {
    expect(encodeRow([{ text }])).toBe(`'${text}`);
  },
);

it.each(['Рамиприл', 'Şule', '½ µg', '5 mg'])('leaves %s unchanged', text => {
  expect(encodeRow([{ text }])).toBe(text);
});

it('quotes delimiters and quotation marks', () => {
  expect(encodeRow([{ text: 'a; "b"' }], 'de')).toBe('"a; ""b"""');
});
