import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/providers/session-context';
import type { NoteTarget } from '../material-view';
import { getNewNoteDraftId, NewNoteSheet } from './NewNoteSheet';

/** Reopens the draft of a note whose material has been removed. */
export function UnsavedNoteNotice(target: Pick<NoteTarget, 'courseId' | 'material'>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasDraft = useStore(
    useSession().drafts.store,
    (drafts) => 'body' in (drafts[getNewNoteDraftId(target.material.id)]?.values ?? {}),
  );

  return (
    <>
      {hasDraft && (
        <Notice
          tone="warning"
          icon={NotebookPen}
          message={t('notes.unsavedDraft')}
          detail={t('notes.openDraft')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <NewNoteSheet target={target} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
