const DELIMITER_CELL = /^\s*:?-+:?\s*$/;

function formatRow(cells: string[]): string {
  return `| ${cells.join(' | ')} |`;
}

function splitRow(line: string): string[] {
  return line
    .trim()
    .replace(/^\||(?<!\\)\|$/g, '')
    .split(/(?<!\\)\|/);
}

function isDelimiterRow(line: string): boolean {
  return line.includes('|') && splitRow(line).every((cell) => DELIMITER_CELL.test(cell));
}

function padRow(line: string, columnCount: number, fillValue: string): string {
  const cells = splitRow(line);
  if (cells.length >= columnCount) return line;
  return formatRow(Array.from({ length: columnCount }, (_, index) => cells[index] ?? fillValue));
}

/** Rewrites tab-separated `lines` as a Markdown table, if they all have the same cell count. */
export function convertPastedTable(lines: string[]): string[] {
  const [header = [], ...rows] = lines.map((line) => line.replaceAll('|', '\\|').split('\t'));
  if (rows.length === 0 || rows.some((cells) => cells.length !== header.length)) return lines;
  return ['', ...[header, header.map(() => '---'), ...rows].map(formatRow), ''];
}

/** Gives a header as many cells as its table's longest row, whose excess Markdown would drop. */
export function padTableHeader(lines: string[]): string[] {
  const delimiterIndex = lines.findIndex(isDelimiterRow);
  if (delimiterIndex < 1) return lines;
  const columnCount = lines
    .slice(delimiterIndex - 1)
    .reduce((max, line) => Math.max(max, splitRow(line).length), 0);
  return lines.map((line, index) => {
    if (index === delimiterIndex) return padRow(line, columnCount, '---');
    return index === delimiterIndex - 1 ? padRow(line, columnCount, '') : line;
  });
}
