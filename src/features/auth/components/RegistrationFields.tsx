import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFieldRules } from '@/components/forms/field-errors';
import { FormNewPasswordField } from '@/components/forms/FormNewPasswordField';
import { FormSegmentedField } from '@/components/forms/FormSegmentedField';
import { FormTextField } from '@/components/forms/FormTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import {
  PROGRAMME_INTERESTS,
  validateEmail,
  validateFullName,
  validatePhone,
} from '@server/features/users/users.rules';
import type { RegistrationValues } from '../hooks/use-registration';

interface RegistrationFieldsProps {
  form: UseFormReturn<RegistrationValues>;
  onSubmit(): void;
}

export function RegistrationFields({ form, onSubmit }: RegistrationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const messages = t('auth.fieldErrors', { returnObjects: true });

  return (
    <>
      <FormTextField
        control={form.control}
        name="fullName"
        rules={createFieldRules(validateFullName, messages.fullName)}
        label={t('auth.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps(form, 'email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        rules={createFieldRules(validateEmail, messages.email)}
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...getNextFieldProps(form, 'password')}
      />
      <FormNewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        {...getNextFieldProps(form, 'phone')}
      />
      <FormSegmentedField
        control={form.control}
        name="programmeInterest"
        label={t('auth.programmeInterest')}
        options={PROGRAMME_INTERESTS.map((value) => ({
          value,
          label: t(`common.discipline.${value}`),
        }))}
      />
      <FormTextField
        control={form.control}
        name="phone"
        rules={createFieldRules(validatePhone, messages.phone)}
        label={t('auth.phone')}
        placeholder={t('auth.phonePlaceholder')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
