import { inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { materials } from '../../db/schema/courses.ts';
import { getMaterialVersion } from './notifications.rules.ts';
import type { MaterialChange } from './notifications.schemas.ts';
import { recordCourseChanges, type CourseChanges } from './record-course-changes.ts';
import type { NotificationContext } from './record-notification.ts';

/** `version` is null while the material does not exist. */
export type MaterialVersions = CourseChanges<{ version: string | null }>;
type VersionsById = MaterialVersions['newValues'];

export async function readMaterialVersions(
  transaction: Transaction,
  ids: string[],
): Promise<VersionsById> {
  const rows = await transaction.query.materials.findMany({
    columns: { body: false },
    where: inArray(materials.id, ids),
  });
  return Object.fromEntries(
    rows.map((row) => [row.id, { title: row.title, version: getMaterialVersion(row) }]),
  );
}

/** `oldVersions` and `newVersions` come from `readMaterialVersions`, before and after the change. */
export async function recordMaterialChanges(
  transaction: Transaction,
  context: NotificationContext,
  {
    oldVersions = {},
    newVersions = {},
  }: { oldVersions?: VersionsById; newVersions?: VersionsById },
): Promise<void> {
  const changes: MaterialVersions = { oldValues: {}, newValues: {} };
  for (const [id, { title }] of Object.entries({ ...oldVersions, ...newVersions })) {
    const oldVersion = oldVersions[id]?.version ?? null;
    const version = newVersions[id]?.version ?? null;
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
