import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFieldRules } from '@/components/forms/field-errors';
import { FormTextField } from '@/components/forms/FormTextField';
import { validatePassword } from '@server/features/users/users.rules';

interface OwnPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing(): void;
}

export function OwnPasswordField<Values extends FieldValues>(
  props: OwnPasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const messages = t('auth.fieldErrors.currentPassword', { returnObjects: true });
  return (
    <FormTextField
      rules={createFieldRules(validatePassword, messages)}
      label={t('people.staff.password')}
      isPassword
      autoComplete="current-password"
      enterKeyHint="done"
      {...props}
    />
  );
}
