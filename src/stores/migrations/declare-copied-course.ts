import { defineRecordMigration } from './migration';

interface StoredEdit {
  type: string;
  referencedIds: string[];
}

/** A duplication referred to its source first, and then to only those children that had edits. */
export const declareCopiedCourse = defineRecordMigration<StoredEdit>('mutations', (edit) =>
  edit.type === 'duplicateCourse'
    ? { ...edit, referencedIds: [`${edit.referencedIds[0]}/*`] }
    : edit,
);
