import type { ReactNode } from 'react';
import { addDaysToDate } from '@netrota/core/domain/dates';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { QueryView } from '../../../components/states/QueryView';
import { usePriorities } from '../../../hooks/queries/usePriorities';
import { useProgram } from '../../../hooks/queries/useProgram';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ScreenProps } from '../../../navigation/routes';
import { ProgramEditor } from './ProgramEditor';

export function ProgramEditorScreen({ route }: ScreenProps<'ProgramEditor'>): ReactNode {
  const { formatDate } = useFormatter();
  const { studentId, studentName, weekStart } = route.params;
  const programQuery = useProgram(studentId, weekStart);
  // Loads the priorities before a sheet needs them.
  usePriorities(studentId);
  const period = `${formatDate(weekStart, 'medium')} – ${formatDate(addDaysToDate(weekStart, 6), 'medium')}`;
  return (
    <Screen header={<StackHeader title={studentName} subtitle={period} />}>
      <QueryView query={programQuery} skeleton={['tiles', 'rows']}>
        {(program) => <ProgramEditor program={program} onRefetch={() => void programQuery.refetch()} />}
      </QueryView>
    </Screen>
  );
}
