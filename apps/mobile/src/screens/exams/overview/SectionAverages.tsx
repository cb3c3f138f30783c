import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { CardList } from '../../../components/Card';
import { SubjectTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';

export function SectionAverages({ sections }: Pick<Exam, 'sections'>): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const { formatNet, formatSubject } = useFormatter();
  return (
    <CardList>
      {sections.map(({ subjectId, questionCount, averageNet }) => (
        <ListRow
          key={subjectId}
          title={formatSubject(subjectId)}
          subtitle={t('common:questionCount', { count: questionCount })}
          leading={<SubjectTile subjectId={subjectId} />}
          trailing={
            averageNet === null ? (
              <Badge tone="neutral" label={t('noData')} />
            ) : (
              <AppText variant="heading">{formatNet(averageNet)}</AppText>
            )
          }
        />
      ))}
    </CardList>
  );
}
