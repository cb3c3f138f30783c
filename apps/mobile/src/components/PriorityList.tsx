import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectWeakTopicLessons } from '@netrota/core/domain/missedLessons';
import { countQuestions } from '@netrota/core/domain/net';
import {
  getQualifiedSubjectName,
  getStudyItemId,
  getStudyItemName,
  type Priority,
} from '@netrota/core/domain/priorities';
import { useMissedLessons } from '../hooks/queries/useAnalytics';
import { useFormatter, useLocale } from '../hooks/useFormatter';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { CardList } from './Card';
import { Icon } from './Icon';
import { SubjectTile } from './IconTile';
import { Column, Row } from './Layout';
import { PressableScale } from './PressableScale';
import { AnswerBar } from './results/AnswerBar';
import { MissedLessonsMark } from './results/MissedLessonsMark';

interface PriorityRowProps {
  studentId: string;
  priority: Priority;
  missedLessonCount: number;
}

function PriorityRow({ studentId, priority, missedLessonCount }: PriorityRowProps): ReactNode {
  const { t } = useTranslation(['program', 'analytics']);
  const { formatNet } = useFormatter();
  const locale = useLocale();
  const navigation = useNavigation();
  const { subjectId, topicId, topicName, wrong, blank } = priority;

  function openHistory(): void {
    if (topicId && topicName)
      navigation.navigate('TopicHistory', { studentId, topic: { subjectId, topicId, topicName } });
    else navigation.navigate('SubjectHistory', { studentId, subjectId });
  }

  return (
    <PressableScale onPress={openHistory} style={styles.row}>
      <SubjectTile subjectId={subjectId} />
      <Column isFlexible gap="sm">
        <Row gap="sm" align="flex-start">
          <Column isFlexible>
            <AppText variant="rowTitle">{getStudyItemName(priority, locale)}</AppText>
            {topicId !== null && (
              <AppText variant="caption">{getQualifiedSubjectName(subjectId, locale)}</AppText>
            )}
          </Column>
          <Column align="flex-end">
            <AppText variant="heading" color="error">
              {formatNet(-priority.netLossPerExam)}
            </AppText>
            <AppText variant="tiny" color="onSurfaceMuted">
              {t('priorities.unit')}
            </AppText>
          </Column>
        </Row>
        <AnswerBar counts={priority} />
        <Row gap="sm">
          <AppText variant="caption" isFlexible>
            {t('priorities.evidence', { questionCount: countQuestions(priority), wrong, blank })}
          </AppText>
          <Icon icon={ChevronRight} color="onSurfaceMuted" size={16} />
        </Row>
        {missedLessonCount > 0 && (
          <MissedLessonsMark label={t('analytics:missed.sentence', { count: missedLessonCount })} />
        )}
      </Column>
    </PressableScale>
  );
}

/** A card of priorities with their evidence. A row opens its history. */
export function PriorityList({
  studentId,
  priorities,
}: {
  studentId: string;
  priorities: Priority[];
}): ReactNode {
  const missedLessons = useMissedLessons(studentId);
  return (
    <CardList>
      {priorities.map((priority) => (
        <PriorityRow
          key={getStudyItemId(priority)}
          studentId={studentId}
          priority={priority}
          missedLessonCount={selectWeakTopicLessons(priority, missedLessons).length}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
});
