import type { JobDefinition } from '../../jobs/defineJob';

export const accountJobs: JobDefinition[] = [];
