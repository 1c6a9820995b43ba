import { and, arrayContains, eq, inArray, isNull, lte, not, or, sql } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  buildPage,
  parseCursor,
  timestampSortKeySchema,
  type PageQuery,
} from '../../http/pagination.ts';
import { selectNotifications } from './notifications.query.ts';
import type {
  MarkMaterialOpenedRequest,
  MarkNotificationsReadRequest,
  NotificationPage,
} from './notifications.schemas.ts';

const isUnread = isNull(notifications.readAt);

export async function listNotifications(
  { database }: Dependencies,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<NotificationPage> {
  const afterKey = parseCursor(cursor, timestampSortKeySchema);
  const condition =
    afterKey && sql`(${notifications.createdAt}, ${notifications.id}) < ${afterKey}`;
  const rows = await selectNotifications(database, userId, { condition, limit: limit + 1 });
  return {
    ...buildPage(rows, limit, ({ createdAt, id }) => [createdAt, id]),
    unreadCount: await database.$count(
      notifications,
      and(eq(notifications.userId, userId), isUnread),
    ),
  };
}

/** Ignores an id that is unknown, read already or another user's, so a repeat is harmless. */
export async function markNotificationsRead(
  { database, clock }: Dependencies,
  userId: string,
  { ids, maxCreatedAt }: MarkNotificationsReadRequest,
): Promise<void> {
  const isRequested = or(
    inArray(notifications.id, ids),
    maxCreatedAt ? lte(notifications.createdAt, new Date(maxCreatedAt)) : undefined,
  );
  await database
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(and(eq(notifications.userId, userId), isUnread, isRequested));
}

/** A request that was queued for an earlier `version` leaves a later change unopened. */
export async function markMaterialOpened(
  { database }: Dependencies,
  userId: string,
  { materialId, version }: MarkMaterialOpenedRequest,
): Promise<void> {
  await database
    .update(notifications)
    .set({ openedIds: sql`array_append(${notifications.openedIds}, ${materialId})` })
    .where(
      and(
        eq(notifications.userId, userId),
        sql`${notifications.newValues} -> ${materialId}::text ->> 'version' = ${version}`,
        not(arrayContains(notifications.openedIds, [materialId])),
      ),
    );
}
