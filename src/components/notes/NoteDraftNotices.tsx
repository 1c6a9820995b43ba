import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { NoteSource } from '@/domain/note-passage';
import { useSession } from '@/session/session-context';
import { Notice } from '../ui/Notice';
import { NewNoteSheet } from './NewNoteSheet';
import type { NoteValues } from './NoteForm';

interface NoteDraftNoticesProps {
  isIncluded(source: NoteSource): boolean;
}

/** Reopens the drafts of new notes, also after staff have deleted their materials. */
export function NoteDraftNotices({ isIncluded }: NoteDraftNoticesProps): ReactElement {
  const { t } = useTranslation();
  const drafts = useStore(useSession().drafts.store);
  const [openSource, setOpenSource] = useState<NoteSource | null>(null);
  const sources = Object.values(drafts)
    .flatMap(({ values }) => (values as Partial<NoteValues>).source ?? [])
    .filter(isIncluded);

  return (
    <>
      {sources.map((source) => (
        <Notice
          key={source.material.id}
          tone="warning"
          icon={NotebookPen}
          message={t('notes.unsavedDraft', { title: source.material.title })}
          detail={t('notes.openDraft')}
          onPress={() => setOpenSource(source)}
        />
      ))}
      <NewNoteSheet target={openSource} onClose={() => setOpenSource(null)} />
    </>
  );
}
