import { z } from 'zod';
import { emailSchema, newPasswordSchema, userSchema } from '../users/users.schemas.ts';

export const requestPasswordResetSchema = z.object({ email: emailSchema });

export const resetTokenSchema = z.object({ token: z.string() });

export const newPasswordFormSchema = z.object({ password: newPasswordSchema });

export const resetPasswordSchema = resetTokenSchema.extend(newPasswordFormSchema.shape);

export const resetAccountSchema = userSchema
  .pick({ id: true, email: true, fullName: true })
  .meta({ id: 'ResetAccount' });

export type ResetPasswordRequest = z.infer<typeof resetPasswordSchema>;
export type ResetAccount = z.infer<typeof resetAccountSchema>;
