import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam, ExamParticipant } from '@netrota/core/api/exams';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useEditableResult, useExamParticipants } from '../../../hooks/queries/useExams';
import type { ScreenProps } from '../../../navigation/routes';
import { ResultForm, type ResultFormProps } from './ResultForm';

function StoredResultLoader(props: Omit<ResultFormProps, 'storedResult'>): ReactNode {
  const resultQuery = useEditableResult(props.student.studentId, props.exam.id);
  return (
    <QueryView query={resultQuery} skeleton={['summary', 'rows']}>
      {(storedResult) => <ResultForm {...props} storedResult={storedResult} />}
    </QueryView>
  );
}

function StudentSequence({
  exam,
  participants,
  studentId,
}: {
  exam: Exam;
  participants: ExamParticipant[];
  studentId?: string;
}): ReactNode {
  const { t } = useTranslation('exams');
  const [currentStudentId, setCurrentStudentId] = useState(
    studentId ?? participants.find(({ totalNet }) => totalNet === null)?.studentId,
  );
  const student =
    participants.find((participant) => participant.studentId === currentStudentId) ?? participants[0];
  if (!student)
    return (
      <EmptyState icon={Users} title={t('entry.noStudentsTitle')} message={t('entry.noStudentsMessage')} />
    );
  return (
    <StoredResultLoader
      key={student.studentId}
      exam={exam}
      student={student}
      participants={participants}
      onStudentChange={setCurrentStudentId}
    />
  );
}

/** Starts at `studentId`, or at the first student without a result. */
export function ResultEntryScreen({ route: { params } }: ScreenProps<'ResultEntry'>): ReactNode {
  const { t } = useTranslation('exams');
  const participantsQuery = useExamParticipants(params.exam.id);
  return (
    <Screen header={<StackHeader title={t('entry.title')} subtitle={params.exam.title} />}>
      <QueryView query={participantsQuery} skeleton={['summary', 'rows']}>
        {({ items }) => <StudentSequence {...params} participants={items} />}
      </QueryView>
    </Screen>
  );
}
