import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import type { Limits } from '@server/http/validation.rules';
import { createLineRules } from '../field-rules';

interface TitleFieldProps<Values extends { title: string }> extends TextInputProps {
  control: Control<Values>;
  limits: Limits;
}

/** A form's `title`. It wraps, so that a long title stays readable, but holds no line break. */
export function TitleField<Values extends { title: string }>({
  control,
  limits,
  ...props
}: TitleFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name: 'title' as FieldPath<Values>,
    rules: createLineRules(limits),
  });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
      onBlur={onBlur}
      error={fieldState.error?.message}
      label={t('staff.form.title')}
      multiline
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      className="min-h-0 self-center py-4"
      {...props}
    />
  );
}
