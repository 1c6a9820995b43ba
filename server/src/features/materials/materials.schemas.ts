import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { createLineSchema } from '../../http/line.schemas.ts';
import { isBlank, type Limits } from '../../http/validation.rules.ts';
import { orderSchema } from '../modules/modules.schemas.ts';
import { chapterSchema, chaptersRequestSchema } from './chapters.schemas.ts';
import { normalizeLinkUrl } from './links.rules.ts';
import { normalizeMarkdown } from './markdown.rules.ts';
import { MATERIAL_LIMITS, MATERIAL_TYPES } from './materials.rules.ts';

const materialTypeSchema = z.enum(MATERIAL_TYPES).meta({ id: 'MaterialType' });

export const materialImageSchema = z
  .object({
    fileKey: idSchema,
    width: z.int().nullable(),
    height: z.int().nullable(),
    thumbhash: z.string().nullable(),
    sizeBytes: z.int(),
    md5: z.string(),
    mime: z.string(),
  })
  .meta({ id: 'MaterialImage' });

export const materialSchema = z
  .object({
    id: idSchema,
    moduleId: idSchema,
    order: orderSchema,
    type: materialTypeSchema,
    title: z.string(),
    fileKey: idSchema.nullable(),
    url: z.string().nullable(),
    body: z.string().nullable().meta({ description: 'Always null in a `CourseOutline`' }),
    bodyHash: z.string().nullish().meta({ description: 'MD5 of the body, in a `CourseOutline`' }),
    wordCount: z.int().nullish().meta({ description: 'Of the body, in a `CourseOutline`' }),
    sizeBytes: z.int().nullable(),
    md5: z.string().nullable(),
    mime: z.string().nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    pageCount: z.int().nullable(),
    durationSeconds: z.number().nullable(),
    chapters: z.array(chapterSchema).nullish().meta({ description: 'Of a video, in order' }),
    captionsKey: idSchema.nullish().meta({ description: 'Its `text` variant is a `CaptionTrack`' }),
    posterKey: idSchema.nullish().meta({ description: 'An image that represents a video' }),
    images: z.array(materialImageSchema).meta({
      description: 'The stored images that `body` refers to as `![alt](/files/<fileKey>)`',
    }),
  })
  .meta({ id: 'Material' });

const linkUrlSchema = createTextSchema(MATERIAL_LIMITS.url)
  .refine((url) => normalizeLinkUrl(url) !== null, 'expected one http or https URL without spaces')
  .overwrite((url) => normalizeLinkUrl(url) ?? url);

export function createMarkdownSchema({ min = 0, max }: Limits): z.ZodString {
  return z
    .string()
    .overwrite((body) => (isBlank(body) ? '' : normalizeMarkdown(body)))
    .min(min)
    .max(max)
    .refine((body) => !body.includes('\0'), 'must not contain a NUL character');
}

const materialFieldsSchema = z.object({
  type: materialTypeSchema,
  title: createLineSchema(MATERIAL_LIMITS.title),
  fileKey: idSchema.nullish(),
  url: linkUrlSchema.nullish(),
  body: createMarkdownSchema(MATERIAL_LIMITS.body).nullish(),
  chapters: chaptersRequestSchema.nullish(),
  captionsKey: idSchema.nullish(),
  posterKey: idSchema.nullish(),
});

export const createMaterialSchema = materialFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateMaterialRequest' });

export const updateMaterialSchema = materialFieldsSchema
  .partial()
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateMaterialRequest' });

export type Material = z.infer<typeof materialSchema>;
export type CreateMaterialRequest = z.infer<typeof createMaterialSchema>;
export type UpdateMaterialRequest = z.infer<typeof updateMaterialSchema>;
