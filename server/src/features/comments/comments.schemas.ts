import { z } from 'zod';
import { roleEnum } from '../../db/schema/users.ts';
import {
  createListSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { editTimeSchema } from '../../http/edit-time.ts';
import { COMMENT_LIMITS, roundFraction } from './comments.rules.ts';

const fractionSchema = z.number().min(0).max(1);
const coordinateSchema = fractionSchema.overwrite(roundFraction);

const pointSchema = z.object({ x: fractionSchema, y: fractionSchema }).meta({
  id: 'StrokePoint',
  description: "Fractions of the image's width and height, from its top left corner",
});

export const commentSchema = z
  .object({
    id: idSchema,
    submissionId: idSchema.nullable(),
    questionId: idSchema.nullable(),
    parentId: idSchema.nullable().meta({ description: 'The comment that this one replies to' }),
    authorId: idSchema.nullable(),
    authorName: z.string().nullable().meta({ description: 'Null after account deletion' }),
    authorRole: z.enum(roleEnum.enumValues),
    body: z.string().meta({ description: 'Can be empty in a comment with `strokes`' }),
    itemId: idSchema.nullable().meta({ description: 'Null in an overall comment or a reply' }),
    xFraction: fractionSchema.nullable(),
    yFraction: fractionSchema.nullable(),
    pageNumber: z.int().nullable(),
    strokes: z.array(z.array(pointSchema)).nullable(),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Comment' });

const bodySchema = createTextSchema({ max: COMMENT_LIMITS.body.max });

const strokeSchema = createListSchema(z.object({ x: coordinateSchema, y: coordinateSchema }), {
  min: 2,
  ...COMMENT_LIMITS.pointCount,
});

const strokesSchema = createListSchema(strokeSchema, {
  min: 1,
  ...COMMENT_LIMITS.strokeCount,
}).refine((strokes) => strokes.flat().length <= COMMENT_LIMITS.pointCount.max, {
  error: `expected at most ${COMMENT_LIMITS.pointCount.max} points`,
  params: { fieldErrorCode: 'too_big' },
});

export const createCommentSchema = z
  .object({
    id: idSchema.optional(),
    body: bodySchema,
    parentId: idSchema.nullish().meta({ description: 'A reply to a reply gets its `parentId`' }),
    itemId: idSchema.nullish(),
    xFraction: fractionSchema.nullish(),
    yFraction: fractionSchema.nullish(),
    pageNumber: z.int32().min(1).nullish(),
    strokes: strokesSchema.nullish(),
    createdAt: editTimeSchema.optional(),
  })
  .meta({ id: 'CreateCommentRequest' });

export const updateCommentSchema = z
  .object({ body: bodySchema.optional(), editedAt: editTimeSchema.optional() })
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateCommentRequest' });

export type Comment = z.infer<typeof commentSchema>;
export type CreateCommentRequest = z.infer<typeof createCommentSchema>;
export type UpdateCommentRequest = z.infer<typeof updateCommentSchema>;
