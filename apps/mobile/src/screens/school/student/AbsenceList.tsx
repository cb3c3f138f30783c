import type { Absence, AbsenceTotals } from '@netrota/core/api/schoolAbsences';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card, CardList } from '../../../components/Card';
import { DateTile } from '../../../components/DateTile';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useAbsences, useAbsenceTotals } from '../../../hooks/queries/useAttendance';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/joinDetails';
import { useLessonFormatter } from '../../schedule/useLessonFormatter';
import { MarkBadge } from '../MarkBadge';

function TermTotals({ terms: [currentTerm, ...otherTerms] }: { terms: AbsenceTotals[] }): ReactNode {
  const { t } = useTranslation('school');
  if (!currentTerm) return null;
  const earlierTerms = otherTerms.filter((term) => term.absentCount + term.lateCount + term.excusedCount > 0);
  const formatOtherMarks = ({ lateCount, excusedCount }: AbsenceTotals): string =>
    joinDetails(t('markCounts.late', { count: lateCount }), t('markCounts.excused', { count: excusedCount }));
  return (
    <>
      <Card variant="summary">
        <AppText variant="caption" color="onInverseMuted">
          {currentTerm.termName}
        </AppText>
        <Row gap="sm" align="baseline">
          <AppText variant="display" color="onInverse">
            {currentTerm.absentCount}
          </AppText>
          <AppText color="onInverse">{t('absences.termTotal', { count: currentTerm.absentCount })}</AppText>
        </Row>
        <Row gap="sm">
          <MarkBadge mark="late" count={currentTerm.lateCount} />
          <MarkBadge mark="excused" count={currentTerm.excusedCount} />
        </Row>
      </Card>
      {earlierTerms.length > 0 && (
        <CardList>
          {earlierTerms.map((term) => (
            <ListRow
              key={term.termId}
              title={term.termName}
              subtitle={formatOtherMarks(term)}
              trailing={<MarkBadge mark="absent" count={term.absentCount} />}
            />
          ))}
        </CardList>
      )}
    </>
  );
}

function AbsenceRow({ absence: { date, hour, subjectId, mark } }: { absence: Absence }): ReactNode {
  const { formatDate, formatSubject } = useFormatter();
  const { formatHour } = useLessonFormatter();
  return (
    <ListRow
      leading={<DateTile date={date} />}
      title={formatSubject(subjectId)}
      subtitle={joinDetails(formatDate(date, 'weekday'), formatHour(hour))}
      trailing={<MarkBadge mark={mark} />}
    />
  );
}

export function AbsenceList({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation('school');
  const absencesQuery = useAbsences(studentId);
  const totals = useAbsenceTotals(studentId).data?.items;
  return (
    <QueryView query={absencesQuery} skeleton={['summary', 'rows']}>
      {(absences) => (
        <ScreenList
          header={absences.length > 0 && totals && <TermTotals terms={totals} />}
          items={absences}
          getKey={(absence) => absence.lessonId}
          renderItem={(absence) => <AbsenceRow absence={absence} />}
          empty={
            <EmptyState
              icon={UserCheck}
              title={t('absences.emptyTitle')}
              message={t('absences.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}
