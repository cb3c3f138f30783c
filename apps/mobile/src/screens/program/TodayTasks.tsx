import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgramSummary } from '@netrota/core/api/program';
import { useToday } from '../../hooks/useTurkeyClock';
import { DayTasks } from './tasks/DayTasks';

export function TodayTasks({ summary }: { summary: ProgramSummary }): ReactNode {
  const { t } = useTranslation('program');
  const today = useToday();
  return (
    <DayTasks
      title={t('todayTitle')}
      emptyText={t('noTasksToday')}
      tasks={summary.week.tasks.filter((task) => task.day === today)}
    />
  );
}
