import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { joinDetails } from '@/lib/join-details';
import { useApplicationCount } from '@/queries/enrollments';
import { ApplicationList } from './applications/ApplicationList';
import { SharedPortfolioList } from './portfolios/SharedPortfolioList';

const SECTIONS = ['courses', 'applications', 'portfolios'] as const;

export function ConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const applicationCount = useApplicationCount();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('courses');
  const options = SECTIONS.map((value) => ({
    value,
    label: joinDetails([
      t(`staff.console.sections.${value}`),
      value === 'applications' && Boolean(applicationCount) && String(applicationCount),
    ]),
  }));

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Console')} />
      <View className="px-5 pb-3">
        <SegmentedControl
          role="tab"
          label={t('common.tabs.Console')}
          options={options}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'applications' && <ApplicationList />}
      {section === 'portfolios' && <SharedPortfolioList />}
    </Screen>
  );
}
