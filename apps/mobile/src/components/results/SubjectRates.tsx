import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SubjectProgress } from '@netrota/core/api/results';
import { calculateSuccessPercent, sortBySuccessRate } from '@netrota/core/domain/successRate';
import { useFormatter } from '../../hooks/useFormatter';
import { CardList } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { RateRow } from './RateRow';

interface SubjectRatesProps {
  subjects: SubjectProgress[];
  onSubjectPress: (subjectId: string) => void;
}

/** A report's subjects, weakest first. */
export function SubjectRates({ subjects, onSubjectPress }: SubjectRatesProps): ReactNode {
  const { t } = useTranslation('results');
  const { formatNet, formatSubject } = useFormatter();
  return (
    <>
      <SectionHeader title={t('progress.subjects')} detail={t('progress.weakestFirst')} />
      <CardList>
        {sortBySuccessRate(subjects).map((subject) => (
          <RateRow
            key={subject.subjectId}
            title={formatSubject(subject.subjectId)}
            detail={t('progress.averageValue', { net: formatNet(subject.averageNet ?? 0) })}
            percent={calculateSuccessPercent(subject)}
            onPress={() => onSubjectPress(subject.subjectId)}
          />
        ))}
      </CardList>
    </>
  );
}
