import { z } from 'zod';
import { defineJob, type JobDefinition } from '../../jobs/defineJob';
import { deliverNotification } from './delivery';

export const deliverNotificationJob = defineJob({
  name: 'deliver_notification',
  payloadSchema: z.object({ notificationId: z.string() }),
  maxAttempts: 8,
  run: deliverNotification,
});

export const notificationJobs: JobDefinition[] = [deliverNotificationJob];
