import { useEffect } from 'react';
import type { Material, MaterialChange } from '@/services/generated/api';
import { getMaterialVersion } from '@server/features/notifications/notifications.rules';
import { useEnqueueMutation } from '../core/use-mutation-queue';
import { useMaterialFile } from '../downloads/downloads';
import { useNotifications } from './notifications';
import { markMaterialOpened } from './notifications.mutations';

/** The changes that produced the current versions of `materials`, until the student opens them. */
export function useUnopenedChanges(materials: Material[]): MaterialChange[] {
  const { data: notifications = [] } = useNotifications();
  const versionsById = new Map(
    materials.map((material) => [material.id, getMaterialVersion(material)]),
  );
  return notifications
    .flatMap(({ materialChanges }) => materialChanges)
    .filter(
      ({ materialId, version, isOpened }) => !isOpened && versionsById.get(materialId) === version,
    );
}

/** Removes the mark of a changed material, unless the viewer shows an outdated download. */
export function useMarkMaterialOpened(courseId: string, material: Material): void {
  const enqueueMutation = useEnqueueMutation();
  const { isOutdated } = useMaterialFile(courseId, material);
  const version = useUnopenedChanges([material])[0]?.version;
  const materialId = material.id;
  useEffect(() => {
    if (version && !isOutdated) void enqueueMutation(markMaterialOpened, { materialId, version });
  }, [enqueueMutation, materialId, version, isOutdated]);
}
