import { skipToken } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { createQueryKey } from '@/offline/cache/query-key';
import { loadLessonBody } from '@/offline/lessons/lesson-bodies';
import type { Material } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';

/** Loads the `body` that a lesson lacks in its course's content. Other materials pass through. */
export function useMaterialWithBody(
  courseId: string,
  material: Material | undefined,
): SavedQuery<Material> {
  const session = useSession();
  const version =
    material?.type === 'text' && !material.body && material.bodyHash
      ? { id: material.id, bodyHash: material.bodyHash }
      : null;
  const query = useSavedQuery({
    queryKey: createQueryKey<string>('lesson-body', version),
    queryFn: version ? () => loadLessonBody(session, courseId, version) : skipToken,
    enabled: version !== null,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });

  const loadedMaterial = useMemo(
    () => (material && query.data ? { ...material, body: query.data } : undefined),
    [material, query.data],
  );
  const currentMaterial = version ? loadedMaterial : material;
  // An open viewer or editor stays mounted while an edited body loads.
  const [lastMaterial, setLastMaterial] = useState(currentMaterial);
  if (currentMaterial && currentMaterial !== lastMaterial) setLastMaterial(currentMaterial);

  const fallback = lastMaterial?.id === material?.id ? lastMaterial : undefined;
  return { ...query, data: currentMaterial ?? fallback };
}
