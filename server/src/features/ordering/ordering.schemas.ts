import { z } from 'zod';
import { createIdListSchema } from '../../http/common.schemas.ts';

const MAX_ID_COUNT = 5000;

export const reorderSchema = z
  .object({
    ids: createIdListSchema(MAX_ID_COUNT).meta({
      description: 'Unknown ids are ignored. Unlisted records keep their order, at the end.',
    }),
  })
  .meta({ id: 'ReorderRequest' });
