import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudyProgram } from '@netrota/core/api/program';
import { calculatePercent } from '@netrota/core/domain/successRate';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { useTaskTotals } from '../../../hooks/useTaskQueue';
import { CompletionRing } from './CompletionRing';

export function WeekSummaryCard({
  program,
  isCurrentWeek,
}: {
  program: StudyProgram;
  isCurrentWeek?: boolean;
}): ReactNode {
  const { t } = useTranslation('program');
  const totals = useTaskTotals(program.tasks);
  return (
    <Card>
      <Row gap="lg">
        <CompletionRing percent={calculatePercent(totals.doneCount, totals.taskCount)} />
        <Column isFlexible>
          <AppText variant="rowTitle">
            {t(isCurrentWeek ? 'week.currentCompletion' : 'week.completion', { ...totals })}
          </AppText>
          {totals.targetQuestionCount > 0 && (
            <AppText variant="caption">{t('week.questions', { ...totals })}</AppText>
          )}
          {totals.missedCount > 0 && (
            <AppText variant="caption" color="error">
              {t('week.missed', { count: totals.missedCount })}
            </AppText>
          )}
          {program.authorName !== null && (
            <AppText variant="caption">{t('week.author', { name: program.authorName })}</AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}
