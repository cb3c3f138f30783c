import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExamSummary } from '@netrota/core/api/exams';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useUser } from '../../hooks/useUser';
import { joinDetails } from '../../utils/joinDetails';

export function ExamStatusBadge({ exam }: { exam: ExamSummary }): ReactNode {
  const { t } = useTranslation('exams');
  // Teachers see only published exams.
  if (useUser().role !== 'admin') return null;
  return exam.published ? (
    <Badge tone="success" label={t('published')} />
  ) : (
    <Badge tone="warning" label={t('draft')} />
  );
}

export function ExamRow({ exam }: { exam: ExamSummary }): ReactNode {
  const { t } = useTranslation('exams');
  const { formatDate, formatNet } = useFormatter();
  const navigation = useNavigation();
  return (
    <ListRow
      title={exam.title}
      subtitle={joinDetails(
        formatDate(exam.date, 'short'),
        t('resultCount', { count: exam.resultCount }),
        exam.averageNet !== null && t('averageValue', { net: formatNet(exam.averageNet) }),
      )}
      badge={<ExamStatusBadge exam={exam} />}
      onPress={() => navigation.navigate('ExamOverview', { examId: exam.id })}
    />
  );
}
