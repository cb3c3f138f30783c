import type { StudentHomework } from '@netrota/core/api/schoolHomework';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SubjectTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useSetCompletion, useStudentHomework } from '../../../hooks/queries/useHomework';
import { useFormatter } from '../../../hooks/useFormatter';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { useUser } from '../../../hooks/useUser';
import { SPACING } from '../../../theme/metrics';
import { HomeworkBadge } from '../homework/HomeworkBadge';

/** Without `onToggle`, the card is read-only. */
function HomeworkCard({
  homework,
  onToggle,
}: {
  homework: StudentHomework;
  onToggle?: () => void;
}): ReactNode {
  const { t } = useTranslation('school');
  const { formatSubject } = useFormatter();
  const { formatRelativeDate } = useInstantFormatter();
  const { title, details, subjectId, dueDate, isDone } = homework;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<SubjectTile subjectId={subjectId} />}
        title={title}
        subtitle={formatSubject(subjectId)}
        selection={{ role: 'checkbox', isChecked: isDone }}
        onPress={onToggle}
      />
      <Column gap="md">
        {details ? <AppText>{details}</AppText> : null}
        <Row gap="sm">
          <Icon icon={CalendarClock} color="onSurfaceMuted" size={16} />
          <AppText variant="label" color="onSurfaceMuted" isFlexible>
            {t('homework.dueOn', { date: formatRelativeDate(dueDate) })}
          </AppText>
          <HomeworkBadge isDone={isDone} dueDate={dueDate} />
        </Row>
      </Column>
    </Card>
  );
}

export function HomeworkList({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation('school');
  const isOwnList = useUser().id === studentId;
  const homeworkQuery = useStudentHomework(studentId);
  const setCompletion = useSetCompletion();

  function toggleCompletion({ id, isDone }: StudentHomework): void {
    setCompletion.mutate({ params: { homeworkId: id }, body: { isDone: !isDone } });
  }

  return (
    <QueryView query={homeworkQuery} skeleton={['rows']}>
      {(items) => (
        <ScreenList
          layout="cards"
          items={items}
          getKey={(homework) => homework.id}
          renderItem={(homework) => (
            <HomeworkCard
              homework={homework}
              onToggle={isOwnList ? () => toggleCompletion(homework) : undefined}
            />
          )}
          empty={
            <EmptyState
              icon={NotebookPen}
              title={t('homework.emptyTitle')}
              message={t('homework.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs } });
