import type { JobDefinition } from '../../jobs/defineJob';

export const quizJobs: JobDefinition[] = [];
