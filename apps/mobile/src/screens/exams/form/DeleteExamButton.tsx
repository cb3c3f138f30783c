import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import { DeleteButton } from '../../../components/DeleteButton';
import { useDeleteExam } from '../../../hooks/queries/useExams';

export function DeleteExamButton({ exam, onDeleted }: { exam: Exam; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation('exams');
  const deleteExam = useDeleteExam();
  return (
    <DeleteButton
      label={t('form.delete')}
      message={t('form.deleteMessage', { title: exam.title, count: exam.resultCount })}
      isBusy={deleteExam.isPending}
      onConfirm={() => deleteExam.mutate({ params: { examId: exam.id } }, { onSuccess: onDeleted })}
    />
  );
}
