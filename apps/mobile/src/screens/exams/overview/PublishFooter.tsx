import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useUpdateExamVisibility } from '../../../hooks/queries/useExams';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { showToast } from '../../../utils/toast';

export function PublishFooter({ exam }: { exam: Exam }): ReactNode {
  const { t } = useTranslation('exams');
  const updateExam = useUpdateExamVisibility();
  const sheet = useDisclosure();
  const action = exam.published ? 'unpublish' : 'publish';
  if (!exam.published && exam.resultCount === 0) return null;

  function togglePublished(): void {
    updateExam.mutate(
      { params: { examId: exam.id }, body: { published: !exam.published } },
      { onSuccess: () => showToast(t(`${action}.done`)) },
    );
  }

  return (
    <ScreenFooter note={exam.published ? undefined : t('draftNote')}>
      <Button
        label={t(`${action}.action`)}
        variant={exam.published ? 'secondary' : 'primary'}
        isBusy={updateExam.isPending}
        onPress={sheet.onOpen}
      />
      <ConfirmSheet
        {...sheet}
        title={t(`${action}.title`)}
        message={t(`${action}.message`, { count: exam.resultCount })}
        confirmLabel={t(`${action}.action`)}
        onConfirm={togglePublished}
      />
    </ScreenFooter>
  );
}
