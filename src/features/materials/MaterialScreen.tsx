import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useCourseContent } from '@/queries/course-content';
import type { MaterialType } from '@/services/generated/api';
import { MaterialFallback } from './components/MaterialFallback';
import { LinkMaterial } from './link/LinkMaterial';
import { findNextMaterial, type MaterialViewProps } from './material-view';
import { PdfMaterial } from './pdf/PdfMaterial';
import { TextMaterial } from './text/TextMaterial';
import { VideoMaterial } from './video/VideoMaterial';

const MATERIAL_VIEWS: Record<MaterialType, ComponentType<MaterialViewProps>> = {
  pdf: PdfMaterial,
  video: VideoMaterial,
  link: LinkMaterial,
  text: TextMaterial,
};

type MaterialScreenProps = StaticScreenProps<{
  courseId: string;
  materialId: string;
  /** Where the material opens. */
  position?: number;
}>;

export function MaterialScreen({ route }: MaterialScreenProps): ReactElement {
  const { courseId, materialId, position } = route.params;
  const navigation = useNavigation();
  const query = useCourseContent(courseId);
  const modules = query.data?.modules ?? [];
  const material = modules
    .flatMap(({ materials }) => materials)
    .find(({ id }) => id === materialId);
  const module = modules.find(({ id }) => id === material?.moduleId);
  if (!module || !material) return <MaterialFallback query={query} />;

  const MaterialView = MATERIAL_VIEWS[material.type];
  const nextMaterial = findNextMaterial(module, material);
  // `popTo` replaces this screen with the module when the material was opened from elsewhere.
  const nextAction = nextMaterial
    ? StackActions.replace('Material', { courseId, materialId: nextMaterial.id })
    : StackActions.popTo('Module', { courseId, moduleId: module.id });

  return (
    <MaterialView
      key={material.id}
      module={module}
      material={material}
      startPosition={position}
      onNext={() => navigation.dispatch(nextAction)}
    />
  );
}
