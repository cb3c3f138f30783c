import type { FastifyInstance } from 'fastify';
import { answerKeyRoutes } from '@netrota/core/api/answerKeys';
import { answerSheetRoutes } from '@netrota/core/api/answerSheets';
import { opticalLayoutRoutes } from '@netrota/core/api/opticalLayouts';
import { createSinglePage } from '../../db/pagination';
import { registerDownloadRoute } from '../../http/registerDownloadRoute';
import { registerRoute } from '../../http/registerRoute';
import { registerUploadRoute } from '../../http/registerUploadRoute';
import { getExam, lockExam } from '../exams/queries';
import { readGrid } from '../imports/grid/readGrid';
import { writeWorkbook } from '../imports/grid/writeWorkbook';
import { getVisibleStudent } from '../users/getVisibleStudent';
import { getKeyTemplate } from './keyFile/getKeyTemplate';
import { importKeyGrid } from './keyFile/importKeyGrid';
import { KEY_HEADER_LABELS } from './keyFile/readKeyRows';
import { deleteLayout, listLayouts, saveLayout } from './optical/storedLayouts';
import { getQuestionAnalysis } from './questionAnalysis';
import { saveKey } from './saveKey';
import { getStoredKey } from './storedKey';
import { listAnsweredSections } from './studentAnswers';

export function registerAnswerKeyRoutes(app: FastifyInstance): void {
  registerRoute(app, answerKeyRoutes.getKey, async ({ db }, { params }) => {
    const exam = await getExam(db, params.examId);
    return { sections: await getStoredKey(db, exam.id) };
  });

  registerRoute(app, answerKeyRoutes.saveKey, async (transaction, { params, query, body }) =>
    saveKey(transaction, await lockExam(transaction.db, params.examId), body.sections, query),
  );

  registerUploadRoute(
    app,
    answerKeyRoutes.importKey,
    async (runTransaction, { params, query, body, file }) => {
      const grid = await readGrid(app.dependencies, { bytes: file.bytes, headerLabels: KEY_HEADER_LABELS });
      return runTransaction((transaction) =>
        importKeyGrid(transaction, params.examId, grid, { ...body, ...query }),
      );
    },
  );

  registerDownloadRoute(app, answerKeyRoutes.getTemplate, async (runTransaction, { params }) =>
    writeWorkbook(await runTransaction((transaction) => getKeyTemplate(transaction, params.examId))),
  );

  registerRoute(app, answerSheetRoutes.getAnswers, async ({ db }, { params }) => {
    const student = await getVisibleStudent(db, params.studentId);
    return { sections: await listAnsweredSections(db, params.examId, student.id) };
  });

  registerRoute(app, answerSheetRoutes.getQuestionAnalysis, async ({ db }, { params, query }) =>
    getQuestionAnalysis(db, await getExam(db, params.examId), query.classId),
  );

  registerRoute(app, opticalLayoutRoutes.listLayouts, async (transaction) =>
    createSinglePage(await listLayouts(transaction)),
  );

  registerRoute(app, opticalLayoutRoutes.saveLayout, (transaction, { params, body }) =>
    saveLayout(transaction, { ...body, id: params.layoutId }),
  );

  registerRoute(app, opticalLayoutRoutes.deleteLayout, (transaction, { params }) =>
    deleteLayout(transaction, params.layoutId),
  );
}
