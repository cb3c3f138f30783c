import { account } from './account';
import { analytics } from './analytics';
import { answerKeys } from './answerKeys';
import { auth } from './auth';
import { coach } from './coach';
import { common } from './common';
import { exams } from './exams';
import { home } from './home';
import { imports } from './imports';
import { institution } from './institution';
import { notifications } from './notifications';
import { people } from './people';
import { program } from './program';
import { quizzes } from './quizzes';
import { reportCards } from './reportCards';
import { reports } from './reports';
import { results } from './results';
import { schedule } from './schedule';
import { school } from './school';

export const NAMESPACES = {
  account,
  analytics,
  answerKeys,
  auth,
  coach,
  common,
  exams,
  home,
  imports,
  institution,
  notifications,
  people,
  program,
  quizzes,
  reportCards,
  reports,
  results,
  schedule,
  school,
};
