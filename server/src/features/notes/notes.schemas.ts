import { z } from 'zod';
import {
  createListSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { editTimeSchema } from '../../http/edit-time.ts';
import { createLimitSchema, pageQuerySchema } from '../../http/pagination.ts';
import { MATERIAL_LIMITS } from '../materials/materials.rules.ts';
import { MAX_POSITION } from '../positions/positions.rules.ts';
import { MAX_NOTE_PAGE_SIZE, NOTE_LIMITS } from './notes.rules.ts';

const anchorSchema = z.object({
  pageNumber: z.int().min(1).max(MAX_POSITION).nullable(),
  timeSeconds: z.int().min(0).max(MAX_POSITION).nullable(),
  textFraction: z.number().min(0).max(1).nullable(),
});

const rectangleSchema = z
  .object({
    pageNumber: z.int().min(1).max(MAX_POSITION),
    left: z.number(),
    bottom: z.number(),
    right: z.number(),
    top: z.number(),
  })
  .meta({ description: 'The edges are in PDF user space' });

const highlightSchema = z
  .object({
    fileKey: idSchema.meta({ description: 'The file in which `rectangles` were measured' }),
    rectangles: createListSchema(rectangleSchema, NOTE_LIMITS.rectangles),
  })
  .nullable();

export const noteSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    materialId: idSchema.nullable().meta({ description: 'Null once the material is deleted' }),
    materialTitle: z.string(),
    ...anchorSchema.shape,
    quotation: z.string().nullable(),
    highlight: highlightSchema,
    body: z.string().meta({ description: 'Can be empty when the note has a `quotation`' }),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Note' });

export const updateNoteSchema = z
  .object({ body: createTextSchema(NOTE_LIMITS.body), updatedAt: editTimeSchema.optional() })
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateNoteRequest' });

export const createNoteSchema = z
  .object({
    id: idSchema.optional(),
    materialId: idSchema.nullable(),
    materialTitle: createTextSchema(MATERIAL_LIMITS.title).meta({
      description: 'Used only when the course has no material with `materialId`',
    }),
    ...anchorSchema.partial().shape,
    quotation: createOptionalTextSchema(NOTE_LIMITS.quotation),
    highlight: highlightSchema.optional(),
    body: updateNoteSchema.shape.body,
    createdAt: editTimeSchema.optional(),
  })
  .meta({ id: 'CreateNoteRequest' });

export const noteQuerySchema = pageQuerySchema.extend({
  limit: createLimitSchema(MAX_NOTE_PAGE_SIZE),
});

export const noteSortKeySchema = z.tuple([idSchema]);

export type Note = z.infer<typeof noteSchema>;
export type CreateNoteRequest = z.infer<typeof createNoteSchema>;
export type UpdateNoteRequest = z.infer<typeof updateNoteSchema>;
