import { resultRoutes } from '@netrota/core/api/results';
import { STUDENT_READERS } from '../support/callers';
import { defineExample } from '../support/example';

export const createScopeInput = () => ({ query: { examType: 'LGS', lastExamCount: '10' } });

export const resultExamples = [
  defineExample(resultRoutes.listResults, STUDENT_READERS),
  defineExample(resultRoutes.getResult, STUDENT_READERS),
  defineExample(resultRoutes.getProgress, STUDENT_READERS, createScopeInput),
  defineExample(resultRoutes.listTopicHistory, STUDENT_READERS),
];
