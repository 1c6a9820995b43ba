import { z } from 'zod';
import { createListSchema, idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { courseSchema } from '../courses/courses.schemas.ts';
import { emailSchema, fullNameSchema, newPasswordSchema } from '../users/users.schemas.ts';
import { MAX_INVITATION_BATCH_SIZE, SKIP_REASONS } from './invitations.rules.ts';

export const invitationSchema = z
  .object({
    id: idSchema,
    courseId: idSchema.nullable().meta({ description: 'Null in an invitation to become staff' }),
    email: z.string(),
    fullName: z.string().nullable(),
    invitedAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Invitation' });

export const invitationPageSchema = createPageSchema(invitationSchema).meta({
  id: 'InvitationPage',
});

export const invitationSortKeySchema = z.tuple([emailSchema]);

export const createInvitationsSchema = z
  .object({
    emails: createListSchema(emailSchema, { min: 1, max: MAX_INVITATION_BATCH_SIZE }),
    fullNames: z
      .record(z.string(), fullNameSchema)
      .optional()
      .meta({ description: 'Names by lower-case address, for the greeting and a new account' }),
  })
  .meta({ id: 'CreateInvitationsRequest' });

export const invitationBatchSchema = z
  .object({
    items: z.array(invitationSchema),
    skipped: z.array(z.object({ email: z.string(), reason: z.enum(SKIP_REASONS) })),
  })
  .meta({ id: 'InvitationBatch' });

export const invitationTokenSchema = z.object({ token: z.string() });

export const inviteeAccountSchema = z.object({
  fullName: fullNameSchema,
  password: newPasswordSchema,
});

export const invitationPreviewSchema = invitationSchema
  .pick({ email: true, fullName: true })
  .extend({
    inviterName: z.string().nullable(),
    hasAccount: z.boolean(),
    course: courseSchema
      .pick({ id: true, title: true, discipline: true, intakeDate: true })
      .nullable()
      .meta({ description: 'Null in an invitation to become staff' }),
  })
  .meta({ id: 'InvitationPreview' });

export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationBatch = z.infer<typeof invitationBatchSchema>;
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
export type InviteeAccount = z.infer<typeof inviteeAccountSchema>;
export type CreateInvitationsRequest = z.infer<typeof createInvitationsSchema>;
