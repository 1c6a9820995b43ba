import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { SectionTabs } from '@/components/layout/SectionTabs';
import { TabHeader } from '@/components/layout/TabHeader';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { IconButton } from '@/components/ui/IconButton';
import { ApplicationList } from '@/features/applications/ApplicationList';
import { TodaySection } from '@/features/console/TodaySection';
import { CourseList } from '@/features/course-editor/courses/CourseList';
import { SharedPortfolioList } from '@/features/shared-portfolios/SharedPortfolioList';
import { OpenStaffButton } from '@/features/staff/OpenStaffButton';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { joinDetails } from '@/lib/join-details';
import { useApplicationCount } from '@/queries/enrollments/enrollments';

const SECTIONS = ['today', 'courses', 'applications', 'portfolios'] as const;

type ConsoleScreenProps = StaticScreenProps<{ section?: (typeof SECTIONS)[number] } | undefined>;

export function ConsoleScreen({ route }: ConsoleScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applicationCount = useApplicationCount();
  const isNarrowWindow = useIsNarrowWindow();
  const hasCountLabel = !isNarrowWindow && applicationCount > 0;
  const section = route.params?.section ?? 'today';
  const openSection = (value: (typeof SECTIONS)[number]): void =>
    navigation.dispatch(CommonActions.setParams({ section: value }));
  const options = SECTIONS.map((value) => ({
    value,
    label: joinDetails([
      t(`staff.console.sections.${value}`),
      value === 'applications' && hasCountLabel && String(applicationCount),
    ]),
  }));

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Console')}
        isCompact={isNarrowWindow}
        action={
          <View className="flex-row items-center gap-2">
            <OpenStaffButton />
            <NotificationBell />
            <IconButton
              variant="primary"
              icon={Plus}
              label={t('staff.console.newCourse')}
              onPress={() => navigation.navigate('NewCourse')}
            />
          </View>
        }
      />
      <SectionTabs
        label={t('common.tabs.Console')}
        options={options}
        value={section}
        onChange={openSection}
      />
      {section === 'today' && <TodaySection onOpenSection={openSection} />}
      {section === 'courses' && <CourseList />}
      {section === 'applications' && <ApplicationList />}
      {section === 'portfolios' && <SharedPortfolioList />}
    </Screen>
  );
}
