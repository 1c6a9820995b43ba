import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';

// No route of the fake records a notification: a test inserts one with `createTestNotification`.
export const notificationRoutes = [
  defineRoute('GET /notifications', ({ notifications }, { user, query }) => {
    const items = notifications
      .listRows({ userId: user.id })
      .map(({ userId, ...notification }) => notification)
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
    const unreadCount = items.filter(({ readAt }) => !readAt).length;
    return { ...paginateItems(items, query), unreadCount };
  }),

  defineRoute('POST /notifications/read', ({ notifications }, { user, body }) => {
    const { ids, maxCreatedAt = '' } = body;
    for (const { id, createdAt } of notifications.listRows({ userId: user.id, readAt: null })) {
      if (!ids.includes(id) && createdAt > maxCreatedAt) continue;
      notifications.updateRow(id, { readAt: new Date().toISOString() });
    }
  }),

  defineRoute('POST /notifications/opened-materials', ({ notifications }, { user, body }) => {
    for (const notification of notifications.listRows({ userId: user.id })) {
      const materialChanges = notification.materialChanges.map((change) =>
        change.materialId === body.materialId ? { ...change, isOpened: true } : change,
      );
      notifications.updateRow(notification.id, { materialChanges });
    }
  }),
];
