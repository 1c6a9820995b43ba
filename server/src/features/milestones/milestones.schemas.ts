import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { createLineSchema } from '../../http/line.schemas.ts';
import { MILESTONE_LIMITS } from './milestones.rules.ts';

export const milestoneSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    title: z.string(),
    dueWeek: z.int(),
    dueDate: dateSchema,
    moduleId: idSchema.nullable(),
  })
  .meta({ id: 'Milestone' });

export const studentMilestoneSchema = milestoneSchema
  .extend({ completedAt: timestampSchema.nullable() })
  .meta({ id: 'StudentMilestone' });

const milestoneFieldsSchema = z.object({
  title: createLineSchema(MILESTONE_LIMITS.title),
  dueWeek: z.int().min(MILESTONE_LIMITS.dueWeek.min).max(MILESTONE_LIMITS.dueWeek.max),
  moduleId: idSchema.nullish(),
});

export const createMilestoneSchema = milestoneFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateMilestoneRequest' });

export const updateMilestoneSchema = milestoneFieldsSchema
  .partial()
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateMilestoneRequest' });

export type Milestone = z.infer<typeof milestoneSchema>;
export type StudentMilestone = z.infer<typeof studentMilestoneSchema>;
export type CreateMilestoneRequest = z.infer<typeof createMilestoneSchema>;
export type UpdateMilestoneRequest = z.infer<typeof updateMilestoneSchema>;
