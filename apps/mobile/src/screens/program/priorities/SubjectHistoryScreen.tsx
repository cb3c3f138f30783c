import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NetPoint, ProgressReport } from '@netrota/core/api/results';
import { getSubject } from '@netrota/core/domain/curriculum';
import { PRIORITY_EXAM_COUNT } from '@netrota/core/domain/priorities';
import { CardList } from '../../../components/Card';
import { DateTile } from '../../../components/DateTile';
import { StackHeader } from '../../../components/headers/StackHeader';
import { ListRow } from '../../../components/ListRow';
import { NetChartCard } from '../../../components/results/NetChartCard';
import { EmptyScope } from '../../../components/results/EmptyScope';
import { Screen } from '../../../components/screen/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ScreenProps } from '../../../navigation/routes';
import { getSubjectAppearance } from '../../../theme/subjectAppearance';
import { ReportView } from '../../results/ReportView';

interface SubjectHistoryProps {
  studentId: string;
  subjectId: string;
  report: ProgressReport;
}

function SubjectHistory({ studentId, subjectId, report }: SubjectHistoryProps): ReactNode {
  const { t } = useTranslation('results');
  const { formatNet } = useFormatter();
  const navigation = useNavigation();
  const subject = report.subjects.find((row) => row.subjectId === subjectId);
  if (!subject) return <EmptyScope />;

  function renderPoint({ examIndex, net, questionCount }: NetPoint): ReactNode {
    const exam = report.exams[examIndex];
    if (!exam) return null;
    return (
      <ListRow
        key={exam.examId}
        title={exam.title}
        subtitle={`${formatNet(net)} ${t('maxNet', { count: questionCount })}`}
        leading={<DateTile date={exam.date} />}
        onPress={() => navigation.navigate('ExamDetail', { studentId, examId: exam.examId })}
      />
    );
  }

  return (
    <>
      <NetChartCard
        series={subject}
        exams={report.exams}
        color={getSubjectAppearance(subjectId).color}
        seriesLabel={t('progress.student')}
      />
      <SectionHeader title={t('history.byExam')} />
      <CardList>{subject.points.map(renderPoint).reverse()}</CardList>
    </>
  );
}

/** The exams behind a priority that is a whole subject. */
export function SubjectHistoryScreen({ route: { params } }: ScreenProps<'SubjectHistory'>): ReactNode {
  const { formatSubject } = useFormatter();
  const { examType } = getSubject(params.subjectId);
  return (
    <Screen header={<StackHeader title={formatSubject(params.subjectId)} subtitle={examType} />}>
      <ReportView
        studentId={params.studentId}
        scope={{ examType, lastExamCount: PRIORITY_EXAM_COUNT }}
        skeleton={['chart', 'rows']}
      >
        {(report) => <SubjectHistory {...params} report={report} />}
      </ReportView>
    </Screen>
  );
}
