import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { editTimeSchema } from '../../http/edit-time.ts';
import { createLimitSchema, pageQuerySchema } from '../../http/pagination.ts';
import { CHECKBOX_LIMITS, MAX_CHECKBOX_PAGE_SIZE } from './checklists.rules.ts';

export const checkboxStateSchema = z
  .object({
    documentId: idSchema.meta({ description: 'The id of a material or of a milestone' }),
    itemKey: z.string(),
    isChecked: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'CheckboxState' });

export const saveCheckboxStateSchema = z
  .object({
    itemKey: createTextSchema(CHECKBOX_LIMITS.itemKey).meta({
      description: 'Identifies the item within its document. The server does not interpret it.',
    }),
    isChecked: z.boolean(),
    updatedAt: editTimeSchema.optional(),
  })
  .meta({ id: 'SaveCheckboxStateRequest' });

export const checkboxStateQuerySchema = pageQuerySchema.extend({
  limit: createLimitSchema(MAX_CHECKBOX_PAGE_SIZE),
});

export const checkboxStateSortKeySchema = z.tuple([idSchema]);

export type CheckboxState = z.infer<typeof checkboxStateSchema>;
export type SaveCheckboxStateRequest = z.infer<typeof saveCheckboxStateSchema>;
