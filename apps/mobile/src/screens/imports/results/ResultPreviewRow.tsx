import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultChange } from '@netrota/core/api/imports';
import type { AnswerCounts } from '@netrota/core/domain/net';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { useFormatter } from '../../../hooks/useFormatter';
import { ChangeList } from '../wizard/ChangeList';
import { StudentRow, type PreviewRowProps } from '../wizard/StudentRow';

export function isResultChanged({ changedSubjects, droppedTopics }: ResultChange): boolean {
  return changedSubjects.length > 0 || droppedTopics.length > 0;
}

export function ResultPreviewRow({ row, onPress }: PreviewRowProps<ResultChange>): ReactNode {
  const { t } = useTranslation('imports');
  const { formatNet, formatSubject } = useFormatter();
  const { totalNet, previousTotalNet, changedSubjects, droppedTopics } = row;

  const formatCounts = (counts: AnswerCounts | null): string =>
    counts ? t('results.counts', { ...counts }) : t('results.notTaken');
  const changes = changedSubjects.map(({ subjectId, previous, next }) => ({
    label: formatSubject(subjectId),
    previous: formatCounts(previous),
    next: formatCounts(next),
  }));
  const subjects = [...new Set(droppedTopics.map(({ subjectId }) => formatSubject(subjectId)))].join(', ');
  const nets = (
    <Column align="flex-end">
      <AppText variant="heading">{formatNet(totalNet)}</AppText>
      <AppText variant="caption">
        {previousTotalNet === null
          ? t('results.net')
          : t('results.previousNet', { net: formatNet(previousTotalNet) })}
      </AppText>
    </Column>
  );
  return (
    <>
      <StudentRow row={row} onPress={onPress} trailing={nets} />
      <ChangeList
        changes={changes}
        warning={subjects && t('results.droppedTopics', { count: droppedTopics.length, subjects })}
      />
    </>
  );
}
