import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFieldRules } from '@/components/forms/field-errors';
import { FormTextField } from '@/components/forms/FormTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { EmailField, PhoneField } from '@/components/forms/UserFields';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { validateContactEmail, validateContactUrl, type DetailsValues } from '../details-values';

export function ContactFields({ form }: { form: UseFormReturn<DetailsValues> }): ReactElement {
  const { t } = useTranslation();
  const emailMessages = t('auth.fieldErrors.email', { returnObjects: true });

  return (
    <>
      <SectionHeader title={t('portfolio.contact.title')} detail={t('portfolio.contact.hint')} />
      <EmailField
        control={form.control}
        name="contactEmail"
        label={t('portfolio.contact.email')}
        rules={createFieldRules(validateContactEmail, emailMessages)}
        {...getNextFieldProps(form, 'contactPhone')}
      />
      <PhoneField
        control={form.control}
        name="contactPhone"
        {...getNextFieldProps(form, 'contactUrl')}
      />
      <FormTextField
        control={form.control}
        name="contactUrl"
        rules={createFieldRules(
          validateContactUrl,
          t('portfolio.contact.urlErrors', { returnObjects: true }),
        )}
        label={t('portfolio.contact.url')}
        placeholder={t('portfolio.contact.urlPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
