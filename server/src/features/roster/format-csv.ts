import { stringify } from 'csv-stringify/sync';

const CALENDAR_NAMES = `january february march april may june july august september october
  november december monday tuesday wednesday thursday friday saturday sunday`.split(/\s+/);
const MIN_ABBREVIATION_LENGTH = 3;
/** As in `1e5`, `3 pm`, `2 A` and `2027-03-01T09:00Z`. */
const NUMBER_AND_TIME_MARKERS = ['e', 'a', 'am', 'p', 'pm', 't', 'z'];
/** A boolean, an error value such as `#N/A`, or a leading apostrophe, which an import removes. */
const LITERAL_PATTERN = /^(true$|false$|#|')/;

function isValueToken(word: string): boolean {
  if (word.length < MIN_ABBREVIATION_LENGTH) return NUMBER_AND_TIME_MARKERS.includes(word);
  return CALENDAR_NAMES.some((name) => name.startsWith(word));
}

/** Number and date formats vary by locale, so digits count as a value unless a word precludes it. */
function isConvertibleText(input: string): boolean {
  const text = input.normalize('NFKC').trim().toLowerCase();
  const words = text.match(/\p{L}+/gu) ?? [];
  return LITERAL_PATTERN.test(text) || (/\p{Nd}/u.test(text) && words.every(isValueToken));
}

/** A string that a spreadsheet would evaluate or convert is prefixed with an apostrophe. */
export function formatCsv(rows: (string | number)[][]): string {
  return stringify(rows, {
    // Excel reads a file without a byte order mark in the system's legacy encoding.
    bom: true,
    cast: { string: (text) => (isConvertibleText(text) ? `'${text}` : text) },
    escape_formulas: true,
    // A spreadsheet can also split an unquoted field at a semicolon or a tab.
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
