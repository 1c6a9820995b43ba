import { getTypedMarkers, joinSpans, type Block } from '@/components/markdown/markdown-blocks';
import { parseMarkdown } from '@/components/markdown/parse-markdown';
import { foldText } from '@/domain/text-folding';
import { findBestMatch } from './text-matching';

function getContentText({ content }: Block): string {
  switch (content.type) {
    case 'text':
      return joinSpans(content.spans);
    case 'table':
      return content.rows.flat().map(joinSpans).join(' · ');
    case 'code':
      return content.text;
    case 'image':
      return content.alt;
    case 'rule':
      return '';
  }
}

function getBlockText(block: Block): string {
  return [...getTypedMarkers(block), getContentText(block)].join(' ');
}

/** The text of a Markdown lesson as the student reads it, without markup or link addresses. */
export function extractLessonText(body: string): string {
  return parseMarkdown(body).map(getBlockText).join(' ');
}

/** The reading position of the block that holds the best match of `terms`. */
export function findLessonPosition(body: string, terms: string[]): number {
  const blocks = parseMarkdown(body).map((block) => ({
    ...block,
    foldedText: foldText(getBlockText(block)),
  }));
  let remainingOffset = findBestMatch(
    blocks.map((block) => block.foldedText).join(' '),
    terms,
  ).offset;
  for (const { foldedText, position } of blocks) {
    if (remainingOffset <= foldedText.length) return position;
    remainingOffset -= foldedText.length + 1;
  }
  return 0;
}
