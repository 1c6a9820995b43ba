import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/device/key-value-storage';
import {
  openPersistedCollection,
  removeMatchingRecords,
  type RecordsById,
} from '@/stores/persisted-collection';
import type { DownloadSource } from './download';
import type { DownloadTarget } from './download-target';

interface Subscription {
  /** The id of a course, module or material. */
  id: string;
  courseId: string;
  /** False excludes a module or material from the subscription that contains it. */
  isEnabled: boolean;
}

/** Which courses and modules download their new and replaced materials automatically. */
export interface DownloadSubscriptions {
  store: StoreApi<RecordsById<Subscription>>;
  isSubscribed(source: DownloadSource): boolean;
  includeTarget(target: DownloadTarget): Promise<void>;
  excludeTarget(target: DownloadTarget): Promise<void>;
  removeCourses(isMatch: (courseId: string) => boolean): Promise<void>;
}

/** True when the user requested `target` as a whole, or the course that contains it. */
export function selectIsRequested(
  subscriptions: RecordsById<Subscription>,
  { id, courseId }: DownloadTarget,
): boolean {
  return (subscriptions[id] ?? subscriptions[courseId])?.isEnabled ?? false;
}

export async function openDownloadSubscriptions(
  keyValueStorage: KeyValueStorage,
  scope: string,
): Promise<DownloadSubscriptions> {
  const subscriptions = await openPersistedCollection<Subscription>(keyValueStorage, scope);
  const { getRecord, putRecord } = subscriptions;

  function clearTarget(target: DownloadTarget): Promise<void> {
    const ids = new Set([target.id, ...target.sources.map(({ id }) => id)]);
    return removeMatchingRecords(
      subscriptions,
      ({ id, courseId }) => ids.has(id) || courseId === target.id,
    );
  }

  return {
    store: subscriptions.store,
    isSubscribed: ({ id, moduleId, courseId }) =>
      (getRecord(id) ?? getRecord(moduleId) ?? getRecord(courseId))?.isEnabled ?? false,
    async includeTarget(target) {
      const { kind, id, courseId } = target;
      await clearTarget(target);
      if (kind !== 'material') await putRecord({ id, courseId, isEnabled: true });
    },
    async excludeTarget(target) {
      const { kind, id, courseId } = target;
      await clearTarget(target);
      if (kind !== 'course') await putRecord({ id, courseId, isEnabled: false });
    },
    removeCourses: (isMatch) =>
      removeMatchingRecords(subscriptions, ({ courseId }) => isMatch(courseId)),
  };
}
