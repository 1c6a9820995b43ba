import { z } from 'zod';
import {
  createIdListSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.ts';
import { cursorTimestampSchema } from '../../http/pagination.ts';
import { ENROLLMENT_STATUSES } from '../enrollments/enrollments.rules.ts';
import { GRADES } from '../grades/grades.rules.ts';
import {
  MATERIAL_CHANGE_TYPES,
  MAX_READ_ID_COUNT,
  NOTIFICATION_TYPES,
} from './notifications.rules.ts';

/** Above the length of any material's URL. */
const MAX_VERSION_LENGTH = 10_000;

const materialChangeSchema = z
  .object({
    materialId: idSchema,
    title: z.string(),
    type: z.enum(MATERIAL_CHANGE_TYPES),
    version: z.string().nullable().meta({ description: 'The new `fileKey`, `url` or `bodyHash`' }),
    isOpened: z.boolean(),
  })
  .meta({ id: 'MaterialChange' });

const dueSchema = z
  .object({
    dueDate: dateSchema,
    dueTime: z.string().nullable(),
    timeZone: z.string().nullable().meta({ description: 'The zone of `dueTime`' }),
  })
  .meta({ id: 'DueDateTime' });

const deadlineChangeSchema = z
  .object({ milestoneId: idSchema, title: z.string(), oldValue: dueSchema, newValue: dueSchema })
  .meta({ id: 'DeadlineChange' });

const academicRecordSubjectSchema = z.object({
  id: idSchema,
  label: z.string(),
  grade: z.enum(GRADES),
  remarks: z.string().nullable(),
});

const enrollmentSubjectSchema = z.object({ status: z.enum(ENROLLMENT_STATUSES) });

const submissionSubjectSchema = z.object({
  milestoneId: idSchema,
  milestoneTitle: z.string(),
  enrollmentId: idSchema,
  version: z.int(),
  coverKey: idSchema,
  grade: z.enum(GRADES).nullable().meta({ description: 'Null until the submission is returned' }),
  commentCount: z.int().meta({ description: 'Comments by staff. 0 until it is returned' }),
  replyId: idSchema
    .nullable()
    .meta({ description: "The actor's latest comment. Null unless `type` is submission_reply" }),
});

const announcementSubjectSchema = z.object({ body: z.string(), version: z.int() });

const questionSubjectSchema = z.object({
  materialTitle: z.string(),
  pageNumber: z.int().nullable(),
  timeSeconds: z.int().nullable(),
});

const notificationSchema = z
  .object({
    id: idSchema,
    type: z.enum(NOTIFICATION_TYPES).meta({ id: 'NotificationType' }),
    subjectId: idSchema,
    courseId: idSchema,
    courseTitle: z.string(),
    hasCourseAccess: z.boolean(),
    actorName: z.string().nullable().meta({ description: 'Null after the account is deleted' }),
    createdAt: timestampSchema,
    readAt: timestampSchema.nullable(),
    materialChanges: z.array(materialChangeSchema),
    deadlineChanges: z.array(deadlineChangeSchema),
    academicRecord: academicRecordSubjectSchema.nullable(),
    announcement: announcementSubjectSchema.nullable(),
    enrollment: enrollmentSubjectSchema.nullable(),
    question: questionSubjectSchema.nullable(),
    submission: submissionSubjectSchema.nullable(),
  })
  .meta({
    id: 'Notification',
    description: 'A subject is null if it does not belong to `type`, or has been deleted',
  });

export const notificationPageSchema = z
  .object({
    items: z.array(notificationSchema),
    nextCursor: z.string().nullable(),
    unreadCount: z.int().meta({ description: 'Across all pages' }),
  })
  .meta({ id: 'NotificationPage' });

export const markNotificationsReadSchema = z
  .object({
    ids: createIdListSchema(MAX_READ_ID_COUNT),
    maxCreatedAt: cursorTimestampSchema.optional().meta({
      description: 'Also marks every notification with this `createdAt` or an earlier one',
    }),
  })
  .meta({ id: 'MarkNotificationsReadRequest' });

export const markMaterialOpenedSchema = z
  .object({ materialId: idSchema, version: createTextSchema({ max: MAX_VERSION_LENGTH }) })
  .meta({ id: 'MarkMaterialOpenedRequest' });

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationPage = z.infer<typeof notificationPageSchema>;
export type MaterialChange = z.infer<typeof materialChangeSchema>;
export type DeadlineChange = z.infer<typeof deadlineChangeSchema>;
export type DueDateTime = z.infer<typeof dueSchema>;
export type MarkNotificationsReadRequest = z.infer<typeof markNotificationsReadSchema>;
export type MarkMaterialOpenedRequest = z.infer<typeof markMaterialOpenedSchema>;
