import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import type { Block } from '@/components/markdown/markdown-blocks';
import { MarkdownList } from '@/components/markdown/MarkdownList';
import { useChecklist } from '@/components/markdown/use-checklist';
import type { MaterialViewProps } from '../material-view';
import { useMaterialNotes } from '../notes/use-material-notes';
import { PassageSheets } from '../passages/PassageSheets';
import { usePassageActions } from '../passages/use-passage-actions';
import { ParagraphMenu } from './ParagraphMenu';
import { createBlockPassage, mapQuotedBlocks } from './quoted-blocks';

type LessonBodyProps = Pick<MaterialViewProps, 'module' | 'material' | 'noteTarget'> &
  Omit<ComponentProps<typeof MarkdownList>, 'images'>;

/** A lesson's text with the student's highlights and checklist. */
export function LessonBody({
  module: { courseId },
  material: { id, title, images },
  noteTarget,
  ...listProps
}: LessonBodyProps): ReactElement {
  const { blocks } = listProps;
  const checklist = useChecklist({ resource: 'materials', id, courseId, title }, blocks);
  const notes = useMaterialNotes(id).data;
  const notesByBlock = useMemo(() => mapQuotedBlocks(blocks, notes ?? []), [blocks, notes]);
  const passageActions = usePassageActions(noteTarget);
  const [selectedBlock, setSelectedBlock] = useState<Block>();

  return (
    <>
      <MarkdownList
        {...listProps}
        images={images}
        checklist={checklist}
        highlightedBlocks={notesByBlock}
        onSelectBlock={noteTarget ? setSelectedBlock : undefined}
      />
      <ParagraphMenu
        passage={selectedBlock && createBlockPassage(selectedBlock)}
        note={selectedBlock && notesByBlock.get(selectedBlock)}
        actions={passageActions}
        onClose={() => setSelectedBlock(undefined)}
      />
      {noteTarget && <PassageSheets target={noteTarget} actions={passageActions} />}
    </>
  );
}
