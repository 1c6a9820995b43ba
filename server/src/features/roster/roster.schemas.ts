import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/common.schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { enrollmentSchema } from '../enrollments/enrollments.schemas.ts';
import { academicRecordSchema } from '../grades/grades.schemas.ts';
import { searchQuerySchema } from '../search/search.schemas.ts';
import { sortNameSchema } from '../users/sort-name.ts';
import { userSchema } from '../users/users.schemas.ts';

export const rosterEntrySchema = enrollmentSchema
  .extend({
    student: userSchema,
    overdueMilestoneTitles: z.array(z.string()),
    hasSharedPortfolio: z.boolean(),
    grades: z.array(academicRecordSchema).meta({ description: 'Newest first' }),
  })
  .meta({ id: 'RosterEntry' });

const rosterSummarySchema = z
  .object({
    studentCount: z.int(),
    averageProgressPct: z.int(),
    behindCount: z.int().meta({ description: 'Students with an overdue milestone' }),
  })
  .meta({ id: 'RosterSummary', description: 'Covers the whole course, whatever `q` is' });

export const rosterPageSchema = z
  .object({
    items: z.array(rosterEntrySchema),
    nextCursor: z.string().nullable(),
    summary: rosterSummarySchema,
    gradeLabels: z.array(z.string()).meta({ description: 'Most recently used first' }),
  })
  .meta({ id: 'RosterPage' });

export const reportQuerySchema = z.object({
  today: dateSchema.meta({ description: 'The client’s date. A milestone due earlier is overdue.' }),
});

export const rosterQuerySchema = pageQuerySchema.extend({
  ...reportQuerySchema.shape,
  q: searchQuerySchema,
});

/** The negated overdue count, `progressPct`, `sortName` and `id`. */
export const rosterSortKeySchema = z.tuple([z.int32(), z.int32(), sortNameSchema, idSchema]);

export type RosterEntry = z.infer<typeof rosterEntrySchema>;
export type RosterSummary = z.infer<typeof rosterSummarySchema>;
export type RosterPage = z.infer<typeof rosterPageSchema>;
export type RosterQuery = z.infer<typeof rosterQuerySchema>;
export type RosterSortKey = z.infer<typeof rosterSortKeySchema>;
