import { t } from 'i18next';
import { compareNotes, describeNoteAnchor, selectMaterialNotes } from '@/domain/note-anchor';
import { getNoteText } from '@/domain/note-passage';
import { joinDetails } from '@/lib/join-details';
import type { CourseContent, Note } from '@/services/generated/api';

export interface NoteGroup {
  /** Null for the notes whose material was removed. */
  moduleId: string | null;
  title: string;
  notes: Note[];
}

/** A course's notes by module, in the order of the materials and then of the positions. */
export function groupNotesByModule({ course, modules }: CourseContent, notes: Note[]): NoteGroup[] {
  const courseNotes = notes.filter(({ courseId }) => courseId === course.id);
  const moduleGroups = modules.map(({ id: moduleId, title, materials }, index) => ({
    moduleId,
    title: t('notes.moduleHeading', { number: index + 1, title }),
    notes: materials.flatMap(({ id, title: materialTitle }) =>
      selectMaterialNotes(courseNotes, id).map((note) => ({ ...note, materialTitle })),
    ),
  }));
  const groupedIds = new Set(moduleGroups.flatMap((group) => group.notes.map(({ id }) => id)));
  const orphanedNotes = courseNotes
    .filter(({ id }) => !groupedIds.has(id))
    .sort(
      (first, second) =>
        first.materialTitle.localeCompare(second.materialTitle) || compareNotes(first, second),
    );
  const orphanedGroup = {
    moduleId: null,
    title: t('notes.removedMaterials'),
    notes: orphanedNotes,
  };
  return [...moduleGroups, orphanedGroup].filter((group) => group.notes.length > 0);
}

export function formatNotesAsText(courseTitle: string, groups: NoteGroup[]): string {
  const paragraphs = groups.flatMap(({ title, notes }) => [
    title.toUpperCase(),
    ...notes.map(
      (note) =>
        `${joinDetails([note.materialTitle, describeNoteAnchor(note)])}\n${getNoteText(note)}`,
    ),
  ]);
  return [t('notes.shareHeading', { title: courseTitle }), ...paragraphs].join('\n\n');
}
