import { examRoutes } from '@netrota/core/api/exams';
import { ADMINS, INSTITUTION_STAFF, TEACHERS } from '../support/callers';
import { defineExample } from '../support/example';
import type { ExampleContext } from '../support/exampleContext';

const EXAM = { title: 'LGS Deneme', type: 'LGS', publisher: 'Ardıç', date: '2026-09-06' };
const RESULT = {
  subjects: [{ subjectId: 'lgs_math', correct: 12, wrong: 6, blank: 2 }],
  topics: [{ topicId: 'lgs_math_data_analysis', correct: 1, wrong: 1, blank: 0 }],
};

/** Creates an unpublished exam without results. */
export async function createExamParams({ createResource }: ExampleContext, fields = {}) {
  return { examId: await createResource('admin', '/exams', { ...EXAM, ...fields }) };
}

export const examExamples = [
  defineExample(examRoutes.listExams, [...ADMINS, ...TEACHERS]),
  // An exam belongs to the institution, and lists only the caller's own students.
  defineExample(examRoutes.getExam, INSTITUTION_STAFF),
  defineExample(examRoutes.listParticipants, INSTITUTION_STAFF),
  defineExample(examRoutes.createExam, ADMINS, () => ({
    body: { ...EXAM, sections: [{ subjectId: 'lgs_math', questionCount: 20 }] },
  })),
  defineExample(examRoutes.updateExam, ['admin'], async (context) => ({
    params: await createExamParams(context),
    body: { title: 'Matematik Deneme', sections: [{ subjectId: 'lgs_math', questionCount: 25 }] },
  })),
  defineExample(examRoutes.deleteExam, ['admin'], async (context) => ({
    params: await createExamParams(context),
  })),
  defineExample(examRoutes.saveResult, ['admin'], async (context) => ({
    params: await createExamParams(context),
    body: RESULT,
  })),
  defineExample(examRoutes.deleteResult, ['admin'], async (context) => {
    const params = await createExamParams(context);
    const path = `/exams/${params.examId}/results/${context.keys.studentId}`;
    await context.sendSetupRequest('admin', 'PUT', path, RESULT);
    return { params };
  }),
];
