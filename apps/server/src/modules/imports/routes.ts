import type { FastifyInstance } from 'fastify';
import { reportCardImportRoutes } from '@netrota/core/api/importReportCards';
import { rosterImportRoutes } from '@netrota/core/api/importRoster';
import { resultImportRoutes } from '@netrota/core/api/imports';
import type { TableOptions } from '@netrota/core/api/importSchemas';
import { registerDownloadRoute } from '../../http/registerDownloadRoute';
import { registerUploadRoute, type UploadedFile } from '../../http/registerUploadRoute';
import { importOpticalLines } from '../answerKeys/optical/importOpticalLines';
import { isFixedWidthFile, readOpticalLines } from '../answerKeys/optical/opticalLines';
import { IDENTITY_LABELS } from './columns/identityLabels';
import type { Grid } from './grid/grid';
import { readGrid } from './grid/readGrid';
import { writeWorkbook } from './grid/writeWorkbook';
import { getReportCardTemplate } from './reportCards/gradeColumns';
import { importReportCardGrid } from './reportCards/importReportCardGrid';
import { importResultGrid } from './results/importResultGrid';
import { RESULT_HEADER_LABELS } from './results/resultLabels';
import { getResultExport, getResultTemplate } from './results/resultWorkbooks';
import { importRosterGrid } from './roster/importRosterGrid';
import { getRosterTemplate, ROSTER_HEADER_LABELS } from './roster/rosterColumns';

export function registerImportRoutes(app: FastifyInstance): void {
  function readUpload(
    { bytes }: UploadedFile,
    { sheetName }: TableOptions,
    headerLabels: string[],
  ): Promise<Grid> {
    return readGrid(app.dependencies, { bytes, sheetName, headerLabels });
  }

  registerUploadRoute(
    app,
    resultImportRoutes.importResults,
    async (runTransaction, { params, query, body, file }) => {
      const options = { ...body, ...query };
      if (query.opticalLayout || isFixedWidthFile(file)) {
        const lines = readOpticalLines(file.bytes);
        return runTransaction((transaction) =>
          importOpticalLines(transaction, params.examId, lines, options),
        );
      }
      const grid = await readUpload(file, body, RESULT_HEADER_LABELS);
      return runTransaction((transaction) => importResultGrid(transaction, params.examId, grid, options));
    },
  );

  registerDownloadRoute(app, resultImportRoutes.getTemplate, async (runTransaction, { params }) =>
    writeWorkbook(await runTransaction((transaction) => getResultTemplate(transaction, params.examId))),
  );

  registerDownloadRoute(app, resultImportRoutes.exportResults, async (runTransaction, { params }) =>
    writeWorkbook(await runTransaction((transaction) => getResultExport(transaction, params.examId))),
  );

  registerUploadRoute(app, rosterImportRoutes.importRoster, async (runTransaction, { query, body, file }) => {
    const grid = await readUpload(file, body, ROSTER_HEADER_LABELS);
    return runTransaction((transaction) => importRosterGrid(transaction, grid, { ...body, ...query }));
  });

  registerDownloadRoute(app, rosterImportRoutes.getTemplate, async (runTransaction) => {
    const locale = await runTransaction(({ user }) => Promise.resolve(user.locale));
    return writeWorkbook(getRosterTemplate(locale));
  });

  registerUploadRoute(
    app,
    reportCardImportRoutes.importReportCards,
    async (runTransaction, { params, query, body, file }) => {
      const grid = await readUpload(file, body, IDENTITY_LABELS);
      return runTransaction((transaction) =>
        importReportCardGrid(transaction, params.termId, grid, { ...body, ...query }),
      );
    },
  );

  registerDownloadRoute(app, reportCardImportRoutes.getTemplate, async (runTransaction) =>
    writeWorkbook(await runTransaction(getReportCardTemplate)),
  );
}
