import { z } from 'zod';
import { MAX_DELIVERY_ATTEMPTS } from '@netrota/core/domain/notifications';
import { defineJob, type JobDefinition } from '../../jobs/defineJob';
import { deliverNotification } from './delivery';

export const deliverNotificationJob = defineJob({
  name: 'deliver_notification',
  payloadSchema: z.object({ notificationId: z.string() }),
  maxAttempts: MAX_DELIVERY_ATTEMPTS,
  // Runs after other jobs, so that thousands of deliveries never delay a password reset mail.
  priority: 10,
  run: deliverNotification,
});

export const notificationJobs: JobDefinition[] = [deliverNotificationJob];
