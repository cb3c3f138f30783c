import { reportCardImportRoutes } from '@netrota/core/api/importReportCards';
import { rosterImportRoutes } from '@netrota/core/api/importRoster';
import { resultImportRoutes } from '@netrota/core/api/imports';
import { readSample } from '../../support/spreadsheets';
import { ADMINS, INSTITUTION_STAFF } from '../support/callers';
import { defineExample } from '../support/example';
import { createExamParams } from './exams';

export const importExamples = [
  defineExample(resultImportRoutes.getTemplate, ['admin']),
  defineExample(resultImportRoutes.exportResults, INSTITUTION_STAFF),
  defineExample(resultImportRoutes.importResults, ['admin'], async (context) => ({
    params: await createExamParams(context),
    file: readSample('lgs-template.csv'),
  })),
  defineExample(rosterImportRoutes.getTemplate, ADMINS),
  defineExample(rosterImportRoutes.importRoster, ADMINS, () => ({
    file: 'Öğrenci No;Ad Soyad;Sınıf\n9001;Ece Korkmaz;8-C',
  })),
  defineExample(reportCardImportRoutes.getTemplate, ADMINS),
  defineExample(reportCardImportRoutes.importReportCards, ['admin'], () => ({
    file: readSample('report-cards.csv'),
  })),
];
