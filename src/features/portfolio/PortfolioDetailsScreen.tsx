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
import { ContactFields } from './components/ContactFields';
import { PortfolioLoader } from './components/PortfolioLoader';
import { getDetailsValues, parseDetailsValues, validateTitle } from './details-values';
import { updatePortfolioDetails } from './queries/portfolio.mutations';

function DetailsEditor({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const form = useAutosaveForm({
    savedValues: getDetailsValues(portfolio),
    parseValues: parseDetailsValues,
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
        <ContactFields form={form} />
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
