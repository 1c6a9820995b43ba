import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { findMaterial } from '@/domain/material-position';
import { useCourseContent } from '@/queries/courses/course-content';
import { ChapterEditor } from './chapters/ChapterEditor';
import { MaterialFallback } from './components/MaterialFallback';

type ChapterEditorScreenProps = StaticScreenProps<{ courseId: string; materialId: string }>;

export function ChapterEditorScreen({ route }: ChapterEditorScreenProps): ReactElement {
  const { courseId, materialId } = route.params;
  const query = useCourseContent(courseId);
  const material = query.data && findMaterial(query.data, materialId);
  const module = query.data?.modules.find(({ id }) => id === material?.moduleId);

  if (!module || !material) return <MaterialFallback query={query} materialId={materialId} />;
  return <ChapterEditor module={module} material={material} />;
}
