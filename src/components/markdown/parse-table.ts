import type { Token } from 'markdown-it';
import { joinSpans, type Span, type TableColumn, type TableContent } from './markdown-blocks';
import { parseSpans } from './parse-inline';

const MAX_BODY_ROW_COUNT = 40;
const ALIGNMENTS = ['center', 'right'] as const;

function getAlignment(cellToken: Token): TableColumn['alignment'] {
  const style = cellToken.attrGet('style');
  return ALIGNMENTS.find((alignment) => style === `text-align:${alignment}`) ?? 'left';
}

/**
 * Parses the table that opens at `startIndex`. A long one becomes several, each under the header
 * row, so that only the part on screen is rendered.
 */
export function parseTable(tokens: Token[], startIndex: number): TableContent[] {
  const alignments: TableColumn['alignment'][] = [];
  const rows: Span[][][] = [];
  for (let index = startIndex; tokens[index]?.type !== 'table_close'; index += 1) {
    const token = tokens[index];
    if (token?.type === 'tr_open') rows.push([]);
    if (token?.type === 'th_open') alignments.push(getAlignment(token));
    if (token?.type === 'inline') rows.at(-1)?.push(parseSpans(token));
  }

  const columns = alignments.map((alignment, index) => ({
    alignment,
    maxLength: rows.reduce((max, row) => Math.max(max, joinSpans(row[index] ?? []).length), 0),
  }));
  const [headerRow = [], ...bodyRows] = rows;
  const tables: TableContent[] = [];
  do {
    const partRows = [headerRow, ...bodyRows.splice(0, MAX_BODY_ROW_COUNT)];
    tables.push({ type: 'table', columns, rows: partRows });
  } while (bodyRows.length > 0);
  return tables;
}
