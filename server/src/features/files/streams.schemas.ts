import { z } from 'zod';

export const streamTokenSchema = z
  .object({ streamToken: z.string(), expiresIn: z.int().meta({ description: 'Seconds' }) })
  .meta({ id: 'StreamToken' });

export type StreamToken = z.infer<typeof streamTokenSchema>;
