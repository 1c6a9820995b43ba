import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PASSWORD_MIN_LENGTH, validateNewPassword } from '@server/features/users/users.rules';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { createFieldRules } from './field-errors';
import { PasswordChecklist } from './PasswordChecklist';

interface FormNewPasswordFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A field for choosing a password, with its rules and a live checklist. */
export function FormNewPasswordField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormNewPasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const messages = t('auth.fieldErrors.password', { returnObjects: true });

  return (
    <Controller
      control={control}
      name={name}
      rules={createFieldRules(validateNewPassword, messages)}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error, invalid } }) => (
        <View className="gap-1.5">
          <TextField
            ref={ref}
            isPassword
            autoComplete="new-password"
            passwordRules={`minlength: ${PASSWORD_MIN_LENGTH}; required: lower; required: digit;`}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={error?.message}
            {...props}
          />
          <PasswordChecklist password={value} isInvalid={invalid} />
        </View>
      )}
    />
  );
}
