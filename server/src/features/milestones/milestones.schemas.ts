import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { createLineSchema } from '../../http/line.schemas.ts';
import { timeZoneSchema } from '../courses/courses.schemas.ts';
import { createMarkdownSchema, materialImageSchema } from '../materials/materials.schemas.ts';
import { MILESTONE_LIMITS } from './milestones.rules.ts';

export const milestoneSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    title: z.string(),
    dueWeek: z.int(),
    dueDay: z.int(),
    dueDate: dateSchema,
    dueTime: z.string().nullable().meta({ description: "`HH:mm` in the course's `timeZone`" }),
    deadline: timestampSchema.nullable().meta({
      description:
        'The last millisecond that is on time. Null without `dueTime` or `requiresSubmission`',
    }),
    moduleId: idSchema.nullable(),
    requiresSubmission: z.boolean(),
    instructions: z.string().nullable().meta({ description: 'Markdown' }),
    images: z.array(materialImageSchema).meta({
      description: 'The stored images that `instructions` refers to as `![alt](/files/<fileKey>)`',
    }),
  })
  .meta({ id: 'Milestone' });

export const contentMilestoneSchema = milestoneSchema
  .extend({ completedAt: timestampSchema.nullable() })
  .meta({ id: 'ContentMilestone' });

export const studentMilestoneSchema = contentMilestoneSchema
  .omit({ instructions: true, images: true })
  .meta({ id: 'StudentMilestone' });

const milestoneFieldsSchema = z.object({
  title: createLineSchema(MILESTONE_LIMITS.title),
  dueWeek: z.int().min(MILESTONE_LIMITS.dueWeek.min).max(MILESTONE_LIMITS.dueWeek.max),
  dueDay: z.int().min(MILESTONE_LIMITS.dueDay.min).max(MILESTONE_LIMITS.dueDay.max).optional(),
  dueTime: z.iso.time({ precision: -1 }).nullish(),
  moduleId: idSchema.nullish(),
  requiresSubmission: z.boolean().optional(),
  instructions: createMarkdownSchema(MILESTONE_LIMITS.instructions)
    .nullable()
    .overwrite((instructions) => instructions || null)
    .optional(),
  fallbackTimeZone: timeZoneSchema
    .optional()
    .meta({ description: "Becomes the course's `timeZone`, if it has none" }),
});

export const createMilestoneSchema = milestoneFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateMilestoneRequest' });

export const updateMilestoneSchema = milestoneFieldsSchema
  .partial()
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateMilestoneRequest' });

export type Milestone = z.infer<typeof milestoneSchema>;
export type CreateMilestoneRequest = z.infer<typeof createMilestoneSchema>;
export type UpdateMilestoneRequest = z.infer<typeof updateMilestoneSchema>;
