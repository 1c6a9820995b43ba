import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { academicRecordSchema } from '../grades/grades.schemas.ts';
import { reportQuerySchema } from '../roster/roster.schemas.ts';
import { GRADEBOOK_FILTERS } from './gradebook.rules.ts';

const gradebookRowSchema = z
  .object({
    id: idSchema.meta({ description: 'The enrollment' }),
    studentName: z.string(),
    overdueMilestoneIds: z.array(idSchema),
    submissions: z
      .array(z.object({ id: idSchema, milestoneId: idSchema, isReturned: z.boolean() }))
      .meta({ description: 'The latest version for each milestone' }),
    grades: z.array(academicRecordSchema).meta({ description: 'Newest first' }),
  })
  .meta({ id: 'GradebookRow' });

export const gradebookPageSchema = createPageSchema(gradebookRowSchema).meta({
  id: 'GradebookPage',
});

export const gradebookSummarySchema = z
  .object({
    studentCount: z.int(),
    ungradedCount: z.int(),
    behindCount: z.int(),
    labels: z
      .array(
        z.object({
          label: z.string(),
          milestoneId: idSchema.nullable(),
          recordedAt: timestampSchema,
        }),
      )
      .meta({ description: 'The distinct labels of the class’s grades, with their first use' }),
  })
  .meta({ id: 'GradebookSummary' });

export const gradebookQuerySchema = pageQuerySchema.extend({
  ...reportQuerySchema.shape,
  filter: z.enum(GRADEBOOK_FILTERS).optional().meta({
    description:
      '`ungraded`: has unreturned work, or lacks a grade that a classmate has. `behind`: has an overdue milestone',
  }),
});

export type GradebookRow = z.infer<typeof gradebookRowSchema>;
export type GradebookSummary = z.infer<typeof gradebookSummarySchema>;
export type GradebookQuery = z.infer<typeof gradebookQuerySchema>;
