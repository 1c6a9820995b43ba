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

export const registerRequestSchema = z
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

export const refreshRequestSchema = z.object({ refreshToken: z.string() });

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

export type RegisterRequest = z.output<typeof registerRequestSchema>;
export type Credentials = z.output<typeof credentialsSchema>;
export type Tokens = z.output<typeof tokensSchema>;
export type AuthResult = z.output<typeof authResultSchema>;
