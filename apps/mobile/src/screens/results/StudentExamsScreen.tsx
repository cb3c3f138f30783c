import type { ReactNode } from 'react';
import { StackHeader } from '../../components/headers/StackHeader';
import type { ScreenProps } from '../../navigation/routes';
import { StudentExams } from './StudentExams';

/** A student's exams, opened by a teacher or an admin. */
export function StudentExamsScreen({
  route: { params },
  navigation,
}: ScreenProps<'StudentExams'>): ReactNode {
  return (
    <StudentExams
      studentId={params.studentId}
      segment={params.segment}
      onSegmentChange={(segment) => navigation.setParams({ segment })}
      renderHeader={(action) => <StackHeader title={params.studentName} action={action} />}
    />
  );
}
