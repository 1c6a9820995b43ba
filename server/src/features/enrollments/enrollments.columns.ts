import { getTableColumns } from 'drizzle-orm';
import { enrollments } from '../../db/schema/enrollments.ts';

const { reapplicationId, wasApproved, ...publicColumns } = getTableColumns(enrollments);

/** The columns of `enrollmentSchema`, for `select` and `returning`. */
export const enrollmentColumns = publicColumns;
