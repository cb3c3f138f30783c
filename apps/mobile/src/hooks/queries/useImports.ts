import { reportCardImportRoutes, type ReportCardOutcome } from '@netrota/core/api/importReportCards';
import { rosterImportRoutes, type RosterOutcome } from '@netrota/core/api/importRoster';
import { resultImportRoutes } from '@netrota/core/api/imports';
import type { RouteResponse } from '@netrota/core/api/route';
import { useFileShare, type FileShare } from '../api/useFileShare';
import { useServices } from '../useServices';
import { useFileImport, type FileImport } from './useFileImport';

export function useResultImport(
  examId: string,
): FileImport<RouteResponse<typeof resultImportRoutes.importResults>> {
  const { api } = useServices();
  return useFileImport(({ query, body: { opticalLayout, ...body }, ...input }) =>
    api.callRoute(resultImportRoutes.importResults, {
      ...input,
      params: { examId },
      query: { ...query, opticalLayout },
      body,
    }),
  );
}

export function useRosterImport(): FileImport<RosterOutcome> {
  const { api } = useServices();
  return useFileImport((input) => api.callRoute(rosterImportRoutes.importRoster, input));
}

export function useReportCardImport(termId: string): FileImport<ReportCardOutcome> {
  const { api } = useServices();
  return useFileImport((input) =>
    api.callRoute(reportCardImportRoutes.importReportCards, { ...input, params: { termId } }),
  );
}

export function useResultTemplate(): FileShare<typeof resultImportRoutes.getTemplate> {
  return useFileShare(resultImportRoutes.getTemplate);
}

export function useRosterTemplate(): FileShare<typeof rosterImportRoutes.getTemplate> {
  return useFileShare(rosterImportRoutes.getTemplate);
}

export function useReportCardTemplate(): FileShare<typeof reportCardImportRoutes.getTemplate> {
  return useFileShare(reportCardImportRoutes.getTemplate);
}

export function useResultExport(): FileShare<typeof resultImportRoutes.exportResults> {
  return useFileShare(resultImportRoutes.exportResults);
}
