import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { findMaterial } from '@/domain/material-position';
import { useCourseContent } from '@/queries/courses/course-content';
import { useMaterialWithBody } from '@/queries/courses/use-material-with-body';
import { MaterialFallback } from './components/MaterialFallback';
import { MaterialViewer } from './MaterialViewer';

type MaterialScreenProps = StaticScreenProps<{
  courseId: string;
  materialId: string;
  /** A note's or a search result's position, which opens instead of the saved one. */
  position?: number;
  /** Opens a PDF's find with this text. */
  query?: string;
}>;

export function MaterialScreen({ route }: MaterialScreenProps): ReactElement {
  const { courseId, materialId, position, query } = route.params;
  const contentQuery = useCourseContent(courseId);
  const content = contentQuery.data;
  const material = content && findMaterial(content, materialId);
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
      requestedPosition={position}
      startQuery={query}
    />
  );
}
