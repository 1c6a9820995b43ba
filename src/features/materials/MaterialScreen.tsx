import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { findPosition } from '@/domain/material-position';
import { useCourseContent } from '@/queries/courses/course-content';
import { useMaterialWithBody } from '@/queries/courses/use-material-with-body';
import { MaterialFallback } from './components/MaterialFallback';
import { MaterialViewer } from './MaterialViewer';

type MaterialScreenProps = StaticScreenProps<{
  courseId: string;
  materialId: string;
  /** Where the material opens, instead of where the student left it. */
  position?: number;
  /** Opens a PDF's find with this text. */
  query?: string;
}>;

export function MaterialScreen({ route }: MaterialScreenProps): ReactElement {
  const { courseId, materialId, position, query } = route.params;
  const contentQuery = useCourseContent(courseId);
  const content = contentQuery.data;
  const material = content?.modules
    .flatMap(({ materials }) => materials)
    .find(({ id }) => id === materialId);
  const module = content?.modules.find(({ id }) => id === material?.moduleId);
  const materialQuery = useMaterialWithBody(courseId, material);

  if (!content || !module || !material) {
    return <MaterialFallback query={contentQuery} materialId={materialId} />;
  }
  if (!materialQuery.data)
    return <MaterialFallback query={materialQuery} materialId={materialId} />;

  return (
    <MaterialViewer
      key={material.id}
      module={module}
      material={materialQuery.data}
      savedPosition={findPosition(content, materialId)}
      requestedPosition={position}
      startQuery={query}
    />
  );
}
