import { z } from 'zod';
import { idSchema } from '../../http/common.schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { submissionItemSchema, submissionSchema } from './submissions.schemas.ts';

export const submissionSummarySchema = submissionSchema
  .pick({
    id: true,
    version: true,
    submittedAt: true,
    receivedAt: true,
    firstSubmittedAt: true,
    deadline: true,
    isLate: true,
    grade: true,
    academicRecordId: true,
    isRevisionRequested: true,
    returnedAt: true,
  })
  .extend({ cover: submissionItemSchema, itemCount: z.int() })
  .meta({ id: 'SubmissionSummary' });

const milestoneRosterEntrySchema = submissionSchema
  .pick({ enrollmentId: true, studentId: true, studentName: true })
  .extend({
    submission: submissionSummarySchema.nullable().meta({ description: 'The latest version' }),
  })
  .meta({ id: 'MilestoneRosterEntry' });

export const milestoneRosterPageSchema = createPageSchema(milestoneRosterEntrySchema).meta({
  id: 'MilestoneRosterPage',
});

const submissionCountsSchema = z
  .object({
    milestoneId: idSchema,
    toReviewCount: z.int(),
    readyCount: z.int(),
    returnedCount: z.int(),
    missingCount: z.int(),
  })
  .meta({ id: 'SubmissionCounts', description: 'Enrolled students, by their latest version' });

export const submissionCountListSchema = z.object({ items: z.array(submissionCountsSchema) });

export type SubmissionSummary = z.infer<typeof submissionSummarySchema>;
export type MilestoneRosterEntry = z.infer<typeof milestoneRosterEntrySchema>;
export type SubmissionCounts = z.infer<typeof submissionCountsSchema>;
