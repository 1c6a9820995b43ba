import type { ComponentProps, ReactElement } from 'react';
import type { Control, FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import {
  PROGRAMME_INTERESTS,
  validateEmail,
  validateFullName,
  validatePhone,
} from '@server/features/users/users.rules';
import { createFieldRules } from './field-errors';
import { FormSegmentedField } from './FormSegmentedField';
import { FormTextField } from './FormTextField';

interface FieldBinding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function FullNameField<Values extends FieldValues>(
  props: FieldBinding<Values> & TextInputProps,
): ReactElement {
  const { t } = useTranslation();
  const messages = t('auth.fieldErrors.fullName', { returnObjects: true });
  return (
    <FormTextField
      rules={createFieldRules(validateFullName, messages)}
      label={t('auth.fullName')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: FieldBinding<Values> &
    Partial<ComponentProps<typeof FormTextField<Values, FieldPath<Values>>>>,
): ReactElement {
  const { t } = useTranslation();
  const messages = t('auth.fieldErrors.email', { returnObjects: true });
  return (
    <FormTextField
      rules={createFieldRules(validateEmail, messages)}
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(
  props: FieldBinding<Values> & TextInputProps,
): ReactElement {
  const { t } = useTranslation();
  const messages = t('auth.fieldErrors.phone', { returnObjects: true });
  return (
    <FormTextField
      rules={createFieldRules(validatePhone, messages)}
      label={t('auth.phone')}
      placeholder={t('auth.phonePlaceholder')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function ProgrammeInterestField<Values extends FieldValues>(
  props: FieldBinding<Values>,
): ReactElement {
  const { t } = useTranslation();
  const options = PROGRAMME_INTERESTS.map((interest) => ({
    value: interest as FieldPathValue<Values, FieldPath<Values>>,
    label: t(`common.discipline.${interest}`),
  }));
  return <FormSegmentedField label={t('auth.programmeInterest')} options={options} {...props} />;
}
