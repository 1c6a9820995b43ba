import { z } from 'zod';
import { idSchema } from '../../http/common.schemas.ts';

export const reorderSchema = z
  .object({
    ids: z.array(idSchema).meta({
      description: 'Unknown ids are ignored. Unlisted records keep their order, at the end.',
    }),
  })
  .meta({ id: 'ReorderRequest' });
