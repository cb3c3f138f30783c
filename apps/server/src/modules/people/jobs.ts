import type { JobDefinition } from '../../jobs/defineJob';

export const peopleJobs: JobDefinition[] = [];
