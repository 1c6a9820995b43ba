import { z } from 'zod';
import {
  createListSchema,
  createOptionalTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { editTimeSchema } from '../../http/edit-time.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { commentSchema } from '../comments/comments.schemas.ts';
import { storedFileSchema } from '../files/files.schemas.ts';
import { gradeSchema } from '../grades/grades.schemas.ts';
import { createWorkItemSchema, workItemSchema } from '../projects/work-items.schemas.ts';
import { SUBMISSION_LIMITS, SUBMISSION_STATUSES } from './submissions.rules.ts';

export const submissionItemSchema = workItemSchema
  .pick({
    id: true,
    fileKey: true,
    caption: true,
    mime: true,
    sizeBytes: true,
    width: true,
    height: true,
    pageCount: true,
    thumbhash: true,
  })
  .extend({ md5: storedFileSchema.shape.md5.optional() })
  .meta({ id: 'SubmissionItem' });

export const submissionSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    milestoneId: idSchema,
    milestoneTitle: z.string(),
    enrollmentId: idSchema,
    studentId: idSchema,
    studentName: z.string(),
    version: z.int(),
    note: z.string().nullable(),
    submittedAt: timestampSchema.meta({ description: "By the client's clock" }),
    receivedAt: timestampSchema,
    firstSubmittedAt: timestampSchema.meta({ description: 'The `submittedAt` of version 1' }),
    deadline: timestampSchema.nullable(),
    isLate: z.boolean().meta({ description: '`firstSubmittedAt` is after `deadline`' }),
    grade: gradeSchema.nullable(),
    academicRecordId: idSchema.nullish().meta({ description: 'The record that shares `grade`' }),
    isRevisionRequested: z.boolean(),
    reviewerName: z.string().nullable().meta({ description: 'Who graded it, or else returned it' }),
    returnedAt: timestampSchema.nullable(),
    items: z.array(submissionItemSchema),
    comments: z.array(commentSchema).meta({ description: 'With replies, in order of arrival' }),
  })
  .meta({
    id: 'Submission',
    description:
      'Until `returnedAt`, a student gets no `grade`, `isRevisionRequested`, `reviewerName` or `comments`',
  });

export const submissionPageSchema = createPageSchema(submissionSchema).meta({
  id: 'SubmissionPage',
});

export const submissionQuerySchema = pageQuerySchema.extend({
  courseId: idSchema.optional(),
  enrollmentId: idSchema.optional(),
  status: z.enum(SUBMISSION_STATUSES).optional().meta({
    description: 'Staff only. Selects among the latest versions of enrolled students',
  }),
});

const itemRequestSchema = createWorkItemSchema.pick({ id: true, fileKey: true, caption: true });

export const createSubmissionSchema = z
  .object({
    id: idSchema.optional(),
    items: createListSchema(itemRequestSchema, SUBMISSION_LIMITS.itemCount),
    note: createOptionalTextSchema(SUBMISSION_LIMITS.note),
    submittedAt: editTimeSchema.optional(),
  })
  .meta({ id: 'CreateSubmissionRequest' });

export const updateSubmissionSchema = z
  .object({ grade: gradeSchema.nullish(), isRevisionRequested: z.boolean().optional() })
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateSubmissionRequest' });

export type Submission = z.infer<typeof submissionSchema>;
export type SubmissionItem = z.infer<typeof submissionItemSchema>;
export type SubmissionQuery = z.infer<typeof submissionQuerySchema>;
export type CreateSubmissionRequest = z.infer<typeof createSubmissionSchema>;
export type UpdateSubmissionRequest = z.infer<typeof updateSubmissionSchema>;
