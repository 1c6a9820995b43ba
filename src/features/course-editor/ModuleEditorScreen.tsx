import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCourseContent } from '@/queries/courses/course-content';
import { EditorFallback } from './components/EditorFallback';
import { getModuleDraftId } from './draft-ids';
import { ModuleForm } from './modules/ModuleForm';

/** Without `moduleId`, adds a module. */
type ModuleEditorScreenProps = StaticScreenProps<{ courseId: string; moduleId?: string }>;

export function ModuleEditorScreen({ route }: ModuleEditorScreenProps): ReactElement {
  const { courseId, moduleId } = route.params;
  const query = useCourseContent(courseId);
  const module = query.data?.modules.find(({ id }) => id === moduleId);
  if (!query.data || (moduleId && !module)) {
    return <EditorFallback query={query} draftId={getModuleDraftId(courseId, moduleId)} />;
  }
  return <ModuleForm course={query.data.course} module={module} />;
}
