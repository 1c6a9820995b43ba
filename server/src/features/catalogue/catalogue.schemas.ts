import { z } from 'zod';
import { idSchema } from '../../http/common.schemas.ts';
import { createLineSchema } from '../../http/line.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { COURSE_LIMITS } from '../courses/courses.rules.ts';
import { courseSchema, disciplineSchema } from '../courses/courses.schemas.ts';
import { moduleSchema } from '../modules/modules.schemas.ts';
import { searchQuerySchema } from '../search/search.schemas.ts';
import { tutorSchema } from '../tutors/tutors.schemas.ts';

export const coursePageSchema = createPageSchema(courseSchema).meta({ id: 'CoursePage' });

export const courseDetailSchema = courseSchema
  .extend({ modules: z.array(moduleSchema), tutors: z.array(tutorSchema) })
  .meta({ id: 'CourseDetail' });

export const courseQuerySchema = pageQuerySchema.extend({
  discipline: disciplineSchema.optional(),
  q: searchQuerySchema,
  visibility: z.enum(['published', 'all']).optional().meta({
    description: '`all` adds unpublished courses and requires the staff role',
  }),
});

export const courseSortKeySchema = z.tuple([createLineSchema(COURSE_LIMITS.title), idSchema]);

export type CourseDetail = z.infer<typeof courseDetailSchema>;
export type CourseQuery = z.infer<typeof courseQuerySchema>;
