import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import { CardList } from '../../../components/Card';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { useUpdateExamVisibility } from '../../../hooks/queries/useExams';

export function RanksSwitch({ exam }: { exam: Exam }): ReactNode {
  const { t } = useTranslation('exams');
  const updateExam = useUpdateExamVisibility();
  const pendingValue = updateExam.isPending ? updateExam.variables.body?.ranksPublished : undefined;
  return (
    <CardList>
      <SwitchRow
        title={t('detail.publishRanks')}
        subtitle={t('detail.publishRanksHint')}
        value={pendingValue ?? exam.ranksPublished}
        isDisabled={updateExam.isPending}
        onChange={(ranksPublished) =>
          updateExam.mutate({ params: { examId: exam.id }, body: { ranksPublished } })
        }
      />
    </CardList>
  );
}
