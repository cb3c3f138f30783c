import type { JobDefinition } from '../../jobs/defineJob';

export const authJobs: JobDefinition[] = [];
