import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/common.schemas.ts';
import { gradeRevisionSchema } from '../grades/grades.schemas.ts';
import { submissionSummarySchema } from '../submissions/milestone-roster.schemas.ts';
import { submissionItemSchema } from '../submissions/submissions.schemas.ts';
import { rosterEntrySchema } from './roster.schemas.ts';

const reportMilestoneSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    dueDate: dateSchema,
    requiresSubmission: z.boolean(),
    isOverdue: z.boolean(),
    submission: submissionSummarySchema.nullable().meta({ description: 'The latest version' }),
  })
  .meta({ id: 'ReportMilestone' });

export const studentReportSchema = z
  .object({
    entry: rosterEntrySchema,
    moduleCount: z.int(),
    completedModuleCount: z.int(),
    milestones: z.array(reportMilestoneSchema),
    gradeRevisions: z.array(gradeRevisionSchema).meta({ description: 'Newest first' }),
    portfolio: z
      .object({ itemCount: z.int(), cover: submissionItemSchema.nullable() })
      .nullable()
      .meta({ description: 'Null unless it is shared' }),
  })
  .meta({ id: 'StudentReport' });

export type StudentReport = z.infer<typeof studentReportSchema>;
