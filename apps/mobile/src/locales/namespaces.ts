import { auth } from './auth';
import { common } from './common';
import { exams } from './exams';
import { home } from './home';
import { results } from './results';

export const NAMESPACES = { auth, common, exams, home, results };
