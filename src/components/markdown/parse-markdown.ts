import type { Token } from 'markdown-it';
import { normalizeMarkdown } from '@server/features/materials/markdown.rules';
import { convertPastedText } from './convert-pasted-text';
import type { Block, BlockContainer, BlockContent } from './markdown-blocks';
import { parseTextAndImages } from './parse-inline';
import { parseTable } from './parse-table';
import { tokenizeMarkdown } from './tokenize-markdown';

const BULLETS = ['•', '–'];

/** The number of an open list's next item. A bullet list has none. */
interface OpenList {
  nextNumber?: number;
}

function parseContents(token: Token, index: number, tokens: Token[]): BlockContent[] {
  const nextToken = tokens[index + 1];
  switch (token.type) {
    case 'paragraph_open':
      return nextToken ? parseTextAndImages(nextToken) : [];
    case 'heading_open':
      return nextToken ? parseTextAndImages(nextToken, Number(token.tag.slice(1))) : [];
    case 'table_open':
      return parseTable(tokens, index);
    case 'fence':
    case 'code_block':
      return [{ type: 'code', text: token.content.trimEnd() }];
    case 'hr':
      return [{ type: 'rule' }];
    case 'list_item_open':
      // An empty item still shows its marker.
      return nextToken?.type === 'list_item_close' ? [{ type: 'text', spans: [] }] : [];
    default:
      return [];
  }
}

function takeNextMarker(openLists: OpenList[]): string | undefined {
  const list = openLists.at(-1);
  if (list?.nextNumber !== undefined) return `${list.nextNumber++}.`;
  const bulletDepth = openLists.filter(({ nextNumber }) => nextNumber === undefined).length - 1;
  return BULLETS[bulletDepth % BULLETS.length];
}

function trackNesting(token: Token, openLists: OpenList[], containers: BlockContainer[]): void {
  switch (token.type) {
    case 'bullet_list_open':
      openLists.push({});
      break;
    case 'ordered_list_open':
      openLists.push({ nextNumber: Number(token.attrGet('start') ?? 1) });
      break;
    case 'bullet_list_close':
    case 'ordered_list_close':
      openLists.pop();
      break;
    case 'list_item_open':
      containers.push({ marker: takeNextMarker(openLists), isStart: true });
      break;
    case 'blockquote_open':
      containers.push({ isStart: true });
      break;
    case 'list_item_close':
    case 'blockquote_close':
      containers.pop();
  }
}

export function parseMarkdown(body: string): Block[] {
  const source = convertPastedText(normalizeMarkdown(body));
  const lineOffsets = [0, ...[...source.matchAll(/\n/g)].map((match) => match.index + 1)];
  const blocks: Block[] = [];
  const openLists: OpenList[] = [];
  let containers: BlockContainer[] = [];

  tokenizeMarkdown(source).forEach((token, index, tokens) => {
    trackNesting(token, openLists, containers);
    for (const content of parseContents(token, index, tokens)) {
      const offset = lineOffsets[token.map?.[0] ?? 0] ?? 0;
      blocks.push({ content, containers, position: offset / source.length });
      containers = containers.map((container) => ({ ...container, isStart: false }));
    }
  });
  return blocks;
}

/** Returns the index of the block that contains `position`. */
export function findBlockIndex(blocks: Block[], position: number): number {
  const startedCount = blocks.filter((block) => block.position <= position).length;
  return Math.max(startedCount - 1, 0);
}
