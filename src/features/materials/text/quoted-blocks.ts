import { minBy } from 'es-toolkit/array/minBy';
import { getBlockText, type Block } from '@/components/markdown/markdown-blocks';
import type { Passage } from '@/domain/note-passage';
import type { Note } from '@/services/generated/api';
import { normalizeLine } from '@server/http/validation.rules';

export function createBlockPassage(block: Block): Passage {
  const quotation = normalizeLine(getBlockText(block));
  return { position: block.position, quotation, highlight: null };
}

/**
 * Finds each note's paragraph by its text, so a highlight moves with its paragraph and is not drawn
 * once that is rewritten. Among equal paragraphs, the one nearest to the note's position has it.
 */
export function mapQuotedBlocks(blocks: Block[], notes: Note[]): Map<Block, Note> {
  const notesByBlock = new Map<Block, Note>();
  const quotingNotes = notes.filter(({ quotation }) => quotation);
  if (quotingNotes.length === 0) return notesByBlock;

  const quotations = blocks.map((block) => createBlockPassage(block).quotation);
  for (const note of quotingNotes) {
    const block = minBy(
      blocks.filter((_block, index) => quotations[index] === note.quotation),
      ({ position }) => Math.abs(position - (note.textFraction ?? 0)),
    );
    if (block) notesByBlock.set(block, note);
  }
  return notesByBlock;
}
