import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCourseContent } from '@/queries/courses/course-content';
import { useMaterialWithBody } from '@/queries/courses/use-material-with-body';
import type { MaterialType } from '@/services/generated/api';
import { EditorFallback } from './components/EditorFallback';
import { getMaterialDraftId } from './draft-ids';
import { LessonForm } from './lessons/LessonForm';
import { MaterialForm } from './materials/MaterialForm';

/** Without `materialId`, adds a link, a YouTube video or a text. */
type MaterialEditorScreenProps = StaticScreenProps<{
  courseId: string;
  moduleId: string;
  type: MaterialType;
  materialId?: string;
}>;

export function MaterialEditorScreen({ route }: MaterialEditorScreenProps): ReactElement {
  const { courseId, moduleId, type, materialId } = route.params;
  const query = useCourseContent(courseId);
  const module = query.data?.modules.find(({ id }) => id === moduleId);
  const material = module?.materials.find(({ id }) => id === materialId);
  const materialQuery = useMaterialWithBody(courseId, material);
  const draftId = getMaterialDraftId(moduleId, type, materialId);

  if (!query.data || !module || (materialId && !material)) {
    return <EditorFallback query={query} draftId={draftId} />;
  }
  if (material && !materialQuery.data)
    return <EditorFallback query={materialQuery} draftId={draftId} />;

  const Form = type === 'text' ? LessonForm : MaterialForm;
  return (
    <Form course={query.data.course} module={module} type={type} material={materialQuery.data} />
  );
}
