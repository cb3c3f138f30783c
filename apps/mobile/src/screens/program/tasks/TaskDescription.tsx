import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getQualifiedSubjectName, getStudyItemName } from '@netrota/core/domain/priorities';
import type { PlannedTask } from '@netrota/core/domain/program';
import { AppText } from '../../../components/AppText';
import { SubjectTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import { useLocale } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/joinDetails';

interface TaskDescriptionProps {
  task: PlannedTask;
  solved?: number | null;
  /** Follows the caption. */
  captionAccessory?: ReactNode;
  /** Shown below the text. */
  children?: ReactNode;
  onPress?: () => void;
}

/** The flexible part of a task's row. */
export function TaskDescription({
  task,
  solved = null,
  captionAccessory,
  children,
  onPress,
}: TaskDescriptionProps): ReactNode {
  const { t } = useTranslation(['program', 'common']);
  const locale = useLocale();
  const { subjectId, topicId, kind, targetQuestions, note } = task;

  function formatQuestions(): string | null {
    if (solved !== null && targetQuestions > 0) return t('task.solvedOfTarget', { solved, targetQuestions });
    const count = solved ?? targetQuestions;
    return count > 0 ? t('common:questionCount', { count }) : null;
  }

  const questionsText = formatQuestions();
  // The title of a task without a topic is its subject, and a question count implies the kind `questions`.
  const caption = joinDetails(
    topicId !== null && getQualifiedSubjectName(subjectId, locale),
    (kind !== 'questions' || !questionsText) && t(`kinds.${kind}`),
    questionsText,
  );
  const content = (
    <>
      <SubjectTile subjectId={subjectId} />
      <Column isFlexible>
        <AppText variant="rowTitle">{getStudyItemName(task, locale)}</AppText>
        <Row gap="sm">
          <AppText variant="caption">{caption}</AppText>
          {captionAccessory}
        </Row>
        {note ? <AppText variant="caption">{note}</AppText> : null}
        {children}
      </Column>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale onPress={onPress} style={styles.row}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
