import { z } from 'zod';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { createLineSchema } from '../../http/line.schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { disciplineSchema } from '../courses/courses.schemas.ts';
import { PROJECT_LIMITS, PROJECT_STATUSES } from './projects.rules.ts';
import { workItemSchema } from './work-items.schemas.ts';

const projectStatusSchema = z.enum(PROJECT_STATUSES).meta({ id: 'ProjectStatus' });

export const projectSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    title: z.string(),
    description: z.string().nullable(),
    discipline: disciplineSchema,
    courseId: idSchema.nullable(),
    status: projectStatusSchema,
    updatedAt: timestampSchema,
    items: z.array(workItemSchema).meta({ description: 'In order. The first is the cover.' }),
  })
  .meta({ id: 'Project' });

export const projectPageSchema = createPageSchema(projectSchema).meta({ id: 'ProjectPage' });

const projectFieldsSchema = z.object({
  title: createLineSchema(PROJECT_LIMITS.title),
  description: createOptionalTextSchema(PROJECT_LIMITS.description),
  discipline: disciplineSchema,
  courseId: idSchema.nullish(),
  status: projectStatusSchema.optional(),
});

export const createProjectSchema = projectFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateProjectRequest' });

export const updateProjectSchema = projectFieldsSchema
  .partial()
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateProjectRequest' });

export type Project = z.infer<typeof projectSchema>;
export type CreateProjectRequest = z.infer<typeof createProjectSchema>;
export type UpdateProjectRequest = z.infer<typeof updateProjectSchema>;
