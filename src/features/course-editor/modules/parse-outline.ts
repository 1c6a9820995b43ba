import { partition } from 'es-toolkit/array/partition';
import { normalizeLine } from '@server/http/validation.rules';

interface OutlineModule {
  title: string;
  summary: string;
}

interface Outline {
  modules: OutlineModule[];
  /** The lines above the first module, such as the course's title, and table rows without a title. */
  skippedLines: string[];
}

interface OutlineLine {
  /** The text between tabs, without markers. */
  cells: string[];
  indentation: number;
  /** The index of the line's first marker in `MARKER_PATTERNS`, or -1. */
  markerIndex: number;
}

/** Word's Symbol and Wingdings bullets are private-use characters. */
const BULLET_PATTERNS = [/^(?:[-*+–—]\s|[•●·\uF020-\uF0FF])/, /^(?:o\t|[◦○▪§])/];
const MARKER_PATTERNS = [
  ...BULLET_PATTERNS,
  /^#\s/,
  /^##\s/,
  /^#{3,}\s/,
  /^\p{Nd}+(?:\.\p{Nd}+)+\.?\s/u,
  /^\(?\p{Nd}+(?:[.)．](?!\d)|:\s|\s+[-–—]\s|\t)/u,
  /^\(?[a-z][.)]\s/,
  /^\(?(?:[IVX]+|[A-Z])[.)]\s/,
  /^(?:week|module|unit|session|lesson)s?\s*\p{Nd}+(?:[-–]\d+\b)?(?:\s*[:.)–—-]|\s)(?=\s*\S)/iu,
];
const HEADER_CELL = /^(?:#|no\.?|week|module|title|topic|summary|description)$/i;
const TITLE_HEADER = /^(?:(?:module|session|lesson) )?(?:title|topic)$/i;
/** Columns that only order a table's rows. */
const ORDER_HEADER = /^(?:#|no\.?|week|dates?|module|unit|session|lesson)$/i;
/** A spreadsheet quotes a cell that holds a line break. */
const QUOTED_CELL = /\t"((?:[^"]|"")*)"(?=[\t\r\n]|$)/g;
/** Control characters other than white space, and a format character that would hide a marker. */
const INVISIBLE_CHARACTERS = /(?!\s)\p{Cc}|^\p{Cf}+/gmu;
const BOLD_TEXT = /\*\*(.+?)\*\*/g;

function parseLine(line: string): OutlineLine {
  const text = line.trim();
  const content = MARKER_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, '').trim(), text);
  return {
    cells: content.split('\t').map(normalizeLine).filter(Boolean),
    // A level is at least two spaces.
    indentation: Math.floor(line.replaceAll('\t', '    ').search(/\S/) / 2),
    markerIndex: MARKER_PATTERNS.findIndex((pattern) => pattern.test(text)),
  };
}

function splitLines(text: string): string[] {
  return text
    .replace(
      QUOTED_CELL,
      (_match, cell: string) => `\t${normalizeLine(cell).replaceAll('""', '"')}`,
    )
    .replace(BOLD_TEXT, '$1')
    .replace(INVISIBLE_CHARACTERS, '')
    .split(/[\r\n\v\u2028\u2029]/)
    .filter((line) => /[\p{L}\p{N}]/u.test(line));
}

function isSibling(line: OutlineLine, firstLine: OutlineLine): boolean {
  return line.markerIndex === firstLine.markerIndex && line.indentation <= firstLine.indentation;
}

/**
 * The first line that has a sibling, after any header row. In a numbered outline, a line without a
 * marker is a heading or a summary, never a module.
 */
function findFirstModuleIndex(lines: OutlineLine[]): number {
  const [firstLine] = lines;
  const startIndex = firstLine?.cells.every((cell) => HEADER_CELL.test(cell)) ? 1 : 0;
  const numberedLines = lines.filter(
    ({ markerIndex, indentation }) =>
      markerIndex >= BULLET_PATTERNS.length && indentation === firstLine?.indentation,
  );
  const index = lines.findIndex(
    (line, lineIndex) =>
      lineIndex >= startIndex &&
      (numberedLines.length < 2 || line.markerIndex !== -1) &&
      lines.slice(lineIndex + 1).some((next) => isSibling(next, line)),
  );
  return Math.max(index, startIndex);
}

/** Returns undefined unless a header row names the title's column. Other columns are the summary. */
function parseTable(lines: string[]): Outline | undefined {
  const rows = lines.map((line) => line.split('\t').map(normalizeLine));
  const header = rows.find((row) => row.length > 1 && row.some((cell) => TITLE_HEADER.test(cell)));
  if (!header) return undefined;

  const titleIndex = header.findIndex((cell) => TITLE_HEADER.test(cell));
  const isSummaryCell = (cell: string, index: number): boolean =>
    cell !== '' && index !== titleIndex && !ORDER_HEADER.test(header[index] ?? '');
  const bodyIndex = rows.indexOf(header) + 1;
  const [moduleRows, untitledRows] = partition(rows.slice(bodyIndex), (row) =>
    Boolean(row[titleIndex]),
  );
  const skippedRows = [...rows.slice(0, bodyIndex), ...untitledRows];
  return {
    modules: moduleRows.map((row) => ({
      title: parseLine(row[titleIndex] ?? '').cells.join(' '),
      summary: row.filter(isSummaryCell).join('\n'),
    })),
    skippedLines: skippedRows.map((row) => normalizeLine(row.join(' '))),
  };
}

/**
 * Each line of the first module's level is a module. Its other columns, and the lines up to the
 * next module, are its summary.
 */
function parseList(textLines: string[]): Outline {
  const lines = textLines.map(parseLine).filter(({ cells }) => cells.length > 0);
  const skippedLines = lines.splice(0, findFirstModuleIndex(lines));
  const moduleCells: string[][] = [];
  for (const line of lines) {
    if (isSibling(line, lines[0] ?? line)) moduleCells.push([]);
    moduleCells.at(-1)?.push(...line.cells);
  }
  return {
    modules: moduleCells.map(([title = '', ...rest]) => ({ title, summary: rest.join('\n') })),
    skippedLines: skippedLines.map(({ cells }) => cells.join(' ')),
  };
}

/** Reads a list, a syllabus or a table. */
export function parseOutline(text: string): Outline {
  const lines = splitLines(text);
  return parseTable(lines) ?? parseList(lines);
}
