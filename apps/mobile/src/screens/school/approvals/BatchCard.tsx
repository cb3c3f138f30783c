import type { BatchSummary } from '@netrota/core/api/schoolAttendance';
import { ATTENDANCE_MARKS } from '@netrota/core/domain/attendance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SubjectTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SPACING } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/joinDetails';
import { useLessonFormatter } from '../../schedule/useLessonFormatter';
import { MarkBadge } from '../MarkBadge';

interface BatchCardProps {
  summary: BatchSummary;
  onPress: () => void;
  /** Makes the card's header a checkbox. */
  isSelected?: boolean;
  actions?: ReactNode;
}

function AbsenceNames({ absences }: Pick<BatchSummary, 'absences'>): ReactNode {
  return ATTENDANCE_MARKS.map((mark) => {
    const names = absences.filter((absence) => absence.mark === mark).map((absence) => absence.fullName);
    return (
      names.length > 0 && (
        <Row key={mark} gap="sm">
          <MarkBadge mark={mark} count={names.length} />
          <AppText isFlexible>{names.join(', ')}</AppText>
        </Row>
      )
    );
  });
}

export function BatchCard({ summary, onPress, isSelected, actions }: BatchCardProps): ReactNode {
  const { t } = useTranslation('school');
  const { formatLessonDate, formatLessonTitle } = useLessonFormatter();
  const { absences, batch, studentCount, subjectId, teacherName } = summary;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<SubjectTile subjectId={subjectId} />}
        title={formatLessonTitle(summary)}
        subtitle={joinDetails(formatLessonDate(summary), teacherName)}
        selection={isSelected === undefined ? undefined : { role: 'checkbox', isChecked: isSelected }}
        onPress={onPress}
      />
      <Column gap="sm">
        <AbsenceNames absences={absences} />
        {absences.length === 0 && (
          <Row gap="sm">
            <MarkBadge mark="present" count={studentCount} />
            <AppText isFlexible>{t('approvals.allPresent')}</AppText>
          </Row>
        )}
        {batch.rejectionReason ? <Notice text={batch.rejectionReason} /> : null}
        {actions}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs } });
