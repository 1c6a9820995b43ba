import { z } from 'zod';
import { editTimeSchema } from '../../http/edit-time.ts';

export const completionSchema = z
  .object({ completedAt: editTimeSchema.optional() })
  .meta({ id: 'CompletionRequest' });

export type CompletionRequest = z.infer<typeof completionSchema>;
