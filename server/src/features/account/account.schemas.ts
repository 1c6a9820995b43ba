import { z } from 'zod';
import { newPasswordSchema, passwordSchema } from '../users/users.schemas.ts';
import { DELETION_CONFIRMATION, isDeletionConfirmed } from './account.rules.ts';

export const changePasswordSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });

export const deleteAccountSchema = z.object({
  confirmation: z
    .string()
    .refine(isDeletionConfirmed, `expected ${DELETION_CONFIRMATION}`)
    .meta({ description: `The word ${DELETION_CONFIRMATION}` }),
});

export type ChangePasswordRequest = z.infer<typeof changePasswordSchema>;
