import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExamParticipant } from '@netrota/core/api/exams';
import { DeleteButton } from '../../../components/DeleteButton';
import { useDeleteResult } from '../../../hooks/queries/useExams';
import { showToast } from '../../../utils/toast';

interface DeleteResultButtonProps {
  examId: string;
  student: ExamParticipant;
  onDeleted: () => void;
}

export function DeleteResultButton({
  examId,
  student: { studentId, fullName },
  onDeleted,
}: DeleteResultButtonProps): ReactNode {
  const { t } = useTranslation('exams');
  const deleteResult = useDeleteResult();
  const onSuccess = (): void => {
    showToast(t('entry.deleted'));
    onDeleted();
  };
  return (
    <DeleteButton
      label={t('entry.delete')}
      message={t('entry.deleteMessage', { name: fullName })}
      isBusy={deleteResult.isPending}
      onConfirm={() => deleteResult.mutate({ params: { examId, studentId } }, { onSuccess })}
    />
  );
}
