import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CourseEditorScreen } from '@/features/course-editor/CourseEditorScreen';
import type { CourseEditorParams } from '@/features/course-editor/editor-sections';
import { Roster } from '@/features/roster/Roster';
import { RosterExportButton } from '@/features/roster/RosterExportButton';

export function CourseEditorRoute({ route }: StaticScreenProps<CourseEditorParams>): ReactElement {
  return <CourseEditorScreen route={route} Roster={Roster} RosterAction={RosterExportButton} />;
}
