import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnswerCounts } from '@netrota/core/domain/net';
import { calculateSuccessPercent, getStrengthLevel, STRENGTH_LEVELS } from '@netrota/core/domain/successRate';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StackedBar } from '../../../components/charts/Bars';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { STRENGTH_APPEARANCES } from '../../../theme/strengthAppearance';

export function StrengthSummary({ rows }: { rows: AnswerCounts[] }): ReactNode {
  const { t } = useTranslation('results');
  const levels = STRENGTH_LEVELS.map((level) => ({
    level,
    ...STRENGTH_APPEARANCES[level],
    rowCount: rows.filter((row) => getStrengthLevel(calculateSuccessPercent(row)) === level).length,
  }));
  return (
    <Card gap="md">
      <StackedBar
        height={12}
        segments={levels.map(({ rowCount, tone }) => ({ value: rowCount, color: `${tone}Bar` }))}
      />
      <Row gap="sm" justify="space-between" isWrapping>
        {levels.map(({ level, rowCount, tone, icon }) => (
          <Column key={level}>
            <Row gap="xs">
              <Icon icon={icon} color={tone} size={16} />
              <AppText variant="label">{`${rowCount} ${t(`strength.levels.${level}`)}`}</AppText>
            </Row>
            <AppText variant="caption">{t(`strength.ranges.${level}`)}</AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
