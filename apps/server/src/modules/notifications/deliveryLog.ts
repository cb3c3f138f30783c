import { and, desc, eq, ne } from 'drizzle-orm';
import type { UnsentDelivery } from '@netrota/core/api/notifications';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import type { UnsentStatus } from '@netrota/core/domain/notifications';
import { fetchPage } from '../../db/pagination';
import type { UserTransaction } from '../../db/runUserTransaction';
import { notificationDeliveries, notifications } from '../../db/schema/notifications';
import { users } from '../../db/schema/people';
import { selectIsoInstant } from '../../db/selectIsoInstant';

export function listUnsentDeliveries(
  { db, user }: UserTransaction,
  { status, ...pageQuery }: PageQuery & { status?: UnsentStatus },
): Promise<Page<UnsentDelivery>> {
  const { notificationId, channel, failureReason, attemptCount, attemptedAt } = notificationDeliveries;
  const query = db
    .select({
      notificationId,
      channel,
      failureReason,
      attemptCount,
      attemptedAt: selectIsoInstant(attemptedAt),
      title: notifications.title,
      recipientName: users.fullName,
      recipientRole: users.role,
    })
    .from(notificationDeliveries)
    .innerJoin(notifications, eq(notifications.id, notificationId))
    .innerJoin(users, eq(users.id, notifications.recipientId))
    .where(
      and(
        eq(notificationDeliveries.institutionId, user.institutionId),
        status ? eq(notificationDeliveries.status, status) : ne(notificationDeliveries.status, 'sent'),
      ),
    )
    .orderBy(desc(attemptedAt), notificationId, channel);
  return fetchPage(query, pageQuery);
}
