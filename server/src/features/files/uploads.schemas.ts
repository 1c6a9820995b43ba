import { z } from 'zod';
import { idSchema } from '../../http/common.schemas.ts';
import { CHUNK_HEADERS, FILE_PURPOSES } from './files.rules.ts';

export const openUploadSchema = z
  .object({
    fileKey: idSchema.meta({ description: 'A client-generated key for the file' }),
    purpose: z.enum(FILE_PURPOSES),
    sizeBytes: z.int().min(1),
  })
  .meta({ id: 'OpenUploadRequest' });

export type OpenUploadRequest = z.infer<typeof openUploadSchema>;

export const resumableUploadSchema = z
  .union([
    z.object({
      status: z.literal('receiving'),
      id: idSchema,
      offset: z.int().meta({ description: 'The number of bytes that have arrived' }),
    }),
    z.object({ status: z.enum(['processing', 'stored']) }),
  ])
  .meta({ id: 'ResumableUpload' });

export type ResumableUpload = z.infer<typeof resumableUploadSchema>;

export const chunkHeadersSchema = z.object({
  'content-type': z.literal(CHUNK_HEADERS['Content-Type']),
  'tus-resumable': z.literal(CHUNK_HEADERS['Tus-Resumable']),
  'upload-offset': z.string().regex(/^\d+$/),
});

export const storageUsageSchema = z
  .object({
    usedBytes: z.int().meta({ description: 'Includes uploads in progress' }),
    limitBytes: z.int(),
  })
  .meta({ id: 'StorageUsage' });

export type StorageUsage = z.infer<typeof storageUsageSchema>;
