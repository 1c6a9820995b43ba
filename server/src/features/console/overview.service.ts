import { and, count, countDistinct, desc, eq, min, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { selectJsonObjects } from '../../db/json.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { courses, milestones } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { submissions } from '../../db/schema/submissions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { courseColumns } from '../courses/courses.columns.ts';
import { milestoneColumns, milestoneOrder } from '../milestones/milestones.columns.ts';
import { buildPastDueCondition, type ReportTime } from '../roster/roster.columns.ts';
import {
  buildCurrentCourseCondition,
  buildOverdueStudentCondition,
  buildUnreturnedCondition,
} from './console.conditions.ts';
import type {
  Backlog,
  ConsoleOverview,
  EnrollmentCounts,
  TutoredCourse,
} from './console.schemas.ts';
import { countOpenQuestions } from './count-open-questions.ts';

const MAX_COURSE_COUNT = 10;

async function countUnreturnedSubmissions(database: Database, userId: string): Promise<Backlog> {
  const rows = await database
    .select({ count: count(), oldestAt: min(submissions.receivedAt) })
    .from(submissions)
    .innerJoin(enrollments, eq(enrollments.id, submissions.enrollmentId))
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .where(buildUnreturnedCondition(userId));
  return getOnlyRow(rows);
}

async function countEnrollments(database: Database, condition?: SQL): Promise<EnrollmentCounts> {
  const rows = await database
    .select({ count: count(), courseCount: countDistinct(courses.id) })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .where(condition);
  return getOnlyRow(rows);
}

function listTutoredCourses(
  database: Database,
  userId: string,
  time: ReportTime,
): Promise<TutoredCourse[]> {
  const { title, dueDate } = milestoneColumns;
  const nextMilestone = selectJsonObjects({ title, dueDate })
    .from(milestones)
    .where(and(eq(milestones.courseId, courses.id), not(buildPastDueCondition(time))))
    .orderBy(milestoneOrder)
    .limit(1);
  return database
    .select({
      ...courseColumns,
      nextMilestone: sql<TutoredCourse['nextMilestone']>`${nextMilestone}`,
    })
    .from(courses)
    .where(buildCurrentCourseCondition(userId, time.today))
    .orderBy(desc(courses.published), courses.intakeDate, courses.searchText, courses.id)
    .limit(MAX_COURSE_COUNT);
}

export async function getOverview(
  { database, clock }: Dependencies,
  userId: string,
  today: string,
): Promise<ConsoleOverview> {
  const time = { today, now: clock.now() };
  return {
    isCatalogueEmpty: !(await database.query.courses.findFirst({ columns: { id: true } })),
    unreturnedSubmissions: await countUnreturnedSubmissions(database, userId),
    openQuestions: await countOpenQuestions(database, userId),
    applications: await countEnrollments(database, eq(enrollments.status, 'applied')),
    overdueStudents: await countEnrollments(database, buildOverdueStudentCondition(userId, time)),
    courses: await listTutoredCourses(database, userId, time),
  };
}
