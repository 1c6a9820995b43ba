import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { createLineSchema } from '../../http/line.schemas.ts';
import { MODULE_LIMITS } from './modules.rules.ts';

export const orderSchema = z.int().meta({ description: 'Sort key among siblings; can have gaps' });

export const moduleSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    order: orderSchema,
    title: z.string(),
    summary: z.string(),
  })
  .meta({ id: 'Module' });

const moduleFieldsSchema = z.object({
  title: createLineSchema(MODULE_LIMITS.title),
  summary: createTextSchema(MODULE_LIMITS.summary),
});

export const createModuleSchema = moduleFieldsSchema
  .extend({ id: idSchema.optional(), summary: moduleFieldsSchema.shape.summary.default('') })
  .meta({ id: 'CreateModuleRequest' });

export const updateModuleSchema = moduleFieldsSchema
  .partial()
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateModuleRequest' });

export type Module = z.infer<typeof moduleSchema>;
export type CreateModuleRequest = z.infer<typeof createModuleSchema>;
export type UpdateModuleRequest = z.infer<typeof updateModuleSchema>;
