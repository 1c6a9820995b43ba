import {
  convertPastedList,
  isBulletItem,
  isLabelledItem,
  type SourceLine,
} from './convert-pasted-list';
import { convertPastedTable, padTableHeader } from './convert-tables';
import { escapeLeadingSigns } from './escape-leading-signs';

const CODE_FENCE = /^\s*(?:(?:[-*+]|\d+[.)]) +)?(`{3,}(?=[^`]*$)|~{3,})/;
const TABLE_ROW = /\S *\t/;
const MARKDOWN_PREFIX = /^\s*(?:[-*+>|]\s|#+ )/;
/** It would keep a line from wrapping. One after a number binds a unit, and stays. */
const NO_BREAK_SPACE_BETWEEN_WORDS = /(\D)\u00A0(?=\p{L})/gu;

interface LineGroup {
  kind: 'blank' | 'code' | 'list' | 'table' | 'text';
  lines: string[];
}

function getLineKind(line: string, previousGroup?: LineGroup): LineGroup['kind'] {
  if (line.trim() === '') return 'blank';
  if (isBulletItem(line)) return 'list';
  // Under a table's header, a first cell such as `1.` or `-` is not a list marker.
  const header = previousGroup?.kind === 'table' ? previousGroup.lines[0] : undefined;
  if (header?.split('\t').length === line.split('\t').length) return 'table';
  if (isLabelledItem(line)) return 'list';
  return TABLE_ROW.test(line) && !MARKDOWN_PREFIX.test(line) ? 'table' : 'text';
}

function groupLines(source: string): LineGroup[] {
  const groups: LineGroup[] = [];
  let openFence: string | undefined;
  for (const line of source.split('\n')) {
    const fence = CODE_FENCE.exec(line)?.[1];
    const kind = (openFence ?? fence) ? 'code' : getLineKind(line, groups.at(-1));
    if (!openFence) openFence = fence;
    else if (fence?.startsWith(openFence)) openFence = undefined;

    if (groups.at(-1)?.kind !== kind) groups.push({ kind, lines: [] });
    const text = kind === 'code' ? line : line.replace(NO_BREAK_SPACE_BETWEEN_WORDS, '$1 ');
    groups.at(-1)?.lines.push(text);
  }
  return groups;
}

function convertGroup({ kind, lines }: LineGroup): SourceLine[] {
  switch (kind) {
    case 'list':
      return convertPastedList(lines);
    case 'table':
      return escapeLeadingSigns(convertPastedTable(lines)).map((text) => ({ text }));
    case 'text':
      return escapeLeadingSigns(padTableHeader(lines)).map((text) => ({ text }));
    default:
      return lines.map((text) => ({ text }));
  }
}

/**
 * Rewrites the lists and tab-separated tables of a word processor as Markdown, and protects the
 * signs and cells that Markdown would remove. Fenced code is unchanged.
 */
export function convertPastedText(source: string): SourceLine[] {
  return groupLines(source).flatMap(convertGroup);
}
