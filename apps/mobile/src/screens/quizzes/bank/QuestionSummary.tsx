import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Question } from '@netrota/core/api/quizQuestions';
import { getSubject } from '@netrota/core/domain/curriculum';
import { getOptionLetter } from '@netrota/core/domain/questions';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SubjectTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { useFormatter } from '../../../hooks/useFormatter';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/useTheme';
import { joinDetails } from '../../../utils/joinDetails';

/** A bank question in compact form. `trailing` is the control beside its topic. */
export function QuestionSummary({
  question,
  trailing,
}: {
  question: Question;
  trailing: ReactNode;
}): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const { formatTopic } = useFormatter();
  return (
    <Card gap="md">
      <Row gap="md">
        <SubjectTile subjectId={question.subjectId} />
        <Column isFlexible>
          <AppText variant="rowTitle">{formatTopic(question)}</AppText>
          <AppText variant="caption">
            {joinDetails(getSubject(question.subjectId).examType, question.authorName)}
          </AppText>
        </Column>
        {trailing}
      </Row>
      <AppText variant="system">{question.stem}</AppText>
      <Row gap="sm" isWrapping>
        {question.options.map((text, optionIndex) => {
          const isCorrect = optionIndex === question.correctIndex;
          return (
            <Row key={optionIndex} gap="sm" style={[styles.option, isCorrect && styles.correctOption]}>
              <AppText variant="badge" color={isCorrect ? 'success' : 'onSurfaceMuted'} style={styles.letter}>
                {getOptionLetter(optionIndex)}
              </AppText>
              <AppText variant="system">{text}</AppText>
              {isCorrect && (
                <View accessible role="img" aria-label={t('correctAnswer')}>
                  <Icon icon={Check} color="success" size={16} />
                </View>
              )}
            </Row>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  correctOption: { backgroundColor: colors.successFill },
  letter: { flexShrink: 0 },
}));
