import { z } from 'zod';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { editTimeSchema } from '../../http/edit-time.ts';
import { createLineSchema } from '../../http/line.schemas.ts';
import { GRADE_LIMITS, GRADES } from './grades.rules.ts';

export const gradeSchema = z.enum(GRADES).meta({ id: 'Grade' });

export const academicRecordSchema = z
  .object({
    id: idSchema,
    enrollmentId: idSchema,
    milestoneId: idSchema.nullish(),
    label: z.string(),
    grade: gradeSchema,
    remarks: z.string().nullable(),
    recordedBy: idSchema.nullable(),
    recordedByName: z.string().nullish(),
    recordedAt: timestampSchema,
  })
  .meta({ id: 'AcademicRecord' });

export const gradeRevisionSchema = academicRecordSchema
  .pick({
    id: true,
    label: true,
    grade: true,
    remarks: true,
    recordedByName: true,
    recordedAt: true,
  })
  .extend({
    gradeId: idSchema,
    replacedByName: z.string().nullable(),
    replacedAt: timestampSchema,
    isDeletion: z.boolean(),
  })
  .meta({
    id: 'GradeRevision',
    description: 'The values that a grade had before a correction or its deletion',
  });

const gradeFieldsSchema = z.object({
  label: createLineSchema(GRADE_LIMITS.label),
  grade: gradeSchema,
  remarks: createOptionalTextSchema(GRADE_LIMITS.remarks),
  milestoneId: idSchema.nullish(),
});

export const createGradeSchema = gradeFieldsSchema
  .extend({ id: idSchema.optional(), recordedAt: editTimeSchema.optional() })
  .meta({ id: 'CreateGradeRequest' });

export const updateGradeSchema = gradeFieldsSchema
  .partial()
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateGradeRequest' });

export type AcademicRecord = z.infer<typeof academicRecordSchema>;
export type GradeRevision = z.infer<typeof gradeRevisionSchema>;
export type CreateGradeRequest = z.infer<typeof createGradeSchema>;
export type UpdateGradeRequest = z.infer<typeof updateGradeSchema>;
