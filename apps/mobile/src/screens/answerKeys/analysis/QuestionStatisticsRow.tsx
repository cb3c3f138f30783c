import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QuestionStatistics } from '@netrota/core/api/answerSheets';
import type { Topic } from '@netrota/core/api/topics';
import type { AnswerOption } from '@netrota/core/domain/answerKey';
import { countQuestions } from '@netrota/core/domain/net';
import { calculateSuccessPercent } from '@netrota/core/domain/successRate';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { RateBadge } from '../../../components/results/RateBadge';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Tone } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { joinDetails } from '../../../utils/joinDetails';
import { NumberTile } from '../NumberTile';

function CountTile({ label, count, tone }: { label: string; count: number; tone: Tone }): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { colors } = useTheme();
  const isCorrect = tone === 'success';
  return (
    <Column
      accessible
      role="img"
      aria-label={joinDetails(
        isCorrect ? t('correctAnswer', { answer: label }) : label,
        t('analysis.studentCount', { count }),
      )}
      isFlexible
      align="center"
      style={[styles.tile, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Row>
        <AppText variant="tiny" color={tone}>
          {label}
        </AppText>
        {isCorrect && <Icon icon={Check} color={tone} size={12} />}
      </Row>
      <AppText variant="label" color={tone}>
        {count}
      </AppText>
    </Column>
  );
}

export function QuestionStatisticsRow({
  question,
  topic,
}: {
  question: QuestionStatistics;
  topic?: Topic;
}): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { formatTopic } = useFormatter();
  const { number, bookletBNumber, answer, cancellation, optionCounts, topWrongOptions, blank } = question;

  function getOptionTone(option: AnswerOption): Tone {
    if (option === answer) return 'success';
    return topWrongOptions.includes(option) ? 'error' : 'neutral';
  }

  const rateBadge = countQuestions(question) > 0 && <RateBadge percent={calculateSuccessPercent(question)} />;
  return (
    <>
      <ListRow
        title={topic ? formatTopic(topic) : t('question', { number })}
        subtitle={joinDetails(
          cancellation && t(`cancellations.${cancellation}`),
          topWrongOptions.length > 0 && t('analysis.topWrong', { options: topWrongOptions.join(', ') }),
        )}
        leading={<NumberTile number={number} />}
        trailing={cancellation ? <Badge tone="warning" label={t('cancelled')} /> : rateBadge}
      >
        {bookletBNumber !== null && (
          <AppText variant="tiny" color="onSurfaceMuted">
            {t('analysis.bookletBNumber', { number: bookletBNumber })}
          </AppText>
        )}
      </ListRow>
      <Row gap="xs" align="stretch" style={styles.tiles}>
        {optionCounts.map(({ option, count }) => (
          <CountTile key={option} label={option} count={count} tone={getOptionTone(option)} />
        ))}
        {!cancellation && <CountTile label={t('answers.outcomes.blank')} count={blank} tone="neutral" />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { marginTop: -SPACING.xs, paddingBottom: SPACING.md },
  tile: { paddingVertical: SPACING.xs, borderRadius: RADII.control },
});
