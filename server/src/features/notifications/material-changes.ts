import type { Transaction } from '../../db/database.ts';
import type { MaterialChange } from './notifications.schemas.ts';
import { recordCourseChanges, type CourseChanges } from './record-course-changes.ts';
import type { NotificationContext } from './record-notification.ts';

interface VersionedMaterial {
  id: string;
  title: string;
  fileKey: string | null;
  url: string | null;
  bodyHash?: string | null;
}

/** `version` is null while the material does not exist. */
export type MaterialVersions = CourseChanges<{ version: string | null }>;

function findVersion(candidates: VersionedMaterial[], id: string): string | null {
  const material = candidates.find((candidate) => candidate.id === id);
  return material?.fileKey ?? material?.url ?? material?.bodyHash ?? null;
}

/** Notifies the students of the differences between the two lists. A new title alone is none. */
export async function recordMaterialChanges(
  transaction: Transaction,
  context: NotificationContext,
  {
    oldMaterials = [],
    newMaterials = [],
  }: { oldMaterials?: VersionedMaterial[]; newMaterials?: VersionedMaterial[] },
): Promise<void> {
  const changes: MaterialVersions = { oldValues: {}, newValues: {} };
  for (const { id, title } of [...oldMaterials, ...newMaterials]) {
    const [oldVersion, version] = [findVersion(oldMaterials, id), findVersion(newMaterials, id)];
    if (version === oldVersion) continue;
    changes.oldValues[id] = { version: oldVersion };
    changes.newValues[id] = { version, title };
  }
  await recordCourseChanges(transaction, context, 'content_changed', changes);
}

function getChangeType(oldVersion: string | null, version: string | null): MaterialChange['type'] {
  if (!oldVersion) return 'added';
  return version ? 'replaced' : 'removed';
}

export function listMaterialChanges(
  { oldValues, newValues }: MaterialVersions,
  openedIds: string[],
): MaterialChange[] {
  return Object.entries(newValues)
    .flatMap(([materialId, { title, version }]) => {
      const oldVersion = oldValues[materialId]?.version ?? null;
      if (version === oldVersion) return [];
      const type = getChangeType(oldVersion, version);
      return { materialId, title, type, version, isOpened: openedIds.includes(materialId) };
    })
    .sort((first, second) => first.title.localeCompare(second.title));
}
