import { z } from 'zod';
import { createOptionalTextSchema, idSchema } from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { storedFileSchema } from '../files/files.schemas.ts';
import { orderSchema } from '../modules/modules.schemas.ts';
import { WORK_ITEM_LIMITS } from './projects.rules.ts';

export const workItemSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    ownerId: idSchema,
    caption: z.string().nullable(),
    order: orderSchema,
    ...storedFileSchema.omit({ md5: true, durationSeconds: true }).shape,
  })
  .meta({ id: 'WorkItem' });

const captionSchema = createOptionalTextSchema(WORK_ITEM_LIMITS.caption);

export const createWorkItemSchema = z
  .object({
    id: idSchema.optional(),
    fileKey: idSchema,
    caption: captionSchema,
    order: z
      .int()
      .min(WORK_ITEM_LIMITS.order.min)
      .max(WORK_ITEM_LIMITS.order.max)
      .optional()
      .meta({ description: 'For uploads that finish out of order. The default appends the item.' }),
  })
  .meta({ id: 'CreateWorkItemRequest' });

export const updateWorkItemSchema = z
  .object({
    caption: captionSchema,
    fileKey: idSchema.optional().meta({ description: "An image that replaces the item's image." }),
  })
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateWorkItemRequest' });

export type WorkItem = z.infer<typeof workItemSchema>;
export type CreateWorkItemRequest = z.infer<typeof createWorkItemSchema>;
export type UpdateWorkItemRequest = z.infer<typeof updateWorkItemSchema>;
