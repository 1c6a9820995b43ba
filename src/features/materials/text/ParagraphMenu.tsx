import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoteActions } from '@/components/notes/use-note-actions';
import { Quotation } from '@/components/questions/Quotation';
import { ActionSheet } from '@/components/ui/ActionSheet';
import type { Passage } from '@/domain/note-passage';
import type { Note } from '@/services/generated/api';
import type { PassageActionName, PassageActions } from '../passages/use-passage-actions';

interface ParagraphMenuProps {
  /** Undefined closes the menu. */
  passage: Passage | undefined;
  /** The note that already quotes `passage`. */
  note: Note | undefined;
  actions: PassageActions;
  onClose(): void;
}

export function ParagraphMenu({
  passage,
  note,
  actions,
  onClose,
}: ParagraphMenuProps): ReactElement {
  const { t } = useTranslation();
  const noteActions = useNoteActions(note, actions.setNoteMenu);
  const names: PassageActionName[] = note ? ['ask', 'copy'] : ['highlight', 'note', 'ask', 'copy'];
  const passageActions = passage ? names.map((name) => actions.createAction(name, passage)) : [];
  return (
    <ActionSheet
      title={t('notes.passage.title')}
      isOpen={passage !== undefined}
      onClose={onClose}
      actions={[...passageActions, ...noteActions]}
    >
      {passage && <Quotation text={passage.quotation} numberOfLines={3} />}
    </ActionSheet>
  );
}
