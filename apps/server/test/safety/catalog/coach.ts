import { coachRoutes } from '@netrota/core/api/coach';
import { STUDENTS } from '../support/callers';
import { defineExample, defineSocketExample } from '../support/example';

export const coachExamples = [
  defineExample(coachRoutes.getStatus, STUDENTS),
  defineExample(coachRoutes.listMessages, STUDENTS),
  defineSocketExample(coachRoutes.openSocket, STUDENTS),
];
