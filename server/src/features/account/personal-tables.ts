/**
 * Every table that refers to a user, directly or through one of their records.
 * `personal-tables.test.ts` checks these lists against the schema, the export and account deletion.
 */
import type { PgColumn } from 'drizzle-orm/pg-core';
import { announcementRecipients, announcements } from '../../db/schema/announcements.ts';
import {
  accessTokens,
  authorizationCodes,
  authSessions,
  passwordResetTokens,
  refreshTokens,
  streamTokens,
} from '../../db/schema/auth.ts';
import { comments } from '../../db/schema/comments.ts';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import { courses } from '../../db/schema/courses.ts';
import {
  academicRecords,
  enrollments,
  milestoneProgress,
  moduleProgress,
} from '../../db/schema/enrollments.ts';
import { files, uploads } from '../../db/schema/files.ts';
import { gradeRevisions } from '../../db/schema/grade-revisions.ts';
import { invitations } from '../../db/schema/invitations.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { portfolioItems, portfolios, portfolioSections } from '../../db/schema/portfolios.ts';
import { projects, workItems } from '../../db/schema/projects.ts';
import { questions } from '../../db/schema/questions.ts';
import { checkboxStates, materialPositions, notes } from '../../db/schema/study.ts';
import { submissionItems, submissions } from '../../db/schema/submissions.ts';

interface PersonalTable {
  /** The foreign key to the user, or to the user's record, that a row belongs to. */
  ownerColumn: PgColumn;
  /** The path of the first row in the export's data.json. Null for credentials and uploads in progress. */
  exportPath: string | null;
}

/** PostgreSQL deletes their rows together with the row that `ownerColumn` refers to. */
export const CASCADING_TABLES: PersonalTable[] = [
  { ownerColumn: authSessions.userId, exportPath: null },
  { ownerColumn: accessTokens.sessionId, exportPath: null },
  { ownerColumn: refreshTokens.sessionId, exportPath: null },
  { ownerColumn: streamTokens.sessionId, exportPath: null },
  { ownerColumn: authorizationCodes.userId, exportPath: null },
  { ownerColumn: passwordResetTokens.userId, exportPath: null },
  { ownerColumn: uploads.uploaderId, exportPath: null },
  { ownerColumn: notes.ownerId, exportPath: 'notes[0]' },
  { ownerColumn: checkboxStates.userId, exportPath: 'checkboxStates[0]' },
  { ownerColumn: materialPositions.userId, exportPath: 'readingPositions[0]' },
  { ownerColumn: notifications.userId, exportPath: 'notifications[0]' },
  { ownerColumn: courseTutors.userId, exportPath: 'tutoredCourses' },
  { ownerColumn: questions.studentId, exportPath: 'questions[0].comments[0]' },
  { ownerColumn: announcementRecipients.studentId, exportPath: 'receivedAnnouncements[0]' },
  { ownerColumn: projects.ownerId, exportPath: 'projects[0]' },
  { ownerColumn: workItems.ownerId, exportPath: 'projects[0].items[0]' },
  { ownerColumn: portfolios.ownerId, exportPath: 'portfolio.id' },
  { ownerColumn: portfolioItems.portfolioId, exportPath: 'portfolio.itemIds[0]' },
  { ownerColumn: portfolioSections.portfolioId, exportPath: 'portfolio.sections[0]' },
  { ownerColumn: submissionItems.submissionId, exportPath: 'submissions[0].items[0]' },
  { ownerColumn: comments.submissionId, exportPath: 'submissions[0].comments[0]' },
];

/** An enrollment remains after its student is deleted, so `deleteAccount` deletes these rows. */
export const ENROLLMENT_TABLES: PersonalTable[] = [
  { ownerColumn: submissions.enrollmentId, exportPath: 'submissions[0]' },
  { ownerColumn: academicRecords.enrollmentId, exportPath: 'enrollments[0].grades[0]' },
  { ownerColumn: gradeRevisions.enrollmentId, exportPath: 'earlierGrades[0]' },
  { ownerColumn: moduleProgress.enrollmentId, exportPath: 'enrollments[0].completedModules[0]' },
  {
    ownerColumn: milestoneProgress.enrollmentId,
    exportPath: 'enrollments[0].completedMilestones[0]',
  },
];

/** Foreign keys to `users` that become null, because the institute keeps their rows. */
export const ANONYMIZED_COLUMNS: PgColumn[] = [
  academicRecords.recordedBy,
  announcements.authorId,
  comments.authorId,
  courses.createdBy,
  enrollments.studentId,
  files.uploaderId,
  gradeRevisions.recordedBy,
  gradeRevisions.replacedBy,
  invitations.invitedBy,
  notifications.actorId,
  submissions.reviewerId,
];
