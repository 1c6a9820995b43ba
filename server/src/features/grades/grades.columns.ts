import { getTableColumns } from 'drizzle-orm';
import { academicRecords } from '../../db/schema/enrollments.ts';
import { selectUserName } from '../users/select-user-name.ts';

/** The fields of an `AcademicRecord`. */
export const gradeColumns = {
  ...getTableColumns(academicRecords),
  recordedByName: selectUserName(academicRecords.recordedBy),
};
