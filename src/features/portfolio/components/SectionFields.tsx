import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFieldRules } from '@/components/forms/field-errors';
import { LimitedTextField } from '@/components/forms/LimitedTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { PORTFOLIO_LIMITS } from '@server/features/portfolio/portfolio.rules';
import { normalizeLine, validateLine } from '@server/http/validation.rules';

interface SectionValues {
  title: string;
  description: string;
}

export function parseSectionValues({ title, description }: SectionValues): SectionValues {
  return { title: normalizeLine(title), description: description.trim() };
}

export function SectionFields({ form }: { form: UseFormReturn<SectionValues> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LimitedTextField
        control={form.control}
        name="title"
        rules={createFieldRules(
          (title: string) => validateLine(title, PORTFOLIO_LIMITS.sectionTitle),
          {
            required: t('portfolio.section.titleRequired'),
            too_big: t('projects.fields.titleTooLong'),
          },
        )}
        label={t('portfolio.section.title')}
        maxLength={PORTFOLIO_LIMITS.sectionTitle.max}
        {...getNextFieldProps(form, 'description')}
      />
      <LimitedTextField
        control={form.control}
        name="description"
        label={t('portfolio.section.description')}
        placeholder={t('portfolio.section.descriptionPlaceholder')}
        hint={t('portfolio.section.descriptionHint')}
        maxLength={PORTFOLIO_LIMITS.sectionDescription.max}
        multiline
      />
    </>
  );
}
