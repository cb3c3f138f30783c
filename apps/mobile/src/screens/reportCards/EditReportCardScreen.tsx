import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/headers/StackHeader';
import { Screen } from '../../components/screen/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { ReportCardForm } from './ReportCardForm';

export function EditReportCardScreen({ route }: ScreenProps<'EditReportCard'>): ReactNode {
  const { t } = useTranslation('reportCards');
  const { formatNumber } = useFormatter();
  const { studentId, studentName, card } = route.params;
  const grades = card.grades.map(({ subjectName, score }) => ({ subjectName, score: formatNumber(score) }));
  return (
    <Screen header={<StackHeader title={t('edit')} subtitle={joinDetails(studentName, card.term)} />}>
      <ReportCardForm studentId={studentId} draft={{ termId: card.termId, grades }} />
    </Screen>
  );
}
