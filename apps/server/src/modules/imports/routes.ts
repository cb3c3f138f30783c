import type { FastifyInstance } from 'fastify';
import { resultImportRoutes } from '@netrota/core/api/imports';
import { registerDownloadRoute } from '../../http/registerDownloadRoute';
import { registerUploadRoute } from '../../http/registerUploadRoute';
import { readGrid } from './grid/readGrid';
import { writeWorkbook } from './grid/writeWorkbook';
import { importResultGrid } from './results/importResultGrid';
import { RESULT_HEADER_LABELS } from './results/resultLabels';
import { getResultExport, getResultTemplate } from './results/resultWorkbooks';

function registerResultFileRoutes(app: FastifyInstance): void {
  registerUploadRoute(
    app,
    resultImportRoutes.importResults,
    async (runTransaction, { params, query, body, file }) => {
      const grid = await readGrid(app.dependencies, {
        bytes: file.bytes,
        sheetName: body.sheetName,
        headerLabels: RESULT_HEADER_LABELS,
      });
      return runTransaction((transaction) =>
        importResultGrid(transaction, params.examId, grid, { ...body, ...query }),
      );
    },
  );

  registerDownloadRoute(app, resultImportRoutes.getTemplate, async (runTransaction, { params }) =>
    writeWorkbook(await runTransaction((transaction) => getResultTemplate(transaction, params.examId))),
  );

  registerDownloadRoute(app, resultImportRoutes.exportResults, async (runTransaction, { params }) =>
    writeWorkbook(await runTransaction((transaction) => getResultExport(transaction, params.examId))),
  );
}

export function registerImportRoutes(app: FastifyInstance): void {
  registerResultFileRoutes(app);
}
