import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createFieldRules } from '@/components/forms/field-errors';
import { LimitedTextField } from '@/components/forms/LimitedTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { useAutosaveForm } from '@/hooks/use-autosave-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { Portfolio } from '@/services/generated/api';
import { PORTFOLIO_LIMITS } from '@server/features/portfolio/portfolio.rules';
import {
  normalizeLine,
  validateLine,
  type ValidationErrorCode,
} from '@server/http/validation.rules';
import { PortfolioLoader } from './components/PortfolioLoader';
import { updatePortfolioDetails } from './queries/portfolio.mutations';

function validateTitle(title: string): ValidationErrorCode | undefined {
  return validateLine(title, PORTFOLIO_LIMITS.title);
}

function DetailsEditor({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const form = useAutosaveForm({
    savedValues: { title: portfolio.title, bio: portfolio.bio ?? '' },
    parseValues: ({ title, bio }, baseValues) => ({
      title: validateTitle(title) ? baseValues.title : normalizeLine(title),
      bio: bio.trim(),
    }),
    enqueueEdit: (edit) => enqueueMutation(updatePortfolioDetails, edit),
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('portfolio.details.screenTitle')}
        subtitle={t('projects.autosaveHint')}
      />
      <FormScrollView>
        <LimitedTextField
          control={form.control}
          name="title"
          rules={createFieldRules(validateTitle, {
            required: t('portfolio.details.titleRequired'),
            too_big: t('projects.fields.titleTooLong'),
          })}
          label={t('portfolio.details.title')}
          maxLength={PORTFOLIO_LIMITS.title.max}
          {...getNextFieldProps(form, 'bio')}
        />
        <LimitedTextField
          control={form.control}
          name="bio"
          label={t('portfolio.details.bio')}
          placeholder={t('portfolio.details.bioPlaceholder')}
          hint={t('portfolio.details.bioHint')}
          maxLength={PORTFOLIO_LIMITS.bio.max}
          multiline
        />
      </FormScrollView>
      <BottomBar>
        <Button label={t('common.done')} onPress={form.handleSubmit(navigation.goBack)} />
      </BottomBar>
    </Screen>
  );
}

export function PortfolioDetailsScreen(): ReactElement {
  return (
    <PortfolioLoader>{(portfolio) => <DetailsEditor portfolio={portfolio} />}</PortfolioLoader>
  );
}
