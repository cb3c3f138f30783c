import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { countQuestions, type AnswerCounts } from '@netrota/core/domain/net';
import {
  calculateSuccessPercent,
  getStrengthLevel,
  MIN_RELIABLE_QUESTION_COUNT,
} from '@netrota/core/domain/successRate';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import { MissedLessonsMark } from '../../../components/results/MissedLessonsMark';
import { useFormatter } from '../../../hooks/useFormatter';
import { useGridCellWidth } from '../../../hooks/useGridCellWidth';
import { RADII, SPACING } from '../../../theme/metrics';
import { STRENGTH_APPEARANCES } from '../../../theme/strengthAppearance';
import { useTheme } from '../../../theme/useTheme';
import { joinDetails } from '../../../utils/joinDetails';

const STAGGER_DELAY_MS = 30;

export interface StrengthCell {
  title: string;
  counts: AnswerCounts;
  missedLessonCount?: number;
  onPress: () => void;
}

function StrengthTile({ title, counts, missedLessonCount = 0, onPress }: StrengthCell): ReactNode {
  const { t } = useTranslation(['results', 'analytics', 'common']);
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const percent = calculateSuccessPercent(counts);
  const level = getStrengthLevel(percent);
  const { tone, icon } = STRENGTH_APPEARANCES[level];
  const questionCount = countQuestions(counts);
  const detail = joinDetails(
    t('common:questionCount', { count: questionCount }),
    questionCount < MIN_RELIABLE_QUESTION_COUNT && t('strength.littleData'),
  );
  const labelParts = [title, formatPercent(percent), t(`strength.levels.${level}`), detail];
  if (missedLessonCount > 0) labelParts.push(t('analytics:missed.sentence', { count: missedLessonCount }));
  return (
    <PressableScale
      aria-label={labelParts.join(', ')}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <AppText variant="badge" numberOfLines={3}>
        {title}
      </AppText>
      {missedLessonCount > 0 && (
        <MissedLessonsMark label={t('analytics:missed.label', { count: missedLessonCount })} />
      )}
      <Column>
        <Row justify="space-between">
          <AppText variant="heading" color={tone}>
            {formatPercent(percent)}
          </AppText>
          <Icon icon={icon} color={tone} size={16} />
        </Row>
        <AppText variant="tiny" color={tone}>
          {detail}
        </AppText>
      </Column>
    </PressableScale>
  );
}

export function StrengthGrid({ cells }: { cells: StrengthCell[] }): ReactNode {
  const cellWidth = useGridCellWidth();
  return (
    <Row align="stretch" isWrapping style={styles.grid}>
      {cells.map((cell, index) => (
        <Animated.View
          key={cell.title}
          entering={FadeIn.delay(index * STAGGER_DELAY_MS)}
          style={[styles.cell, { width: cellWidth }]}
        >
          <StrengthTile {...cell} />
        </Animated.View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    minHeight: 98,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: 10,
    borderRadius: RADII.card,
  },
});
