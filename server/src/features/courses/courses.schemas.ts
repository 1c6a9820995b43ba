import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema } from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { createLineSchema } from '../../http/line.schemas.ts';
import { COURSE_LIMITS, DISCIPLINES, LEVELS } from './courses.rules.ts';

export const disciplineSchema = z.enum(DISCIPLINES).meta({ id: 'Discipline' });
const levelSchema = z.enum(LEVELS).meta({ id: 'Level' });

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZoneSchema = createTextSchema({ max: 64 })
  .refine(isTimeZone, 'expected an IANA time zone')
  .meta({ description: 'An IANA name, such as `Europe/Lisbon`' });

export const courseSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    discipline: disciplineSchema,
    level: levelSchema,
    description: z.string(),
    durationWeeks: z.int(),
    coverKey: idSchema.nullable(),
    coverThumbhash: z.string().nullable(),
    intakeDate: dateSchema,
    timeZone: z.string().nullish(),
    seatLimit: z.int(),
    seatsTaken: z.int(),
    seatsLeft: z.int(),
    moduleCount: z.int(),
    published: z.boolean(),
    createdBy: idSchema.nullable(),
  })
  .meta({ id: 'Course' });

const courseFieldsSchema = z.object({
  title: createLineSchema(COURSE_LIMITS.title),
  discipline: disciplineSchema,
  level: levelSchema,
  description: createTextSchema(COURSE_LIMITS.description),
  durationWeeks: z.int().min(COURSE_LIMITS.durationWeeks.min).max(COURSE_LIMITS.durationWeeks.max),
  coverKey: idSchema.nullish(),
  intakeDate: dateSchema,
  timeZone: timeZoneSchema.nullish(),
  seatLimit: z.int().min(COURSE_LIMITS.seatLimit.min).max(COURSE_LIMITS.seatLimit.max),
  published: z.boolean(),
});

export const createCourseSchema = courseFieldsSchema
  .extend({
    id: idSchema.optional(),
    description: courseFieldsSchema.shape.description.default(''),
    published: z.boolean().default(false),
  })
  .meta({ id: 'CreateCourseRequest' });

export const updateCourseSchema = courseFieldsSchema
  .partial()
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateCourseRequest' });

export const duplicateCourseSchema = z
  .object({
    id: idSchema.optional(),
    title: courseFieldsSchema.shape.title.optional(),
    intakeDate: dateSchema,
  })
  .meta({ id: 'DuplicateCourseRequest' });

export type Course = z.infer<typeof courseSchema>;
export type CreateCourseRequest = z.infer<typeof createCourseSchema>;
export type UpdateCourseRequest = z.infer<typeof updateCourseSchema>;
export type DuplicateCourseRequest = z.infer<typeof duplicateCourseSchema>;
