import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNewPasswordField } from '@/components/forms/FormNewPasswordField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import {
  EmailField,
  FullNameField,
  PhoneField,
  ProgrammeInterestField,
} from '@/components/forms/UserFields';
import type { RegistrationValues } from '../hooks/use-registration';

interface RegistrationFieldsProps {
  form: UseFormReturn<RegistrationValues>;
  onSubmit(): void;
}

export function RegistrationFields({ form, onSubmit }: RegistrationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <FullNameField control={control} name="fullName" {...getNextFieldProps(form, 'email')} />
      <EmailField control={control} name="email" {...getNextFieldProps(form, 'password')} />
      <FormNewPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        {...getNextFieldProps(form, 'phone')}
      />
      <ProgrammeInterestField control={control} name="programmeInterest" />
      <PhoneField control={control} name="phone" enterKeyHint="done" onSubmitEditing={onSubmit} />
    </>
  );
}
