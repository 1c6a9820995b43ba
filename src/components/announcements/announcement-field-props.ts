import { t } from 'i18next';
import { ANNOUNCEMENT_LIMITS } from '@server/features/announcements/announcements.rules';
import { validateText } from '@server/http/validation.rules';
import { createFieldRules } from '../forms/field-errors';
import type { TextFieldProps } from '../ui/TextField';

type AnnouncementFieldProps = TextFieldProps & {
  name: 'body';
  rules: ReturnType<typeof createFieldRules<string>>;
};

/** The props of the `FormTextField` that holds an announcement's text. */
export function getAnnouncementFieldProps(): AnnouncementFieldProps {
  return {
    name: 'body',
    label: t('announcements.field'),
    placeholder: t('announcements.placeholder'),
    multiline: true,
    className: 'max-h-44',
    rules: createFieldRules((body: string) => validateText(body, ANNOUNCEMENT_LIMITS.body), {
      required: t('announcements.required'),
      too_big: t('announcements.tooLong', { maxLength: ANNOUNCEMENT_LIMITS.body.max }),
    }),
  };
}
