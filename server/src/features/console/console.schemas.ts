import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { courseSchema } from '../courses/courses.schemas.ts';
import { reportQuerySchema } from '../roster/roster.schemas.ts';
import { submissionSummarySchema } from '../submissions/milestone-roster.schemas.ts';
import { userSchema } from '../users/users.schemas.ts';

const backlogSchema = z
  .object({ count: z.int(), oldestAt: timestampSchema.nullable() })
  .meta({ id: 'Backlog' });

const enrollmentCountsSchema = z
  .object({ count: z.int(), courseCount: z.int() })
  .meta({ id: 'EnrollmentCounts' });

const tutoredCourseSchema = courseSchema
  .extend({ nextMilestone: z.object({ title: z.string(), dueDate: dateSchema }).nullable() })
  .meta({ id: 'TutoredCourse' });

export const consoleOverviewSchema = z
  .object({
    isCatalogueEmpty: z.boolean().meta({ description: 'There is no course, not even a draft' }),
    unreturnedSubmissions: backlogSchema,
    openQuestions: backlogSchema,
    applications: enrollmentCountsSchema,
    overdueStudents: enrollmentCountsSchema,
    courses: z
      .array(tutoredCourseSchema)
      .meta({ description: 'Up to 10 that have not ended, by intake, drafts last' }),
  })
  .meta({
    id: 'ConsoleOverview',
    description: '`applications` covers every course, and the rest those that the user tutors',
  });

const unreturnedSubmissionSchema = submissionSummarySchema
  .extend({
    courseTitle: z.string(),
    milestoneId: idSchema,
    milestoneTitle: z.string(),
    enrollmentId: idSchema,
    studentId: idSchema,
    studentName: z.string(),
  })
  .meta({ id: 'UnreturnedSubmission' });

export const unreturnedSubmissionPageSchema = createPageSchema(unreturnedSubmissionSchema);

const overdueStudentSchema = z
  .object({
    id: idSchema.meta({ description: 'The enrollment' }),
    courseId: idSchema,
    courseTitle: z.string(),
    student: userSchema.pick({ fullName: true, photoKey: true }),
    overdueMilestoneTitles: z.array(z.string()),
  })
  .meta({ id: 'OverdueStudent' });

export const overdueStudentPageSchema = createPageSchema(overdueStudentSchema);
export const overdueStudentQuerySchema = pageQuerySchema.extend(reportQuerySchema.shape);

export type Backlog = z.infer<typeof backlogSchema>;
export type EnrollmentCounts = z.infer<typeof enrollmentCountsSchema>;
export type TutoredCourse = z.infer<typeof tutoredCourseSchema>;
export type ConsoleOverview = z.infer<typeof consoleOverviewSchema>;
export type UnreturnedSubmission = z.infer<typeof unreturnedSubmissionSchema>;
export type OverdueStudent = z.infer<typeof overdueStudentSchema>;
export type OverdueStudentQuery = z.infer<typeof overdueStudentQuerySchema>;
