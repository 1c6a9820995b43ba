import { z } from 'zod';
import {
  emailSchema,
  fullNameSchema,
  newPasswordSchema,
  passwordSchema,
  phoneSchema,
  programmeInterestSchema,
  userSchema,
} from '../users/users.schemas.ts';

export const registerStudentSchema = z
  .object({
    fullName: fullNameSchema,
    email: emailSchema,
    password: newPasswordSchema,
    programmeInterest: programmeInterestSchema,
    phone: phoneSchema.optional(),
  })
  .meta({ id: 'RegisterRequest' });

export const credentialsSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'Credentials' });

export const refreshSessionSchema = z.object({ refreshToken: z.string() });

export const tokensSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    expiresIn: z.int().meta({ description: 'Seconds until accessToken expires' }),
  })
  .meta({ id: 'Tokens' });

export const authResultSchema = tokensSchema
  .extend({ user: userSchema })
  .meta({ id: 'AuthResult' });

export type RegisterRequest = z.infer<typeof registerStudentSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type AuthResult = z.infer<typeof authResultSchema>;
