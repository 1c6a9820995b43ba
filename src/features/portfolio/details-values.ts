import type { Portfolio } from '@/services/generated/api';
import { normalizeLinkUrl } from '@server/features/materials/links.rules';
import { PORTFOLIO_LIMITS } from '@server/features/portfolio/portfolio.rules';
import {
  normalizeEmail,
  normalizePhone,
  validateEmail,
  validatePhone,
} from '@server/features/users/users.rules';
import {
  isBlank,
  normalizeLine,
  validateLine,
  validateText,
  type ValidationErrorCode,
} from '@server/http/validation.rules';
import type { DetailsChanges } from './queries/portfolio.mutations';

export type DetailsValues = Record<keyof DetailsChanges, string>;

export function validateTitle(title: string): ValidationErrorCode | undefined {
  return validateLine(title, PORTFOLIO_LIMITS.title);
}

export function validateContactEmail(email: string): ValidationErrorCode | undefined {
  return isBlank(email) ? undefined : validateEmail(email);
}

export function validateContactUrl(input: string): ValidationErrorCode | undefined {
  if (isBlank(input)) return undefined;
  const url = normalizeLinkUrl(input);
  return url ? validateText(url, PORTFOLIO_LIMITS.contactUrl) : 'invalid';
}

export function getDetailsValues(portfolio: Portfolio): DetailsValues {
  return {
    title: portfolio.title,
    bio: portfolio.bio ?? '',
    contactEmail: portfolio.contactEmail ?? '',
    contactPhone: portfolio.contactPhone ?? '',
    contactUrl: portfolio.contactUrl ?? '',
  };
}

/** An invalid value falls back to its value in `baseValues`. */
export function parseDetailsValues(
  values: DetailsValues,
  baseValues: DetailsValues,
): DetailsChanges {
  const getValidValue = (name: keyof DetailsValues, validateValue: typeof validateTitle): string =>
    validateValue(values[name]) ? baseValues[name] : values[name];
  return {
    title: normalizeLine(getValidValue('title', validateTitle)),
    bio: values.bio.trim(),
    contactEmail: normalizeEmail(getValidValue('contactEmail', validateContactEmail)) || null,
    contactPhone: normalizePhone(getValidValue('contactPhone', validatePhone)) || null,
    contactUrl: normalizeLinkUrl(getValidValue('contactUrl', validateContactUrl)),
  };
}
