import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDaysToDate, listWeekDates } from '@netrota/core/domain/dates';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useProgram } from '../../../hooks/queries/useProgram';
import { WeekSummaryCard } from '../week/WeekSummaryCard';
import { replaceUnfinishedTasks, shiftToNextWeek } from './draftTasks';
import { SheetQueryStatus } from './SheetQueryStatus';
import type { DraftProps } from './useProgramDraft';

export function LastWeekForm({ program, tasks, onChange }: DraftProps): ReactNode {
  const { t } = useTranslation('program');
  const lastWeekQuery = useProgram(program.studentId, addDaysToDate(program.weekStart, -7));
  const lastWeek = lastWeekQuery.data;
  if (!lastWeek) return <SheetQueryStatus query={lastWeekQuery} />;
  if (lastWeek.tasks.length === 0) return <Notice text={t('lastWeek.empty')} />;

  const copiedTasks = shiftToNextWeek(lastWeek.tasks);
  return (
    <>
      <WeekSummaryCard program={lastWeek} />
      <AppText variant="paragraph" color="onSurfaceMuted">
        {t('lastWeek.message')}
      </AppText>
      <Button
        label={t('lastWeek.submit', { count: copiedTasks.length })}
        onPress={() => onChange(replaceUnfinishedTasks(tasks, listWeekDates(program.weekStart), copiedTasks))}
      />
    </>
  );
}
