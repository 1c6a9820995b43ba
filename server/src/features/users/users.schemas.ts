import { z } from 'zod';
import { roleEnum } from '../../db/schema/users.ts';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import type { ValidationErrorCode } from '../../http/validation.rules.ts';
import {
  BIO_MAX_LENGTH,
  EMAIL_MAX_LENGTH,
  FULL_NAME_MAX_LENGTH,
  normalizeEmail,
  normalizeFullName,
  normalizePhone,
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
  PROGRAMME_INTERESTS,
  validateEmail,
  validateFullName,
  validateNewPassword,
  validatePassword,
  validatePhone,
} from './users.rules.ts';

/** Unicode normalization takes quadratic time on a long run of combining marks. */
const MAX_INPUT_LENGTH = 1024;

/** A string that `validateText` accepts. `description` also completes the error message. */
function createRuleSchema(
  validateText: (text: string) => ValidationErrorCode | undefined,
  description: string,
): z.ZodString {
  return z
    .string()
    .superRefine((text, context) => {
      const fieldErrorCode = text.length > MAX_INPUT_LENGTH ? 'too_big' : validateText(text);
      if (!fieldErrorCode) return;
      const message = `expected ${description}`;
      context.addIssue({ code: 'custom', message, params: { fieldErrorCode }, continue: false });
    })
    .meta({ description });
}

export const fullNameSchema = createRuleSchema(
  validateFullName,
  `a name of 1 to ${FULL_NAME_MAX_LENGTH} characters`,
).overwrite(normalizeFullName);

export const emailSchema = createRuleSchema(
  validateEmail,
  `an email address of at most ${EMAIL_MAX_LENGTH} characters`,
).overwrite(normalizeEmail);

export const passwordSchema = createRuleSchema(
  validatePassword,
  `1 to ${PASSWORD_MAX_LENGTH} characters`,
);

export const newPasswordSchema = createRuleSchema(
  validateNewPassword,
  `${PASSWORD_MIN_LENGTH} to ${PASSWORD_MAX_LENGTH} characters with at least one digit`,
);

export const phoneSchema = createRuleSchema(
  validatePhone,
  'a phone number of digits, spaces, dashes, dots, slashes, brackets and an optional leading +',
)
  .overwrite(normalizePhone)
  .nullable()
  .overwrite((phone) => phone || null);

export const programmeInterestSchema = z
  .enum(PROGRAMME_INTERESTS)
  .meta({ id: 'ProgrammeInterest' });

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    fullName: z.string(),
    phone: z.string().nullable(),
    role: z.enum(roleEnum.enumValues),
    programmeInterest: programmeInterestSchema.nullable(),
    photoKey: idSchema.nullable(),
    bio: z.string().nullable(),
    isNotificationMailEnabled: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const updateProfileSchema = z
  .object({
    fullName: fullNameSchema.optional(),
    phone: phoneSchema.optional(),
    bio: createOptionalTextSchema({ max: BIO_MAX_LENGTH }),
    programmeInterest: programmeInterestSchema.optional(),
    photoKey: idSchema.nullable().optional(),
    isNotificationMailEnabled: z.boolean().optional(),
  })
  .extend(expectedValuesShape)
  .meta({ id: 'UpdateProfileRequest' });

export type User = z.infer<typeof userSchema>;
export type UpdateProfileRequest = z.infer<typeof updateProfileSchema>;
