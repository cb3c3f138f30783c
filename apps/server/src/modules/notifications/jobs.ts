import { z } from 'zod';
import { MAX_DELIVERY_ATTEMPTS } from '@netrota/core/domain/notifications';
import { isConstraintViolation } from '../../db/databaseErrors';
import { defineJob, type JobDefinition } from '../../jobs/defineJob';
import { deliverNotification } from './delivery';

export const deliverNotificationJob = defineJob({
  name: 'deliver_notification',
  payloadSchema: z.object({ notificationId: z.string() }),
  maxAttempts: MAX_DELIVERY_ATTEMPTS,
  // Runs after other jobs, so that thousands of deliveries never delay a password reset mail.
  priority: 10,
  async run(dependencies, payload, attempt) {
    try {
      await deliverNotification(dependencies, payload, attempt);
    } catch (error) {
      // A notification that was deleted during the send has nothing left to record or retry.
      if (!isConstraintViolation(error, 'notification_deliveries_notification_fk')) throw error;
    }
  },
});

export const notificationJobs: JobDefinition[] = [deliverNotificationJob];
