import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/common.schemas.ts';
import { FILE_PURPOSES, FILE_VARIANTS } from './files.rules.ts';

export const storedFileSchema = z
  .object({
    fileKey: idSchema,
    sizeBytes: z.int(),
    mime: z.string(),
    md5: z.string().meta({ description: 'Hexadecimal checksum of the stored bytes' }),
    width: z.int().nullable().meta({ description: "Pixels, or points of a PDF's first page" }),
    height: z.int().nullable(),
    pageCount: z.int().nullable(),
    durationSeconds: z.number().nullable(),
    thumbhash: z.string().nullable().meta({ description: 'Base64, for an image or a PDF' }),
  })
  .meta({ id: 'StoredFile' });

export type StoredFile = z.infer<typeof storedFileSchema>;

export const pdfTextSchema = z.object({ pages: z.array(z.string()) }).meta({ id: 'PdfText' });

const cueSchema = z
  .object({ startSeconds: z.number(), endSeconds: z.number(), text: z.string() })
  .meta({ id: 'Cue' });

export type Cue = z.infer<typeof cueSchema>;

export const captionTrackSchema = z
  .object({ cues: z.array(cueSchema).meta({ description: 'Ordered by `startSeconds`' }) })
  .meta({ id: 'CaptionTrack' });

export const binarySchema = z.string().meta({ format: 'binary' });

export const fileParamsSchema = z.object({ key: idSchema });

export const uploadQuerySchema = z.object({
  purpose: z.enum(FILE_PURPOSES).default('work'),
  fileKey: idSchema.optional().meta({ description: 'A client-generated key for the file' }),
});

export const uploadHeadersSchema = z.object({
  'Idempotency-Key': createTextSchema({ min: 1, max: 255 }).optional(),
});

export const downloadQuerySchema = z.object({
  variant: z.enum(FILE_VARIANTS).default('original').meta({
    description:
      'An image or a PDF has a WebP `thumbnail`; a PDF has the `text` of each page, and a caption file that of each cue',
  }),
});
