import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AnsweredSection, StudentAnswer } from '@netrota/core/api/answerSheets';
import { BLANK_MARK, DOUBLE_MARK, type AnswerOutcome } from '@netrota/core/domain/markScoring';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import type { Tone } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { joinDetails } from '../../utils/joinDetails';
import { CancellationNotes } from './CancellationNotes';

const TONES: Record<AnswerOutcome, Tone> = {
  correct: 'success',
  wrong: 'error',
  blank: 'neutral',
  dropped: 'warning',
};

function AnswerTile({ number, mark, answer, outcome, cancellation }: StudentAnswer): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { colors } = useTheme();
  const tone = cancellation ? 'warning' : TONES[outcome];
  const isMissed = outcome === 'wrong' || outcome === 'blank';
  const label = joinDetails(
    t('question', { number }),
    t(`answers.outcomes.${outcome}`),
    mark !== BLANK_MARK && t(mark === DOUBLE_MARK ? 'answers.doubleMark' : 'answers.mark', { mark }),
    isMissed && t('correctAnswer', { answer }),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      <Column align="center" style={[styles.tile, { backgroundColor: colors[`${tone}Fill`] }]}>
        <AppText variant="tiny" color={tone}>
          {number}
        </AppText>
        <Row>
          <AppText variant="rowTitle" color={tone}>
            {mark === BLANK_MARK ? '–' : mark}
          </AppText>
          {outcome === 'correct' && <Icon icon={Check} color={tone} size={14} />}
          {isMissed && <Icon icon={ArrowRight} color={tone} size={14} />}
          {isMissed && <AppText variant="rowTitle">{answer}</AppText>}
        </Row>
      </Column>
    </View>
  );
}

/** Each question's mark, with the correct answer beside a wrong or blank one. */
export function StudentAnswerGrid({
  section: { booklet, answers },
}: {
  section: AnsweredSection;
}): ReactNode {
  const { t } = useTranslation('answerKeys');
  return (
    <Column gap="sm" style={styles.section}>
      <Row gap="sm">
        <AppText role="heading" variant="rowTitle" isFlexible>
          {t('answers.title')}
        </AppText>
        <Badge tone="neutral" label={t('booklet', { booklet })} />
      </Row>
      <Row isWrapping style={styles.grid}>
        {answers.map((answer) => (
          <AnswerTile key={answer.number} {...answer} />
        ))}
      </Row>
      <AppText variant="caption">{t('answers.legend')}</AppText>
      {answers.some(({ mark }) => mark === DOUBLE_MARK) && (
        <AppText variant="caption">{`${DOUBLE_MARK} ${t('answers.doubleMark')}`}</AppText>
      )}
      <CancellationNotes questions={answers} />
    </Column>
  );
}

const CELL_PADDING = 2;

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  grid: { margin: -CELL_PADDING },
  cell: { width: '20%', padding: CELL_PADDING },
  tile: { paddingVertical: SPACING.xs, borderRadius: RADII.control },
});
