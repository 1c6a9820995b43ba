import { z } from 'zod';
import {
  createIdListSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { editTimeSchema } from '../../http/edit-time.ts';
import { commentSchema, createCommentSchema } from '../comments/comments.schemas.ts';
import { materialSchema } from '../materials/materials.schemas.ts';
import { createNoteSchema, noteSchema } from '../notes/notes.schemas.ts';
import { QUESTION_LIMITS } from './questions.rules.ts';

const anchorSchema = noteSchema.pick({ pageNumber: true, timeSeconds: true, textFraction: true });

export const questionSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    courseTitle: z.string(),
    materialId: idSchema.nullable().meta({ description: 'Null once the material is deleted' }),
    materialTitle: z.string(),
    materialType: materialSchema.shape.type.nullable(),
    ...anchorSchema.shape,
    quotation: z.string().nullable(),
    studentId: idSchema.nullable().meta({ description: 'Null for a classmate' }),
    studentName: z.string().nullable().meta({ description: 'Null for a classmate' }),
    body: z.string(),
    isShared: z.boolean(),
    sharedCommentIds: z.array(idSchema).meta({ description: 'The replies that classmates get' }),
    resolvedMessageId: idSchema.nullable(),
    createdAt: timestampSchema,
    comments: z.array(commentSchema),
  })
  .meta({ id: 'Question' });

export const createQuestionSchema = z
  .object({
    id: idSchema.optional(),
    courseId: idSchema,
    materialTitle: createNoteSchema.shape.materialTitle,
    ...anchorSchema.partial().shape,
    quotation: createOptionalTextSchema(QUESTION_LIMITS.quotation),
    body: createTextSchema(QUESTION_LIMITS.body),
    createdAt: editTimeSchema.optional(),
  })
  .meta({ id: 'CreateQuestionRequest' });

export const updateQuestionSchema = z
  .object({
    isShared: z.boolean().optional(),
    sharedCommentIds: createIdListSchema(QUESTION_LIMITS.sharedCommentCount.max)
      .optional()
      .meta({ description: 'With `isShared`. Defaults to every staff reply so far' }),
    resolvedMessageId: idSchema.nullish().meta({
      description: "The id of the question, or of the student's comment, that needs no reply",
    }),
  })
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateQuestionRequest' });

export const createReplySchema = createCommentSchema
  .pick({ id: true, body: true, createdAt: true })
  .meta({ id: 'CreateQuestionCommentRequest' });

export type Question = z.infer<typeof questionSchema>;
export type CreateQuestionRequest = z.infer<typeof createQuestionSchema>;
export type UpdateQuestionRequest = z.infer<typeof updateQuestionSchema>;
export type CreateReplyRequest = z.infer<typeof createReplySchema>;
