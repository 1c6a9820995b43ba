import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { courseSchema } from '../courses/courses.schemas.ts';
import { enrollmentSchema } from '../enrollments/enrollments.schemas.ts';
import { materialSchema } from '../materials/materials.schemas.ts';
import { contentMilestoneSchema, milestoneSchema } from '../milestones/milestones.schemas.ts';
import { moduleSchema } from '../modules/modules.schemas.ts';
import { materialPositionSchema } from '../positions/positions.schemas.ts';
import { tutorSchema } from '../tutors/tutors.schemas.ts';
import { MAX_LESSON_BATCH_SIZE } from './course-content.rules.ts';

export const contentModuleSchema = moduleSchema
  .extend({ completedAt: timestampSchema.nullable(), materials: z.array(materialSchema) })
  .meta({ id: 'ContentModule' });

export const courseContentSchema = z
  .object({
    course: courseSchema,
    enrollment: enrollmentSchema.nullable().meta({ description: 'Null for staff' }),
    modules: z.array(contentModuleSchema),
    milestones: z.array(contentMilestoneSchema),
    tutors: z.array(tutorSchema),
    positions: z
      .array(materialPositionSchema)
      .meta({ description: 'Of the materials that the user has opened' }),
  })
  .meta({ id: 'CourseContent' });

export const courseOutlineSchema = z
  .object({
    modules: z.array(contentModuleSchema.omit({ completedAt: true })),
    milestones: z.array(milestoneSchema),
    tutors: z.array(tutorSchema),
  })
  .meta({ id: 'CourseOutline' });

const completionsSchema = z.array(contentModuleSchema.pick({ id: true, completedAt: true }));

export const courseStateSchema = courseContentSchema
  .omit({ modules: true, milestones: true, tutors: true })
  .extend({ completedModules: completionsSchema, completedMilestones: completionsSchema })
  .meta({ id: 'CourseState' });

export const lessonQuerySchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(idSchema).max(MAX_LESSON_BATCH_SIZE))
    .meta({ description: `Up to ${MAX_LESSON_BATCH_SIZE} material ids, separated by commas` }),
});

const lessonSchema = z
  .object({ id: idSchema, bodyHash: z.string(), body: z.string() })
  .meta({ id: 'Lesson' });

export const lessonListSchema = z
  .object({
    items: z
      .array(lessonSchema)
      .meta({ description: 'Without the ids that are not text materials of the course' }),
  })
  .meta({ id: 'LessonList' });
