import { randomUUID } from 'node:crypto';
import { answerKeyRoutes } from '@netrota/core/api/answerKeys';
import { answerSheetRoutes } from '@netrota/core/api/answerSheets';
import { opticalLayoutRoutes } from '@netrota/core/api/opticalLayouts';
import { FORM_7108 } from '@netrota/core/domain/opticalLayout';
import { readSample } from '../../support/spreadsheets';
import { ADMINS, INSTITUTION_STAFF, STUDENT_READERS } from '../support/callers';
import { defineExample } from '../support/example';
import { createExamParams } from './exams';

const QUESTION = { number: 1, bookletBNumber: 1, answer: 'A', topicId: null, cancellation: null };
const KEY = { sections: [{ subjectId: 'lgs_math', hasAlternativeBlock: false, questions: [QUESTION] }] };

function createLayoutInput() {
  const layoutId = randomUUID();
  return { params: { layoutId }, body: { ...FORM_7108, name: layoutId } };
}

export const answerKeyExamples = [
  defineExample(answerKeyRoutes.getKey, INSTITUTION_STAFF),
  defineExample(answerKeyRoutes.getTemplate, ['admin']),
  defineExample(answerKeyRoutes.saveKey, ['admin'], async (context) => ({
    params: await createExamParams(context, { sections: [{ subjectId: 'lgs_math', questionCount: 1 }] }),
    body: KEY,
  })),
  defineExample(answerKeyRoutes.importKey, ['admin'], async (context) => ({
    params: await createExamParams(context),
    file: readSample('lgs-answer-key.xlsx'),
  })),
  defineExample(answerSheetRoutes.getAnswers, STUDENT_READERS),
  defineExample(answerSheetRoutes.getQuestionAnalysis, INSTITUTION_STAFF),

  // A layout's key includes its institution, so a foreign admin addresses a layout of their own.
  defineExample(opticalLayoutRoutes.saveLayout, ADMINS, createLayoutInput),
  defineExample(opticalLayoutRoutes.listLayouts, ADMINS),
  defineExample(opticalLayoutRoutes.deleteLayout, ADMINS, async ({ sendSetupRequest }) => {
    const { params, body } = createLayoutInput();
    await sendSetupRequest('admin', 'PUT', `/optical-layouts/${params.layoutId}`, body);
    return { params };
  }),
];
