import { t } from 'i18next';
import { createFieldRules } from '@/components/forms/field-errors';
import {
  validateInteger,
  validateLine,
  validateText,
  type Limits,
} from '@server/http/validation.rules';

interface FieldRules {
  validate(value: string): string | undefined;
}

export function createTextRules(limits: Limits, validateValue = validateText): FieldRules {
  return createFieldRules((value: string) => validateValue(value, limits), {
    required: t('staff.form.required'),
    too_small: t('staff.form.tooShort', { min: limits.min ?? 0 }),
    too_big: t('staff.form.tooLong', { max: limits.max }),
  });
}

export function createLineRules(limits: Limits): FieldRules {
  return createTextRules(limits, validateLine);
}

export function createIntegerRules({ min, max }: Required<Limits>): FieldRules {
  return {
    validate: (value) =>
      validateInteger(value, { min, max }) && t('staff.form.outOfRange', { min, max }),
  };
}
