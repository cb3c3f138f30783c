import type { Absence } from '@netrota/core/api/schoolAbsences';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '../../../components/DateTile';
import { ListRow } from '../../../components/ListRow';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useAbsences, useAbsenceTotals } from '../../../hooks/queries/useAttendance';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/joinDetails';
import { useLessonFormatter } from '../../schedule/useLessonFormatter';
import { MarkBadge } from '../MarkBadge';
import { TermTotalsCard } from './TermTotalsCard';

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
          header={absences.length > 0 && totals && <TermTotalsCard terms={totals} />}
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
