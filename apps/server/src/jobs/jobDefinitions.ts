import type { JobDefinition } from './defineJob';

export const JOB_DEFINITIONS: JobDefinition[] = [];
