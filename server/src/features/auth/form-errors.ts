import type { Response } from 'express';
import type { ApiError } from '../../http/api-error.ts';
import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '../users/users.rules.ts';

export const NEW_PASSWORD_HINT = `At least ${PASSWORD_MIN_LENGTH} characters, with one digit.`;

const PASSWORD_MESSAGES: Record<string, string> = {
  required: 'Choose a password.',
  too_small: 'This password is too short.',
  too_big: `Use at most ${PASSWORD_MAX_LENGTH} characters.`,
  invalid: 'This password needs a digit.',
};

/** What a hosted page shows above its form and beside each field. */
export type FormErrors = Partial<Record<'form' | 'email' | 'fullName' | 'password', string>>;

export function getSubmittedEmail(response: Response): string {
  const email: unknown = response.req.body?.email;
  return typeof email === 'string' ? email : '';
}

export function describeEmailError({ details }: ApiError): string | undefined {
  const errorCode = details.fieldErrors?.email;
  if (errorCode === 'required') return 'Enter your email address.';
  return errorCode && 'Enter an email address like name@example.com.';
}

export function describeNewPasswordError({ details }: ApiError): string | undefined {
  const errorCode = details.fieldErrors?.password;
  return errorCode && PASSWORD_MESSAGES[errorCode];
}

/** Describes an error that no field caused. */
export function describeRequestError({ code, details }: ApiError): string {
  if (code !== 'rate_limited' || !details.retryAfterSeconds) {
    return 'Something went wrong on our side. Please try again.';
  }
  const minuteCount = Math.ceil(details.retryAfterSeconds / 60);
  const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
  return `Too many attempts. Try again in ${delay}.`;
}
