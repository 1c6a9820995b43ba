import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';

/** When the user made an edit that may have been queued offline. */
export const editTimeSchema = z.iso
  .datetime({ offset: true })
  .refine((timestamp) => timestamp >= '1970', 'expected a year from 1970')
  .meta({ description: "A timestamp in the future is stored as the server's current time" });

/** Returns `editTime`, but never a time after the request's arrival: a client's clock may be fast. */
export function resolveEditTime(clock: Dependencies['clock'], editTime?: string): Date {
  const now = clock.now();
  return editTime && new Date(editTime) < now ? new Date(editTime) : now;
}
