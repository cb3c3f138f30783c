import type { ReactNode } from 'react';
import { getWeekStart } from '@netrota/core/domain/dates';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { QueryView } from '../../../components/states/QueryView';
import { useStudentOverview } from '../../../hooks/queries/useAnalytics';
import { useToday } from '../../../hooks/useTurkeyClock';
import type { ScreenProps } from '../../../navigation/routes';
import { EditProgramFooter } from '../../program/EditProgramFooter';
import { LatestResultCards } from '../../results/LatestResultCards';
import { useReasonFormatter } from '../followUp/useReasonFormatter';
import { ExamShortcuts } from './ExamShortcuts';
import { StudentLinks } from './StudentLinks';

/** The entry to a student's screens for a teacher or an admin. */
export function StudentOverviewScreen({
  route: { params: student },
}: ScreenProps<'StudentOverview'>): ReactNode {
  const overviewQuery = useStudentOverview(student.studentId);
  const formatReason = useReasonFormatter();
  const weekStart = getWeekStart(useToday());
  const header = (
    <StackHeader title={student.studentName} subtitle={overviewQuery.data?.className ?? undefined} />
  );
  return (
    <Screen header={header}>
      <QueryView query={overviewQuery} skeleton={['summary', 'tiles', 'rows']}>
        {(overview) => (
          <ScreenScroll>
            {overview.followUpReasons.map(formatReason).map((text) => (
              <Notice key={text} tone="error" text={text} />
            ))}
            <LatestResultCards studentId={student.studentId} results={overview.latestResults} />
            <ExamShortcuts student={student} />
            <StudentLinks student={student} overview={overview} />
          </ScreenScroll>
        )}
      </QueryView>
      <EditProgramFooter {...student} weekStart={weekStart} />
    </Screen>
  );
}
