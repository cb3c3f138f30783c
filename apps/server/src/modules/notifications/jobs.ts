import type { JobDefinition } from '../../jobs/defineJob';

export const notificationJobs: JobDefinition[] = [];
