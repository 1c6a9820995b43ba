import type { Token } from 'markdown-it';
import { normalizeMarkdown } from '@server/features/materials/markdown.rules';
import { convertPastedText } from './convert-pasted-text';
import { findListMarkers } from './list-markers';
import type { Block, BlockContainer, BlockContent } from './markdown-blocks';
import { parseTextAndImages } from './parse-inline';
import { parseTable } from './parse-table';
import { tokenizeMarkdown } from './tokenize-markdown';
import { getCheckbox } from './tokenizer-rules';

/** An item that holds only a checkbox has a paragraph without content. */
function isEmptyItem(tokens: Token[], itemIndex: number): boolean {
  const [firstToken, secondToken] = tokens.slice(itemIndex + 1, itemIndex + 3);
  if (firstToken?.type === 'paragraph_open') return secondToken?.content === '';
  return firstToken?.type === 'list_item_close';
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
      return isEmptyItem(tokens, index) ? [{ type: 'text', spans: [] }] : [];
    default:
      return [];
  }
}

function trackNesting(token: Token, containers: BlockContainer[], marker?: string): void {
  switch (token.type) {
    case 'list_item_open':
      containers.push({ marker, checkbox: getCheckbox(token), isStart: true });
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
  const lines = convertPastedText(normalizeMarkdown(body));
  const source = lines.map(({ text }) => text).join('\n');
  const tokens = tokenizeMarkdown(source);
  const markers = findListMarkers(tokens, lines);
  const lineOffsets = [0, ...[...source.matchAll(/\n/g)].map((match) => match.index + 1)];
  const blocks: Block[] = [];
  let containers: BlockContainer[] = [];

  tokens.forEach((token, index) => {
    trackNesting(token, containers, markers.get(index));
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
