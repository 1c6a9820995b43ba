import { union } from 'es-toolkit/array/union';
import { t } from 'i18next';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import type {
  MarkMaterialOpenedRequest,
  MarkNotificationsReadRequest,
  Notification,
  NotificationPage,
} from '@/services/generated/api';
import { MAX_READ_ID_COUNT } from '@server/features/notifications/notifications.rules';
import { createPageUpdate } from '../core/page-updates';
import { NOTIFICATIONS_KEY } from './notifications';

type ReadEdit = MarkNotificationsReadRequest & { readAt: string };

function countUnread(pages: NotificationPage[]): number {
  return pages.flatMap(({ items }) => items).filter(({ readAt }) => !readAt).length;
}

function applyReadEdit(
  notification: Notification,
  { ids, maxCreatedAt = '', readAt }: ReadEdit,
): Notification {
  const isIncluded = ids.includes(notification.id) || notification.createdAt <= maxCreatedAt;
  return isIncluded && !notification.readAt ? { ...notification, readAt } : notification;
}

function createReadUpdate(edit: ReadEdit): CacheUpdate {
  return createCacheUpdate(NOTIFICATIONS_KEY, (data) => {
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.map((notification) => applyReadEdit(notification, edit)),
    }));
    // `unreadCount` includes the older pages that are not loaded, which `maxCreatedAt` covers.
    const savedCount = data.pages[0]?.unreadCount ?? 0;
    const unloadedCount = edit.maxCreatedAt ? 0 : Math.max(0, savedCount - countUnread(data.pages));
    const unreadCount = countUnread(pages) + unloadedCount;
    return { ...data, pages: pages.map((page) => ({ ...page, unreadCount })) };
  });
}

export const markNotificationsRead: MutationDefinition<ReadEdit> = {
  type: 'markNotificationsRead',
  operation: 'update',
  isBackground: true,
  getTargets: () => ({ recordId: 'notifications' }),
  sendRequest: (api, { ids, maxCreatedAt }) =>
    api.POST('/notifications/read', { body: { ids, maxCreatedAt } }),
  getCacheUpdates: (edit) => [{ ...createReadUpdate(edit), isExact: true }],
  describeEdit: () => ({ title: t('notifications.title') }),
  mergePayloads(earlier, later) {
    const ids = union(earlier.ids, later.ids);
    return ids.length > MAX_READ_ID_COUNT ? null : { ...earlier, ...later, ids };
  },
};

function applyOpening(
  notification: Notification,
  { materialId, version }: MarkMaterialOpenedRequest,
): Notification {
  const materialChanges = notification.materialChanges.map((change) =>
    change.materialId === materialId && change.version === version
      ? { ...change, isOpened: true }
      : change,
  );
  return { ...notification, materialChanges };
}

export const markMaterialOpened: MutationDefinition<MarkMaterialOpenedRequest> = {
  type: 'markMaterialOpened',
  operation: 'update',
  isBackground: true,
  getTargets: ({ materialId }) => ({ recordId: `notifications/${materialId}` }),
  sendRequest: (api, body) => api.POST('/notifications/opened-materials', { body }),
  getCacheUpdates(opening) {
    const update = createPageUpdate(NOTIFICATIONS_KEY, (page) => ({
      ...page,
      items: page.items.map((notification) => applyOpening(notification, opening)),
    }));
    return [{ ...update, isExact: true }];
  },
  describeEdit: () => ({ title: t('notifications.title') }),
  mergePayloads: (_earlier, later) => later,
};

export const notificationMutations: MutationDefinition<unknown>[] = [
  markMaterialOpened,
  markNotificationsRead,
];
