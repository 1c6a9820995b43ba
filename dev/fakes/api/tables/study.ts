import type { MaterialPosition, Note } from '@/services/generated/api';
import { createTable, type Table } from '../table';

export type NoteRow = Note & { ownerId: string };
export type PositionRow = MaterialPosition & { id: string; userId: string; courseId: string };

export interface StudyTables {
  notes: Table<NoteRow>;
  positions: Table<PositionRow>;
}

export function createStudyTables(): StudyTables {
  return { notes: createTable('note'), positions: createTable('position') };
}
