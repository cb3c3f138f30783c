import { accountExamples } from './account';
import { analyticsExamples } from './analytics';
import { answerKeyExamples } from './answerKeys';
import { authExamples } from './auth';
import { classExamples } from './classes';
import { coachExamples } from './coach';
import { examExamples } from './exams';
import { homeExamples } from './home';
import { importExamples } from './imports';
import { institutionExamples } from './institution';
import { notificationExamples } from './notifications';
import { peopleExamples } from './people';
import { programExamples } from './program';
import { quizExamples } from './quizzes';
import { reportCardExamples } from './reportCards';
import { reportExamples } from './reports';
import { resultExamples } from './results';
import { scheduleExamples } from './schedule';
import { schoolExamples } from './school';

/** One valid request for each route. The access matrix, the input tests and the route benchmark use them. */
export const EXAMPLES = [
  ...accountExamples,
  ...analyticsExamples,
  ...answerKeyExamples,
  ...authExamples,
  ...classExamples,
  ...coachExamples,
  ...examExamples,
  ...homeExamples,
  ...importExamples,
  ...institutionExamples,
  ...notificationExamples,
  ...peopleExamples,
  ...programExamples,
  ...quizExamples,
  ...reportCardExamples,
  ...reportExamples,
  ...resultExamples,
  ...scheduleExamples,
  ...schoolExamples,
];
