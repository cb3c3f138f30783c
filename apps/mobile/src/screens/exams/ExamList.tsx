import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EXAM_TYPES, type ExamType } from '@netrota/core/domain/curriculum';
import type { ButtonProps } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useExams } from '../../hooks/queries/useExams';
import { ExamRow } from './ExamRow';

interface ExamListProps {
  header: ReactNode;
  emptyState: { message: string; action?: ButtonProps };
}

/** The exams that a member of staff can see, filtered by type. */
export function ExamList({ header, emptyState }: ExamListProps): ReactNode {
  const { t } = useTranslation(['exams', 'common']);
  const [examType, setExamType] = useState<ExamType>();
  const examsQuery = useExams(examType);
  const options = [
    { value: undefined, label: t('common:all') },
    ...EXAM_TYPES.map((value) => ({ value, label: value })),
  ];
  const empty = (
    <EmptyState
      icon={FileSpreadsheet}
      title={t(examType ? 'empty.typeTitle' : 'empty.title')}
      {...emptyState}
    />
  );

  return (
    <Screen
      header={
        <>
          {header}
          <SegmentedControl options={options} value={examType} onChange={setExamType} />
        </>
      }
    >
      <QueryView query={examsQuery} skeleton={['rows']}>
        {(exams) => (
          <ScreenList
            items={exams}
            getKey={(exam) => exam.id}
            renderItem={(exam) => <ExamRow exam={exam} />}
            empty={empty}
          />
        )}
      </QueryView>
    </Screen>
  );
}
