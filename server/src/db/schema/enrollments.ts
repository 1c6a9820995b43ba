import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ENROLLMENT_STATUSES } from '../../features/enrollments/enrollments.rules.ts';
import { GRADES } from '../../features/grades/grades.rules.ts';
import { createTimestampColumn } from '../columns.ts';
import { courses, milestones, modules } from './courses.ts';
import { users } from './users.ts';

export const enrollmentStatusEnum = pgEnum('enrollment_status', ENROLLMENT_STATUSES);
export const gradeEnum = pgEnum('grade', GRADES);

export const enrollments = pgTable(
  'enrollments',
  {
    id: uuid().primaryKey().defaultRandom(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    /** Null after the student's account is deleted. */
    studentId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: enrollmentStatusEnum().notNull().default('applied'),
    appliedAt: createTimestampColumn().notNull().defaultNow(),
    decidedAt: createTimestampColumn(),
    withdrawnByStaffAt: createTimestampColumn(),
    rejectionMessage: text(),
    /** An approval has ended. Unlike `decidedAt`, it remains when the student applies again. */
    wasApproved: boolean().notNull().default(false),
    progressPct: integer().notNull().default(0),
    /** Applying again reuses the row, so the id of that request is kept to recognise a repeat. */
    reapplicationId: uuid().unique('enrollments_reapplication_id_unique'),
  },
  (table) => [
    unique().on(table.studentId, table.courseId),
    index().on(table.courseId, table.status),
    index().on(table.status, table.appliedAt, table.id),
    index().on(table.appliedAt, table.id),
    check('enrollments_progress_range', sql`${table.progressPct} between 0 and 100`),
    check(
      'enrollments_status_matches_progress',
      sql`case ${table.status}
        when 'completed' then ${table.progressPct} = 100
        when 'active' then ${table.progressPct} < 100
        else true
      end`,
    ),
    check(
      'enrollments_student_required',
      sql`${table.studentId} is not null or ${table.status} = 'withdrawn'`,
    ),
  ],
);

export const moduleProgress = pgTable(
  'module_progress',
  {
    id: uuid().primaryKey().defaultRandom(),
    enrollmentId: uuid()
      .notNull()
      .references(() => enrollments.id, { onDelete: 'cascade' }),
    moduleId: uuid()
      .notNull()
      .references(() => modules.id, { onDelete: 'cascade' }),
    completedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [unique().on(table.enrollmentId, table.moduleId), index().on(table.moduleId)],
);

/** Completion of a milestone without a module; one with a module follows `module_progress`. */
export const milestoneProgress = pgTable(
  'milestone_progress',
  {
    enrollmentId: uuid()
      .notNull()
      .references(() => enrollments.id, { onDelete: 'cascade' }),
    milestoneId: uuid()
      .notNull()
      .references(() => milestones.id, { onDelete: 'cascade' }),
    completedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.enrollmentId, table.milestoneId] }),
    index().on(table.milestoneId),
  ],
);

export const academicRecords = pgTable(
  'academic_records',
  {
    id: uuid().primaryKey().defaultRandom(),
    enrollmentId: uuid()
      .notNull()
      .references(() => enrollments.id, { onDelete: 'cascade' }),
    milestoneId: uuid().references(() => milestones.id, { onDelete: 'set null' }),
    label: text().notNull(),
    grade: gradeEnum().notNull(),
    remarks: text(),
    recordedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    recordedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.enrollmentId),
    index().on(table.recordedBy),
    index().on(table.milestoneId),
  ],
);
