import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { SectionTabs } from '@/components/layout/SectionTabs';
import { TabHeader } from '@/components/layout/TabHeader';
import { TabHeaderButton } from '@/components/layout/TabHeaderButton';
import { ApplicationList } from '@/features/applications/ApplicationList';
import { CourseList } from '@/features/course-editor/courses/CourseList';
import { SharedPortfolioList } from '@/features/shared-portfolios/SharedPortfolioList';
import { OpenStaffButton } from '@/features/staff/OpenStaffButton';
import { joinDetails } from '@/lib/join-details';
import { useApplicationCount } from '@/queries/enrollments/enrollments';

const SECTIONS = ['courses', 'applications', 'portfolios'] as const;

export function ConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applicationCount = useApplicationCount();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('courses');
  const options = SECTIONS.map((value) => ({
    value,
    label: joinDetails([
      t(`staff.console.sections.${value}`),
      value === 'applications' && applicationCount > 0 && String(applicationCount),
    ]),
  }));

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Console')}
        action={
          <View className="flex-row items-center gap-2">
            <OpenStaffButton />
            {section === 'courses' && (
              <TabHeaderButton
                icon={Plus}
                label={t('staff.console.newCourse')}
                onPress={() => navigation.navigate('NewCourse')}
              />
            )}
          </View>
        }
      />
      <SectionTabs
        label={t('common.tabs.Console')}
        options={options}
        value={section}
        onChange={setSection}
      />
      {section === 'courses' && <CourseList />}
      {section === 'applications' && <ApplicationList />}
      {section === 'portfolios' && <SharedPortfolioList />}
    </Screen>
  );
}
