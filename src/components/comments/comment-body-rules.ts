import { t } from 'i18next';
import { COMMENT_LIMITS } from '@server/features/comments/comments.rules';
import { validateText } from '@server/http/validation.rules';
import { createFieldRules } from '../forms/field-errors';

/** The body of a comment with a drawing is optional. */
export function createBodyRules(isOptional = false): ReturnType<typeof createFieldRules<string>> {
  const { max } = COMMENT_LIMITS.body;
  return createFieldRules(
    (body: string) => validateText(body, isOptional ? { max } : COMMENT_LIMITS.body),
    { required: t('comments.required'), too_big: t('comments.tooLong', { maxLength: max }) },
  );
}
