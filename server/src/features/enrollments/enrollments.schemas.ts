import { z } from 'zod';
import {
  createIdListSchema,
  createOptionalTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { courseSchema } from '../courses/courses.schemas.ts';
import { userSchema } from '../users/users.schemas.ts';
import {
  ENROLLMENT_ACTIONS,
  ENROLLMENT_STATUSES,
  MAX_BULK_APPROVAL_SIZE,
  REJECTION_MESSAGE_LIMITS,
} from './enrollments.rules.ts';

const enrollmentStatusSchema = z.enum(ENROLLMENT_STATUSES).meta({ id: 'EnrollmentStatus' });

export const enrollmentSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    studentId: idSchema.nullable().meta({ description: 'Null after the account is deleted' }),
    status: enrollmentStatusSchema,
    appliedAt: timestampSchema,
    decidedAt: timestampSchema.nullable(),
    withdrawnByStaffAt: timestampSchema
      .nullable()
      .meta({ description: 'Null unless staff set the current status, `withdrawn`' }),
    rejectionMessage: z.string().nullable(),
    progressPct: z.int(),
  })
  .meta({ id: 'Enrollment' });

const staffEnrollmentSchema = enrollmentSchema
  .extend({
    student: userSchema.nullable(),
    course: courseSchema.pick({
      id: true,
      title: true,
      discipline: true,
      intakeDate: true,
      seatLimit: true,
      seatsLeft: true,
    }),
  })
  .meta({ id: 'StaffEnrollment' });

export const enrollmentPageSchema = createPageSchema(staffEnrollmentSchema).meta({
  id: 'EnrollmentPage',
});

export const applicationCountsSchema = z
  .object({
    courses: z.array(
      courseSchema
        .pick({ id: true, title: true, intakeDate: true })
        .extend({ applicationCount: z.int() }),
    ),
  })
  .meta({ id: 'ApplicationCounts' });

export const enrollmentQuerySchema = pageQuerySchema.extend({
  status: enrollmentStatusSchema.optional(),
  courseId: idSchema.optional(),
});

/** `appliedAt` in epoch milliseconds, and `id`. */
export const enrollmentSortKeySchema = z.tuple([z.int().min(0).max(Date.UTC(9999)), idSchema]);

export const createEnrollmentSchema = z
  .object({ id: idSchema.optional(), courseId: idSchema })
  .meta({ id: 'CreateEnrollmentRequest' });

export const updateEnrollmentSchema = z
  .object({
    action: z.enum(ENROLLMENT_ACTIONS).meta({ id: 'EnrollmentAction' }),
    message: createOptionalTextSchema(REJECTION_MESSAGE_LIMITS).meta({
      description: 'Stored as `rejectionMessage` and mailed, if `action` is `reject`',
    }),
  })
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateEnrollmentRequest' });

export const bulkApprovalSchema = z.object({ ids: createIdListSchema(MAX_BULK_APPROVAL_SIZE) });

export const bulkApprovalResultSchema = z
  .object({
    approvedIds: z.array(idSchema),
    remainingIds: z
      .array(idSchema)
      .meta({ description: 'Applications for which no seat was left' }),
  })
  .meta({ id: 'BulkApprovalResult' });

export type BulkApprovalResult = z.infer<typeof bulkApprovalResultSchema>;
export type Enrollment = z.infer<typeof enrollmentSchema>;
export type StaffEnrollment = z.infer<typeof staffEnrollmentSchema>;
export type ApplicationCounts = z.infer<typeof applicationCountsSchema>;
export type EnrollmentQuery = z.infer<typeof enrollmentQuerySchema>;
export type CreateEnrollmentRequest = z.infer<typeof createEnrollmentSchema>;
export type UpdateEnrollmentRequest = z.infer<typeof updateEnrollmentSchema>;
