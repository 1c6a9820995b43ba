import type { ReactElement } from 'react';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { ContentModule } from '@/services/generated/api';
import { SortableList, type ScrollViewRef } from '../components/SortableList';
import { AddMaterialBar } from '../materials/AddMaterialBar';
import { MaterialRow } from '../materials/MaterialRow';
import { reorderMaterials } from '../queries/materials.mutations';

interface ModuleMaterialsProps {
  module: ContentModule;
  scrollViewRef: ScrollViewRef;
}

export function ModuleMaterials({
  module: { id: moduleId, courseId, title, materials },
  scrollViewRef,
}: ModuleMaterialsProps): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  return (
    <>
      {materials.length > 0 && (
        <SortableList
          items={materials}
          scrollViewRef={scrollViewRef}
          onReorder={(ids) => enqueueMutation(reorderMaterials, { courseId, moduleId, title, ids })}
          renderItem={(material, dragHandle) => (
            <MaterialRow courseId={courseId} material={material} dragHandle={dragHandle} />
          )}
        />
      )}
      <AddMaterialBar courseId={courseId} moduleId={moduleId} />
    </>
  );
}
