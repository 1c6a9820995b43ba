import { t } from 'i18next';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import type { MaterialType, Note } from '@/services/generated/api';

export type NoteAnchor = Pick<Note, 'pageNumber' | 'timeSeconds' | 'textFraction'>;

export function createNoteAnchor(type: MaterialType, position: number): NoteAnchor {
  return {
    pageNumber: type === 'pdf' ? Math.max(Math.floor(position), 1) : null,
    timeSeconds: type === 'video' ? Math.floor(position) : null,
    textFraction: type === 'text' ? Math.min(position, 1) : null,
  };
}

/** The position at which the note's material opens. A note on a link has none. */
export function getNotePosition(anchor: NoteAnchor): number | undefined {
  return anchor.pageNumber ?? anchor.timeSeconds ?? anchor.textFraction ?? undefined;
}

/** "Page 12", "4:18" or "40% in". */
export function describeNoteAnchor({
  pageNumber,
  timeSeconds,
  textFraction,
}: NoteAnchor): string | null {
  if (pageNumber !== null) return t('notes.anchor.page', { pageNumber });
  if (timeSeconds !== null) return formatPlaybackTime(timeSeconds);
  if (textFraction === null) return null;
  const percent = Math.round(textFraction * 100);
  if (percent === 0) return t('notes.anchor.start');
  return percent === 100 ? t('notes.anchor.end') : t('notes.anchor.percent', { percent });
}

/** The notes on one material, in reading order. */
export function selectMaterialNotes(notes: Note[], materialId: string): Note[] {
  return notes.filter((note) => note.materialId === materialId).sort(compareNotes);
}

export function compareNotes(first: Note, second: Note): number {
  const positionDifference = (getNotePosition(first) ?? 0) - (getNotePosition(second) ?? 0);
  return positionDifference || Date.parse(first.createdAt) - Date.parse(second.createdAt);
}
