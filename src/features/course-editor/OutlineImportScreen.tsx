import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCourseContent } from '@/queries/courses/course-content';
import { EditorFallback } from './components/EditorFallback';
import { getOutlineDraftId } from './draft-ids';
import { OutlineForm } from './modules/OutlineForm';

export function OutlineImportScreen({
  route,
}: StaticScreenProps<{ courseId: string }>): ReactElement {
  const { courseId } = route.params;
  const query = useCourseContent(courseId);
  if (!query.data) return <EditorFallback query={query} draftId={getOutlineDraftId(courseId)} />;
  return <OutlineForm course={query.data.course} />;
}
