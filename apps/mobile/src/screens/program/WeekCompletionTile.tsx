import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgramSummary } from '@netrota/core/api/program';
import { calculateTaskTotals } from '@netrota/core/domain/program';
import { StatTile } from '../../components/StatTile';

export function WeekCompletionTile({ summary }: { summary: ProgramSummary }): ReactNode {
  const { t } = useTranslation('program');
  const navigation = useNavigation();
  const { doneCount, taskCount } = calculateTaskTotals(summary.week.tasks);
  return (
    <StatTile
      icon={CalendarCheck}
      color="success"
      value={taskCount > 0 ? `${doneCount} / ${taskCount}` : t('week.none')}
      label={t('week.tileLabel')}
      onPress={() => navigation.navigate('Program', { weekStart: undefined })}
    />
  );
}
