import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getOptionLetter } from '@netrota/core/domain/questions';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import type { QuizDraft } from '../../../store/quizDraftStore';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/useTheme';

interface AnswerGridProps {
  draft: QuizDraft;
  onOpenQuestion: (questionIndex: number) => void;
}

/** One tile per question, with the letter of its answer. */
export function AnswerGrid({ draft, onOpenQuestion }: AnswerGridProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  return (
    <Row isWrapping style={styles.grid}>
      {draft.answers.map((answer, questionIndex) => {
        const isAnswered = answer !== null;
        const answerText = isAnswered ? getOptionLetter(answer) : t('review.blank');
        return (
          <PressableScale
            key={questionIndex}
            aria-label={`${t('questionNumber', { number: questionIndex + 1 })}: ${answerText}`}
            onPress={() => onOpenQuestion(questionIndex)}
            style={styles.cell}
          >
            <View
              style={[
                styles.tile,
                isAnswered && styles.answered,
                questionIndex === draft.questionIndex && styles.current,
              ]}
            >
              <AppText variant="heading" color={isAnswered ? 'onHighlight' : 'onSurface'}>
                {questionIndex + 1}
              </AppText>
              <AppText variant="tiny" color={isAnswered ? 'onHighlight' : 'onSurfaceMuted'}>
                {answerText}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { marginHorizontal: -SPACING.xs },
  cell: { width: '20%', padding: SPACING.xs },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceMuted,
  },
  answered: { backgroundColor: colors.highlight },
  current: { borderColor: colors.onSurface },
}));
