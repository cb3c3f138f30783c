import { useCreateQuiz, useUpdateQuiz } from '../../../hooks/queries/useQuizzes';
import { useClientId } from '../../../hooks/useClientId';
import type { QuizFormValues } from './quizForm';

interface QuizSaveOptions {
  /** Absent for a new quiz. */
  quizId: string | undefined;
  onSaved: (savedQuizId: string) => void;
  onError: (error: Error) => void;
}

export function useQuizSave({ quizId, onSaved, onError }: QuizSaveOptions): {
  saveQuiz: (values: QuizFormValues) => void;
  isSaving: boolean;
} {
  const newQuizId = useClientId();
  const createQuiz = useCreateQuiz();
  const updateQuiz = useUpdateQuiz();

  function saveQuiz({ questions, ...fields }: QuizFormValues): void {
    const body = { ...fields, questionIds: questions.map((question) => question.id) };
    const callbacks = { onSuccess: () => onSaved(quizId ?? newQuizId), onError };
    if (quizId) updateQuiz.mutate({ params: { quizId }, body }, callbacks);
    else createQuiz.mutate({ body: { ...body, id: newQuizId } }, callbacks);
  }

  return { saveQuiz, isSaving: createQuiz.isPending || updateQuiz.isPending };
}
