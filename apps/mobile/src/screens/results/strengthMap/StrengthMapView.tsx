import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgressReport } from '@netrota/core/api/results';
import { selectWeakTopicLessons } from '@netrota/core/domain/missedLessons';
import { calculateSuccessPercent, sortBySuccessRate } from '@netrota/core/domain/successRate';
import { Icon } from '../../../components/Icon';
import { ScopeCaption } from '../../../components/results/ScopeCaption';
import { SectionHeader } from '../../../components/SectionHeader';
import { useMissedLessons } from '../../../hooks/queries/useAnalytics';
import { useFormatter } from '../../../hooks/useFormatter';
import { getSubjectAppearance } from '../../../theme/subjectAppearance';
import { ReportView, type ReportSelection } from '../ReportView';
import { StrengthGrid, type StrengthCell } from './StrengthGrid';
import { StrengthSummary } from './StrengthSummary';

interface StrengthMapViewProps extends ReportSelection {
  onSubjectPress: (subjectId: string) => void;
}

export function StrengthMapView({ studentId, scope, onSubjectPress }: StrengthMapViewProps): ReactNode {
  const { t } = useTranslation('results');
  const { formatPercent, formatSubject, formatTopic } = useFormatter();
  const navigation = useNavigation();
  const missedLessons = useMissedLessons(studentId);

  function renderMap(report: ProgressReport): ReactNode {
    const sections = sortBySuccessRate(report.subjects).map((subject) => {
      const topicCells = sortBySuccessRate(
        report.topics.filter((topic) => topic.subjectId === subject.subjectId),
      ).map((topic): StrengthCell => ({
        title: formatTopic(topic),
        counts: topic,
        missedLessonCount: selectWeakTopicLessons(topic, missedLessons).length,
        onPress: () => navigation.navigate('TopicHistory', { studentId, topic }),
      }));
      const subjectCell = {
        title: t('strength.wholeSubject'),
        counts: subject,
        onPress: () => onSubjectPress(subject.subjectId),
      };
      return { subject, cells: topicCells.length > 0 ? topicCells : [subjectCell] };
    });
    return (
      <>
        <StrengthSummary rows={sections.flatMap(({ cells }) => cells.map((cell) => cell.counts))} />
        {sections.map(({ subject, cells }) => (
          <Fragment key={subject.subjectId}>
            <SectionHeader
              title={formatSubject(subject.subjectId)}
              leading={<Icon {...getSubjectAppearance(subject.subjectId)} size={18} />}
              detail={formatPercent(calculateSuccessPercent(subject))}
            />
            <StrengthGrid cells={cells} />
          </Fragment>
        ))}
        <ScopeCaption scope={scope} exams={report.exams} />
      </>
    );
  }

  return (
    <ReportView studentId={studentId} scope={scope} skeleton={['tiles', 'tiles', 'tiles', 'tiles']}>
      {renderMap}
    </ReportView>
  );
}
