import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QuestionResult } from '@netrota/core/api/quizSchemas';
import { calculatePercent } from '@netrota/core/domain/successRate';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ProgressBar } from '../../../components/charts/Bars';
import { Column, Row } from '../../../components/Layout';
import { useFormatter } from '../../../hooks/useFormatter';
import { getStrengthTone } from '../../../theme/strengthAppearance';
import { OptionRow } from '../OptionRow';
import { QuestionCard } from '../QuestionCard';

interface QuestionResultCardProps {
  question: QuestionResult;
  questionIndex: number;
  attemptCount: number;
}

export function QuestionResultCard({
  question,
  questionIndex,
  attemptCount,
}: QuestionResultCardProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const { formatPercent } = useFormatter();
  const { correctPercent, blankCount } = question;
  const rateBadge = attemptCount > 0 && (
    <Badge
      label={t('results.correctPercent', { percent: formatPercent(correctPercent) })}
      tone={getStrengthTone(correctPercent)}
    />
  );
  return (
    <QuestionCard questionIndex={questionIndex} stem={question.stem} trailing={rateBadge}>
      {question.options.map((text, optionIndex) => {
        const isCorrect = optionIndex === question.correctIndex;
        const answerCount = question.optionCounts[optionIndex] ?? 0;
        return (
          <OptionRow
            key={optionIndex}
            optionIndex={optionIndex}
            text={text}
            state={isCorrect ? 'correct' : 'plain'}
          >
            {answerCount > 0 && (
              <Row gap="sm">
                <Column isFlexible>
                  <ProgressBar
                    percent={calculatePercent(answerCount, attemptCount)}
                    color={isCorrect ? 'successBar' : 'errorBar'}
                  />
                </Column>
                <AppText variant="label" align="right" style={styles.answerCount}>
                  {t('studentCount', { count: answerCount })}
                </AppText>
              </Row>
            )}
          </OptionRow>
        );
      })}
      {blankCount > 0 && (
        <AppText variant="caption">{t('results.blankCount', { count: blankCount })}</AppText>
      )}
    </QuestionCard>
  );
}

// Equal widths give every option's bar the same scale.
const styles = StyleSheet.create({ answerCount: { minWidth: 80 } });
