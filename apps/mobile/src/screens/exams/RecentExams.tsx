import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExamSummary } from '@netrota/core/api/exams';
import { CardList } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { ExamRow } from './ExamRow';

export function RecentExams({
  exams,
  onShowAll,
}: {
  exams: ExamSummary[];
  onShowAll?: () => void;
}): ReactNode {
  const { t } = useTranslation(['exams', 'common']);
  if (exams.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('recent')}
        action={onShowAll && { label: t('common:all'), onPress: onShowAll }}
      />
      <CardList>
        {exams.map((exam) => (
          <ExamRow key={exam.id} exam={exam} />
        ))}
      </CardList>
    </>
  );
}
