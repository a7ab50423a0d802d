import Papa from 'papaparse';
import type { Language } from '../../localization/language';

/** A plain string is trusted, such as a date or a label; user input is `{ text }`. */
export type CsvCell = string | number | { text: string | null } | null;

const DIALECTS: Record<
  Language,
  { delimiter: string; decimalSeparator: string }
> = {
  en: { delimiter: ',', decimalSeparator: '.' },
  de: { delimiter: ';', decimalSeparator: ',' },
};

// Papa Parse's default pattern misses multi-line values.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** Spreadsheets convert values such as `120/80`, `1/2` or `1-0-1` to dates. */
const DATE_LIKE_PATTERN = /^\s*\d[\d\s.,:/-]*$/;

function formatCell(cell: CsvCell, decimalSeparator: string): string {
  if (typeof cell === 'number') {
    return String(cell).replace('.', decimalSeparator);
  }
  if (typeof cell === 'string') {
    return cell;
  }
  const text = cell?.text ?? '';
  return DATE_LIKE_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns UTF-8 with a byte order mark, without which Excel assumes a legacy code page. */
export function encodeCsv(
  rows: readonly CsvCell[][],
  language: Language,
): Uint8Array {
  const { delimiter, decimalSeparator } = DIALECTS[language];
  const text = Papa.unparse(
    rows.map(row => row.map(cell => formatCell(cell, decimalSeparator))),
    { delimiter, escapeFormulae: FORMULA_PATTERN },
  );
  return new TextEncoder().encode(`\uFEFF${text}`);
}
