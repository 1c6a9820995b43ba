import { z } from 'zod';
import { createIdListSchema } from './common.schemas.ts';

const MAX_CHILD_COUNT = 10_000;

/** Extends the body of every PATCH. */
export const expectedValuesShape = {
  expectedValues: z.record(z.string(), z.unknown()).optional().meta({
    description:
      'Fields with the values that the client last saw. A stored value that is neither the expected nor the requested one gives 409 `edit_conflict`.',
  }),
};

export const deleteRequestSchema = z.object(expectedValuesShape).meta({ id: 'DeleteRequest' });

export const cascadingDeleteSchema = z
  .object({
    expectedChildIds: createIdListSchema(MAX_CHILD_COUNT).optional().meta({
      description:
        'The dependent records that the client last saw. Any other gives 409 `edit_conflict`, and is listed in `currentRecord.children`.',
    }),
  })
  .meta({ id: 'CascadingDeleteRequest' });

export type DeleteRequest = z.infer<typeof deleteRequestSchema>;
export type CascadingDeleteRequest = z.infer<typeof cascadingDeleteSchema>;
