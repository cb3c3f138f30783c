import { accountJobs } from '../modules/account/jobs';
import { authJobs } from '../modules/auth/jobs';
import { notificationJobs } from '../modules/notifications/jobs';
import { peopleJobs } from '../modules/people/jobs';
import { quizJobs } from '../modules/quizzes/jobs';
import type { JobDefinition } from './defineJob';

export const JOB_DEFINITIONS: JobDefinition[] = [
  ...accountJobs,
  ...authJobs,
  ...notificationJobs,
  ...peopleJobs,
  ...quizJobs,
];
