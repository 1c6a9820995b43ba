import { z } from 'zod';
import { emailSchema, newPasswordSchema, userSchema } from '../users/users.schemas.ts';

export const forgotRequestSchema = z.object({ email: emailSchema });

export const resetTokenSchema = z.object({ token: z.string() });

export const newPasswordRequestSchema = z.object({ password: newPasswordSchema });

export const resetRequestSchema = resetTokenSchema.extend(newPasswordRequestSchema.shape);

export const resetAccountSchema = userSchema
  .pick({ id: true, email: true, fullName: true })
  .meta({ id: 'ResetAccount' });

export type ResetRequest = z.output<typeof resetRequestSchema>;
export type ResetAccount = z.output<typeof resetAccountSchema>;
