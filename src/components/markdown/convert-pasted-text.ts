const CODE_FENCE = /(^```[^]*?^```)/m;
/** Word puts a tab after a marker. U+F0B7 and U+F0A7 are its Symbol and Wingdings bullets. */
const LIST_ITEM = /^[ \t]*(?:([•●◦▪\uF0B7\uF0A7])[ \t\u00A0]|([·o§]|\d+[.)]|[a-z][.)])\t)\s*(.*)/;
const TABLE_ROW = /\S *\t/;
/** Matches a code span as well, so that an asterisk inside one is skipped. */
const MULTIPLICATION_SIGN = /`[^`\n]*`|([\p{L}\d"”″])\*(?=\d)/gu;
/** It would keep a line from wrapping. One after a number binds a unit, and stays. */
const NO_BREAK_SPACE_BETWEEN_WORDS = /(\D)\u00A0(?=\p{L})/gu;

type LineKind = 'list' | 'table' | 'text';

function getLineKind(line: string): LineKind {
  if (LIST_ITEM.test(line)) return 'list';
  return TABLE_ROW.test(line) && !/^\s*([-*+>|]|#+)\s/.test(line) ? 'table' : 'text';
}

/** Word gives each level of a list its own kind of marker, and no indentation. */
function convertList(lines: string[]): string[] {
  const openLevels: string[] = [];
  const items = lines.map((line) => {
    const [, bullet, label, text] = LIST_ITEM.exec(line) ?? [];
    const marker = bullet ?? label ?? '';
    const level = marker
      .replace(/[●·\uF0B7]/, '•')
      .replace(/^\d+/, '1')
      .replace(/^[a-z](?=.)/, 'a');
    if (!openLevels.includes(level)) openLevels.push(level);
    const depth = openLevels.indexOf(level);
    openLevels.splice(depth + 1);
    return `${'    '.repeat(depth)}${marker.length > 1 ? marker : '-'} ${text}`;
  });
  // Without a blank line, Markdown joins the next paragraph to the last item.
  return ['', ...items, ''];
}

function convertTable(lines: string[]): string[] {
  const [header = [], ...rows] = lines.map((line) => line.replaceAll('|', '\\|').split('\t'));
  if (rows.length === 0 || rows.some((cells) => cells.length !== header.length)) return lines;
  const tableRows = [header, header.map(() => '---'), ...rows];
  return ['', ...tableRows.map((cells) => `| ${cells.join(' | ')} |`), ''];
}

function convertSection(text: string): string {
  const groups: { kind: LineKind; lines: string[] }[] = [];
  for (const line of text.split('\n')) {
    const kind = getLineKind(line);
    if (groups.at(-1)?.kind !== kind) groups.push({ kind, lines: [] });
    groups.at(-1)?.lines.push(line);
  }
  return groups
    .flatMap(({ kind, lines }) => {
      if (kind === 'text') return lines;
      return kind === 'list' ? convertList(lines) : convertTable(lines);
    })
    .join('\n')
    .replace(NO_BREAK_SPACE_BETWEEN_WORDS, '$1 ')
    .replace(MULTIPLICATION_SIGN, (match, operand?: string) => (operand ? `${operand}\\*` : match));
}

/**
 * Rewrites the lists and tab-separated tables of a word processor as Markdown, and escapes the
 * asterisk in a size such as 2*3, which Markdown would remove as emphasis. Fenced code is unchanged.
 */
export function convertPastedText(source: string): string {
  return source
    .split(CODE_FENCE)
    .map((section, index) => (index % 2 === 0 ? convertSection(section) : section))
    .join('');
}
