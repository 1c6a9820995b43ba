import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../../db/schema/users.ts';

/** Orders users by name. Truncated, so that a cursor stays short. */
export const sortName = sql<string>`left(${users.searchText}, 60)`;

/** A `sortName` in a cursor. PostgreSQL refuses text with a null character. */
export const sortNameSchema = z.string().refine((name) => !name.includes('\0'));
