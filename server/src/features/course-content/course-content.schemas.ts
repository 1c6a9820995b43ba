import { z } from 'zod';
import { timestampSchema } from '../../http/common.schemas.ts';
import { courseSchema } from '../courses/courses.schemas.ts';
import { enrollmentSchema } from '../enrollments/enrollments.schemas.ts';
import { materialSchema } from '../materials/materials.schemas.ts';
import { studentMilestoneSchema } from '../milestones/milestones.schemas.ts';
import { moduleSchema } from '../modules/modules.schemas.ts';
import { materialPositionSchema } from '../positions/positions.schemas.ts';

export const contentModuleSchema = moduleSchema
  .extend({ completedAt: timestampSchema.nullable(), materials: z.array(materialSchema) })
  .meta({ id: 'ContentModule' });

export const courseContentSchema = z
  .object({
    course: courseSchema,
    enrollment: enrollmentSchema.nullable().meta({ description: 'Null for staff' }),
    modules: z.array(contentModuleSchema),
    milestones: z.array(studentMilestoneSchema),
    positions: z
      .array(materialPositionSchema)
      .meta({ description: 'Of the materials that the user has opened' }),
  })
  .meta({ id: 'CourseContent' });

export type CourseContent = z.infer<typeof courseContentSchema>;
