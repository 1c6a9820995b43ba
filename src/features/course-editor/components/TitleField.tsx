import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import type { Limits } from '@server/http/validation.rules';
import { createLineRules } from '../field-rules';

interface TitleFieldProps<Values extends { title: string }> extends TextInputProps {
  control: Control<Values>;
  limits: Limits;
}

/** A form's `title`. It wraps, so that a long title stays readable, but holds no line break. */
export function TitleField<Values extends { title: string }>({
  limits,
  ...props
}: TitleFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={'title' as FieldPath<Values>}
      rules={createLineRules(limits)}
      transformText={(text) => text.replace(/[\r\n]+/g, ' ')}
      label={t('staff.form.title')}
      multiline
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      className="min-h-0 self-center py-4"
      {...props}
    />
  );
}
