import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { editTimeSchema } from '../../http/edit-time.ts';
import { ANNOUNCEMENT_LIMITS } from './announcements.rules.ts';

const bodySchema = createTextSchema(ANNOUNCEMENT_LIMITS.body);

export const announcementSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    courseTitle: z.string(),
    authorName: z.string().nullable().meta({ description: 'Null after account deletion' }),
    body: z.string(),
    isCourseWide: z.boolean(),
    version: z.int().meta({ description: 'Starts at 1. Each correction increments it' }),
    createdAt: timestampSchema,
    recipientCount: z.int().meta({ description: 'For a student, counts only that student' }),
    seenCount: z.int().meta({ description: 'Those of `recipientCount` who have seen `version`' }),
  })
  .meta({ id: 'Announcement' });

const recipientSchema = z
  .object({ enrollmentId: idSchema, fullName: z.string(), isSeen: z.boolean() })
  .meta({ id: 'AnnouncementRecipient' });

export const recipientListSchema = z.object({ items: z.array(recipientSchema) });

export const createAnnouncementSchema = z
  .object({
    id: idSchema.optional(),
    body: bodySchema,
    enrollmentIds: createListSchema(idSchema, ANNOUNCEMENT_LIMITS.enrollmentCount).optional().meta({
      description: 'Omit for the whole course. An id without access to the course is ignored',
    }),
    createdAt: editTimeSchema.optional(),
  })
  .meta({ id: 'CreateAnnouncementRequest' });

export const updateAnnouncementSchema = z
  .object({ body: bodySchema.optional() })
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateAnnouncementRequest' });

export const markSeenSchema = z
  .object({ version: z.int32().min(1) })
  .meta({ id: 'MarkAnnouncementSeenRequest' });

export type Announcement = z.infer<typeof announcementSchema>;
export type RecipientList = z.infer<typeof recipientListSchema>;
export type CreateAnnouncementRequest = z.infer<typeof createAnnouncementSchema>;
export type UpdateAnnouncementRequest = z.infer<typeof updateAnnouncementSchema>;
