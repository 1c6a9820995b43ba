import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { editTimeSchema } from '../../http/edit-time.ts';
import { MAX_POSITION } from './positions.rules.ts';

const positionSchema = z.number().min(0).max(MAX_POSITION).meta({
  description: "A PDF's page number, a video's second, or the fraction of a text from 0 to 1",
});

export const materialPositionSchema = z
  .object({
    materialId: idSchema,
    position: positionSchema,
    isFinished: z.boolean().meta({ description: 'True once the user has reached the end' }),
    viewedAt: timestampSchema,
  })
  .meta({ id: 'MaterialPosition' });

export const savePositionSchema = z
  .object({
    position: positionSchema,
    isFinished: z.boolean().default(false),
    viewedAt: editTimeSchema,
    source: z.string().nullish().meta({
      description:
        "The material's `fileKey` or `url` when it was viewed. 404 if it was replaced since",
    }),
  })
  .meta({ id: 'SavePositionRequest' });

export type MaterialPosition = z.infer<typeof materialPositionSchema>;
export type SavePositionRequest = z.infer<typeof savePositionSchema>;
