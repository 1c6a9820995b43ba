import { joinSpans, type Block } from './markdown-blocks';
import { parseMarkdown } from './parse-markdown';

/** Omits an opening heading that repeats `title`, which the screen already shows. */
export function parseLesson(title: string, body: string): Block[] {
  const blocks = parseMarkdown(body);
  const content = blocks[0]?.content;
  const isTitleRepeated =
    content?.type === 'text' &&
    content.headingLevel !== undefined &&
    joinSpans(content.spans).toLowerCase() === title.toLowerCase();
  return isTitleRepeated ? blocks.slice(1) : blocks;
}
