import { and, eq, exists, inArray, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import {
  courses,
  materialImages,
  materials,
  milestoneImages,
  milestones,
  modules,
} from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { files } from '../../db/schema/files.ts';
import { portfolioItems, portfolios } from '../../db/schema/portfolios.ts';
import { workItems } from '../../db/schema/projects.ts';
import { submissionItems, submissions } from '../../db/schema/submissions.ts';
import { users } from '../../db/schema/users.ts';
import { subquery } from '../../db/subquery.ts';
import { buildAccessCondition } from '../course-access/course-access.ts';

interface FileReference {
  /** A foreign key to `files`. */
  column: PgColumn;
  /** A condition on the row of `column`: the requesting user may read its file. */
  isReadable: SQL;
  /** A file that has only such references does not count towards its uploader's storage limit. */
  isExemptFromLimit?: boolean;
}

/** Null for a visitor. */
export const readerId = sql.placeholder('readerId');
const isStaff = sql`${sql.placeholder('isStaff')}::boolean`;

const enrolledCourseIds = subquery
  .select({ courseId: enrollments.courseId })
  .from(enrollments)
  .where(buildAccessCondition(readerId));

const isMaterialReadable = exists(
  subquery
    .select({ id: modules.id })
    .from(modules)
    .where(
      and(
        eq(modules.id, materials.moduleId),
        or(isStaff, inArray(modules.courseId, enrolledCourseIds)),
      ),
    ),
);

const isMaterialImageReadable = exists(
  subquery
    .select({ id: materials.id })
    .from(materials)
    .where(and(eq(materials.id, materialImages.materialId), isMaterialReadable)),
);

const isMilestoneImageReadable = exists(
  subquery
    .select({ id: milestones.id })
    .from(milestones)
    .where(
      and(
        eq(milestones.id, milestoneImages.milestoneId),
        or(isStaff, inArray(milestones.courseId, enrolledCourseIds)),
      ),
    ),
);

const isOwnSubmissionItem = exists(
  subquery
    .select({ id: submissions.id })
    .from(submissions)
    .innerJoin(enrollments, eq(enrollments.id, submissions.enrollmentId))
    .where(
      and(eq(submissions.id, submissionItems.submissionId), eq(enrollments.studentId, readerId)),
    ),
);

const isWorkItemShared = exists(
  subquery
    .select({ itemId: portfolioItems.itemId })
    .from(portfolioItems)
    .innerJoin(portfolios, eq(portfolios.id, portfolioItems.portfolioId))
    .where(and(eq(portfolioItems.itemId, workItems.id), eq(portfolios.visibility, 'institute'))),
);

const isReadersTutor = exists(
  subquery
    .select({ userId: courseTutors.userId })
    .from(courseTutors)
    .where(
      and(eq(courseTutors.userId, users.id), inArray(courseTutors.courseId, enrolledCourseIds)),
    ),
);

/** File access, clean-up and storage usage follow from this list. A test compares it with the schema. */
export const FILE_REFERENCES: FileReference[] = [
  { column: materials.fileKey, isReadable: isMaterialReadable },
  { column: materials.captionsKey, isReadable: isMaterialReadable },
  { column: materials.posterKey, isReadable: isMaterialReadable },
  { column: materialImages.fileKey, isReadable: isMaterialImageReadable },
  {
    column: courses.coverKey,
    isReadable: sql`${courses.published} or ${isStaff} or ${inArray(courses.id, enrolledCourseIds)}`,
  },
  {
    column: workItems.fileKey,
    isReadable: sql`${eq(workItems.ownerId, readerId)} or (${isStaff} and ${isWorkItemShared})`,
  },
  { column: milestoneImages.fileKey, isReadable: isMilestoneImageReadable },
  {
    column: submissionItems.fileKey,
    isReadable: sql`${isStaff} or ${isOwnSubmissionItem}`,
    isExemptFromLimit: true,
  },
  {
    column: users.photoKey,
    isReadable: sql`${eq(users.id, readerId)} or ${isStaff} or ${isReadersTutor}`,
  },
];

function hasReferringRow(column: PgColumn, rowCondition: SQL = sql`true`): SQL {
  return exists(
    subquery
      .select({ column })
      .from(column.table)
      .where(sql`${eq(column, files.key)} and (${rowCondition})`),
  );
}

function buildDisjunction(conditions: SQL[]): SQL {
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** A condition on `files`: one of `columns` refers to the row. */
export function isFileReferencedBy(columns: PgColumn[]): SQL {
  return buildDisjunction(columns.map((column) => hasReferringRow(column)));
}

/** A condition on `files`: some record refers to the row. */
export function isFileAttached(): SQL {
  return isFileReferencedBy(FILE_REFERENCES.map(({ column }) => column));
}

/** A condition on `files`: the row counts towards its uploader's storage limit. */
export function isFileCounted(): SQL {
  const references = FILE_REFERENCES.filter(({ isExemptFromLimit }) => !isExemptFromLimit);
  const columns = references.map(({ column }) => column);
  return buildDisjunction([isFileReferencedBy(columns), not(isFileAttached())]);
}

/** A condition on `files`, with the placeholders `readerId` and `isStaff`. */
export function hasReadableReference(): SQL {
  return buildDisjunction(
    FILE_REFERENCES.map(({ column, isReadable }) => hasReferringRow(column, isReadable)),
  );
}
