import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.ts';
import { users } from '../../db/schema/users.ts';
import type { Job } from '../../jobs/job.ts';
import { renderMail } from '../../mail/render-mail.ts';
import {
  enqueueNotificationMails,
  NOTIFICATION_MAIL_JOB_NAME,
} from './enqueue-notification-mails.ts';
import { buildNotificationMail } from './notification-mail.ts';
import { selectNotifications } from './notifications.query.ts';
import { MAIL_DELAY_MS, MAILED_TYPES, UNSUBSCRIBE_PAGE_PATH } from './notifications.rules.ts';
import { buildRecipientAccessCondition } from './recipients.ts';

/** A retry can run days after the change, so this is evaluated when the mail is sent. */
const isAwaitingMail = and(
  inArray(notifications.type, MAILED_TYPES),
  isNull(notifications.readAt),
  isNull(notifications.mailedAt),
  eq(users.isActive, true),
  eq(users.isNotificationMailEnabled, true),
  buildRecipientAccessCondition(notifications.courseId),
);

/** Sends a user's unread notifications in one mail, once the oldest is `MAIL_DELAY_MS` old. */
export const sendNotificationMailJob: Job<{ userId: string }> = {
  name: NOTIFICATION_MAIL_JOB_NAME,
  async runJob({ database, mailer, config, clock }, { userId }) {
    const user = await database.query.users.findFirst({ where: eq(users.id, userId) });
    const items = await selectNotifications(database, userId, { condition: isAwaitingMail });
    const oldestItem = items.at(-1);
    if (!user || !oldestItem) return;

    const remainingMs = oldestItem.createdAt.getTime() + MAIL_DELAY_MS - clock.now().getTime();
    if (remainingMs > 0) return enqueueNotificationMails(database, [userId], remainingMs);

    const unsubscribeUrl = `${config.PUBLIC_URL}${UNSUBSCRIBE_PAGE_PATH}?token=${user.unsubscribeToken}`;
    const content = buildNotificationMail(items, unsubscribeUrl);
    if (!content) return;
    await mailer.sendMail(renderMail(config, user, content));

    const ids = items.map(({ id }) => id);
    const openedIds = sql`array(select jsonb_object_keys(${notifications.newValues})::uuid)`;
    await database
      .update(notifications)
      .set({ mailedAt: clock.now(), openedIds })
      .where(inArray(notifications.id, ids));
  },
};
