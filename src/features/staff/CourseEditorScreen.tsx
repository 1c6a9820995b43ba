import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCourseContent } from '@/queries/course-content';
import { Roster } from './roster/Roster';
import { RosterExportButton } from './roster/RosterExportButton';

const SECTIONS = ['details', 'modules', 'milestones', 'students'] as const;

type CourseEditorScreenProps = StaticScreenProps<{
  courseId: string;
  section?: (typeof SECTIONS)[number];
}>;

export function CourseEditorScreen({ route }: CourseEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState(route.params.section ?? 'modules');
  const course = useCourseContent(route.params.courseId).data?.course;
  const isRoster = section === 'students';

  return (
    <Screen>
      <ScreenHeader
        title={course?.title}
        actions={course && isRoster && <RosterExportButton course={course} />}
      />
      <View className="px-5 pb-3">
        <SegmentedControl
          role="tab"
          label={t('staff.editor.title')}
          options={SECTIONS.map((value) => ({ value, label: t(`staff.editor.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {course && isRoster && <Roster course={course} />}
    </Screen>
  );
}
