import { answerKeyRoutes, type KeyImportOutcome } from '@netrota/core/api/answerKeys';
import { answerSheetRoutes } from '@netrota/core/api/answerSheets';
import { opticalLayoutRoutes } from '@netrota/core/api/opticalLayouts';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { useFileShare, type FileShare } from '../api/useFileShare';
import { useServices } from '../useServices';
import { useFileImport, type FileImport } from './useFileImport';

export function useAnswerKey(examId: string): ApiQuery<typeof answerKeyRoutes.getKey> {
  return useApiQuery(answerKeyRoutes.getKey, { params: { examId } });
}

/** For a `dryRun` request, which makes no query stale. */
export function usePreviewAnswerKey(): ApiMutation<typeof answerKeyRoutes.saveKey> {
  return useApiMutation(answerKeyRoutes.saveKey, { onSuccess: undefined });
}

export function useSaveAnswerKey(): ApiMutation<typeof answerKeyRoutes.saveKey> {
  return useApiMutation(answerKeyRoutes.saveKey);
}

export function useAnswerKeyImport(examId: string): FileImport<KeyImportOutcome> {
  const { api } = useServices();
  return useFileImport((input) => api.callRoute(answerKeyRoutes.importKey, { ...input, params: { examId } }));
}

export function useAnswerKeyTemplate(): FileShare<typeof answerKeyRoutes.getTemplate> {
  return useFileShare(answerKeyRoutes.getTemplate);
}

export function useStudentAnswers(
  studentId: string,
  examId: string,
): ApiQuery<typeof answerSheetRoutes.getAnswers> {
  return useApiQuery(answerSheetRoutes.getAnswers, { params: { studentId, examId } });
}

export function useQuestionAnalysis(
  examId: string,
  classId?: string,
): ApiQuery<typeof answerSheetRoutes.getQuestionAnalysis> {
  return useApiQuery(answerSheetRoutes.getQuestionAnalysis, { params: { examId }, query: { classId } });
}

export function useOpticalLayouts(): ApiQuery<typeof opticalLayoutRoutes.listLayouts> {
  return useApiQuery(opticalLayoutRoutes.listLayouts);
}

export function useSaveOpticalLayout(): ApiMutation<typeof opticalLayoutRoutes.saveLayout> {
  return useApiMutation(opticalLayoutRoutes.saveLayout, INLINE_ERROR_OPTIONS);
}

export function useDeleteOpticalLayout(): ApiMutation<typeof opticalLayoutRoutes.deleteLayout> {
  return useApiMutation(opticalLayoutRoutes.deleteLayout);
}
