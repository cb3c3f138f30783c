import { reportRoutes } from '@netrota/core/api/reports';
import { useFileShare, type FileShare } from '../api/useFileShare';

export function useResultPdf(): FileShare<typeof reportRoutes.getResultPdf> {
  return useFileShare(reportRoutes.getResultPdf);
}

export function useProgressPdf(): FileShare<typeof reportRoutes.getProgressPdf> {
  return useFileShare(reportRoutes.getProgressPdf);
}

export function useClassResultPdf(): FileShare<typeof reportRoutes.getClassResultPdf> {
  return useFileShare(reportRoutes.getClassResultPdf);
}

export function useClassProgressPdf(): FileShare<typeof reportRoutes.getClassProgressPdf> {
  return useFileShare(reportRoutes.getClassProgressPdf);
}

export function useInviteSlips(): FileShare<typeof reportRoutes.issueInviteSlips> {
  return useFileShare(reportRoutes.issueInviteSlips);
}
